{% extends "booking/step.html" %}
{% from "booking/time_picker.html" import time_picker %}
{% set heading, step_name = "Choose another time" if picker else "Your details", "details" %}
{% set back_path = flow.build_path("time") %}

{% block content %}
<form class="stack" method="post" action="{{ flow.build_path('details') }}" data-draft="{{ 'save' if picker or errors else 'restore' }}" data-booking-id="{{ values.get('id', '') }}">
  {{ ui.hidden_fields({"id": values.get("id", "")}) }}
  {% if picker %}
  {{ ui.hidden_fields(flow.build_parameters("starts_at")) }}
  {% if is_slot_lost %}{{ booking.lost_slot_banner("These times are still open, and we kept your details.") }}{% endif %}
  {{ time_picker(picker, business, flow.build_path("time"), "post") }}
  <h2 class="section-heading">Your details</h2>
  {% else %}
  {{ ui.hidden_fields(flow.build_parameters()) }}
  {{ booking.chosen_time_card(flow) }}
  {% endif %}
  {{ booking.contact_fields(values, errors) }}
  {% if has_sms %}{{ ui.checkbox("smsOptIn", "Text me a reminder", "smsOptIn" in values) }}{% endif %}
  {% if not picker %}{{ booking.price_card(flow) }}{% endif %}
  <div class="action-bar">
    {% if picker and not picker.free_dates %}
    <a class="button" href="{{ flow.build_path('waitlist', 'starts_at') }}">Join the waitlist</a>
    {% else %}
    <button class="button">{{ "Continue to payment" if flow.amount_due_cents else "Confirm booking" }}</button>
    {% endif %}
  </div>
</form>
{% endblock %}
