{# A child sets `heading` and `back_path`, and `step_name` if it is a step of the flow. #}
{% extends "booking/layout.html" %}

{% block title %}{{ heading }} · {{ business.name }}{% endblock %}
{% block main_class %}column stack step{% endblock %}
{% block footer %}{% endblock %}

{% block header %}
<header class="step-header">
  <div class="column">
    <div class="step-title">
      <a class="icon-button" href="{{ back_path }}" aria-label="Back">{{ ui.icon("chevron-left") }}</a>
      <h1>{{ heading }}</h1>
      <small>{{ business.name }}</small>
    </div>
    {% if step_name is defined %}
    {% set step_number = flow.step_names.index(step_name) + 1 %}
    <div class="progress" role="img" aria-label="Step {{ step_number }} of {{ flow.step_names | length }}">
      {% for _ in flow.step_names %}<span class="{{ 'reached' if loop.index <= step_number }}"></span>{% endfor %}
    </div>
    {% endif %}
  </div>
</header>
{% endblock %}
