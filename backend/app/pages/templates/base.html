<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{% block title required %}{% endblock %}</title>
  <link rel="icon" href="data:image/svg+xml,{% filter urlencode %}{% include 'mark.svg' %}{% endfilter %}">
  <link rel="stylesheet" href="{{ build_static_path('base.css') }}">
  {% block head %}{% endblock %}
</head>
<body>
  {% block header %}{% endblock %}
  <main class="{% block main_class %}column stack{% endblock %}">
    {% block content required %}{% endblock %}
  </main>
  {% block footer %}
  <footer class="brand-footer">{% include "mark.svg" %} Powered by Effleur</footer>
  {% endblock %}
</body>
</html>
