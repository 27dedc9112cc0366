{# The blocks of child templates use these imports. #}
{% extends "base.html" %}
{% import "macros.html" as ui %}
{% import "booking/macros.html" as booking %}

{% block head %}
<link rel="stylesheet" href="{{ build_static_path('booking.css') }}">
<script type="module" src="{{ build_static_path('booking.js') }}"></script>
{% endblock %}
