{% extends "base.html" %}
{% import "macros.html" as ui %}

{% block title %}{{ title }}{% endblock %}
{% block head %}<link rel="stylesheet" href="{{ build_static_path('auth.css') }}">{% endblock %}
{% block main_class %}column stack centered{% endblock %}

{% block content %}
{{ ui.outcome("primary", icon, title, "Finish in the Effleur app, or right here if you don’t have it on this device.") }}
<a class="button" href="effleur://{{ app_path }}">Open the Effleur app</a>
<a class="button tonal" href="/app/{{ app_path }}">Continue in this browser</a>
<div class="card code-card">
  <small>On another device? Type this code in the app.</small>
  <code>{{ code }}</code>
</div>
{% endblock %}
