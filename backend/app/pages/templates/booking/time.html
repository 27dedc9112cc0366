{% extends "booking/step.html" %}
{% from "booking/time_picker.html" import time_action_bar, time_picker %}
{% set heading, step_name = "Choose a time", "time" %}
{% set has_provider_step = "provider" in flow.step_names %}
{% set back_path = flow.build_path("provider") if has_provider_step else business.booking_path ~ "?source=" ~ flow.choice.source %}

{% block content %}
<form class="stack" action="{{ business.booking_path }}/details">
  {{ ui.hidden_fields(flow.build_parameters("starts_at")) }}
  <div class="card rows">
    {% if flow.provider %}
    {% set row_parts = (ui.avatar(flow.provider), flow.provider.display_name, "%s, %d min" % (flow.service.name, flow.service.duration_min)) %}
    {% else %}
    {% set row_parts = (ui.icon_tile("account-multiple-outline"), "Any therapist", "Most times to choose from") %}
    {% endif %}
    {% call ui.row(*row_parts) %}
    {% if has_provider_step %}<a class="link-button" href="{{ back_path }}" aria-label="Change therapist">Change</a>{% endif %}
    {% endcall %}
  </div>
  {{ time_picker(picker, business, business.booking_path ~ "/time", "get", flow.local_start) }}
  {% set waitlist_path = flow.build_path("waitlist", "starts_at") ~ "&date=" ~ picker.selected_date %}
  {% if picker.is_fully_booked %}
  <a class="button" href="{{ waitlist_path }}">{{ ui.icon("bell-outline") }} Join the waitlist</a>
  {% else %}
  <a class="link-button" href="{{ waitlist_path }}">Nothing that suits? Join the waitlist</a>
  {% endif %}
  {% if picker.free_dates %}
  {{ time_action_bar("%s · %s" % (flow.service.name, flow.service.price_cents | compact_amount(business.currency)), "Continue") }}
  {% endif %}
</form>
{% endblock %}
