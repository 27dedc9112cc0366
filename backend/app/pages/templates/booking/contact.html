{% extends "base.html" %}
{% import "macros.html" as ui %}
{% import "booking/macros.html" as booking %}

{% block title %}Please contact us · {{ business.name }}{% endblock %}
{% block main_class %}column stack centered{% endblock %}

{% block content %}
{{ ui.outcome("primary", "phone-outline", "Please contact us to book", business.contact_message or "%s can’t arrange this online." % business.name) }}
{% if business.phone or business.contact_email %}<div class="card rows">{{ booking.contact_rows(business) }}</div>{% endif %}
{% endblock %}
