{% extends "base.html" %}

{% block title %}Choose a service · {{ business.name }}{% endblock %}
{% block head %}<link rel="stylesheet" href="{{ build_static_path('practice.css') }}">{% endblock %}

{% block content %}
<h1>{{ business.name }}</h1>
<h2 class="muted">Choose a service</h2>
{% include "booking/service_list.html" %}
{% endblock %}
