{% extends "booking/layout.html" %}

{% block title %}Cancel your appointment · {{ business.name }}{% endblock %}

{% block content %}
{% set refund_text = "The %s you paid comes back in full." % (appointment.paid_cents | amount(business.currency)) %}
{{ ui.outcome("error", "calendar-remove-outline", "Cancel this appointment?", refund_text if appointment.paid_cents > 0 else "Your time will be offered to other clients.") }}
{% include "manage/summary.html" %}
<form class="stack" method="post" action="{{ manage_path }}/cancel">
  <button class="button destructive">Cancel appointment</button>
  <a class="button tonal" href="{{ manage_path }}">Keep appointment</a>
</form>
{% endblock %}
