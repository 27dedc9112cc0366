{% extends "base.html" %}
{% import "macros.html" as ui %}

{% block title %}Leave the waitlist · {{ business.name }}{% endblock %}
{% block main_class %}column stack centered{% endblock %}

{% block content %}
{{ ui.outcome("primary", "bell-outline", "Leave the waitlist?", "%s will stop emailing you about openings for this request." % business.name) }}
<form class="stack" method="post"><button class="button">Leave the waitlist</button></form>
{% endblock %}
