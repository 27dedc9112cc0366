{% extends "booking/layout.html" %}

{% block title %}Payment pending · {{ business.name }}{% endblock %}

{% block content %}
{{ ui.outcome("warning", "timer-sand", "Your payment is pending", "Your bank hasn’t answered yet, and we’re holding your time for a few minutes. Trying again won’t charge you twice.") }}
{{ booking.chosen_time_card(flow, is_changeable=false) }}
<form class="stack" method="post" action="{{ flow.build_path('details') }}" data-draft="save">
  {{ ui.hidden_fields(dict(flow.build_parameters(), **details)) }}
  <button class="button">Try again</button>
  <small class="footnote">If the payment goes through after you leave, we’ll email your confirmation.</small>
</form>
{% endblock %}
