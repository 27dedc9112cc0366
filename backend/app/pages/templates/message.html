{% extends "base.html" %}
{% import "macros.html" as ui %}

{% block title %}{{ message.title }}{% endblock %}
{% block main_class %}column stack centered{% endblock %}

{% block content %}
{{ ui.outcome(message.tone, message.icon, message.title, message.text) }}
{% if message.link %}
{% set label, path = message.link %}
<a class="button" href="{{ path }}">{{ label }}</a>
{% endif %}
{% endblock %}
