{% extends "booking/step.html" %}
{% set heading, step_name = "Payment", "payment" %}
{% set back_path = flow.build_path("details") %}

{# An input without a name is never submitted, so card data cannot reach this server. #}
{% macro card_field(id, label, autocomplete, placeholder, error_text) %}
<div class="field">
  <label for="{{ id }}">{{ label }}</label>
  <input id="{{ id }}" autocomplete="{{ autocomplete }}" placeholder="{{ placeholder }}" inputmode="numeric" aria-describedby="{{ id }}-note" required data-card-field>
  <small id="{{ id }}-note" hidden>{{ error_text }}</small>
</div>
{% endmacro %}

{% block content %}
<noscript><div class="stack">{{ booking.contact_notice(business, "Paying online needs JavaScript.") }}</div></noscript>
<form class="stack" method="post" action="{{ back_path }}" data-draft="save" data-tokenization-url="{{ tokenization_url }}" hidden>
  {{ ui.hidden_fields(dict(flow.build_parameters(), cardToken="", **details)) }}
  {% if is_declined %}
  {{ ui.banner("error", "credit-card-outline", "Your card was declined.", "You haven’t been charged, and nothing is booked yet. Try another card.") }}
  {% endif %}
  <div id="gateway-error" hidden>
    {{ ui.banner("error", "alert-circle-outline", "We couldn’t check your card.", "You haven’t been charged. Check your connection and try again.") }}
  </div>
  {{ booking.chosen_time_card(flow) }}
  {{ card_field("cardNumber", "Card number", "cc-number", "1234 1234 1234 1234", "Enter the long number on your card.") }}
  <div class="columns">
    {{ card_field("cardExpiry", "Expiry", "cc-exp", "MM / YY", "Enter the month and year.") }}
    {{ card_field("cardCvc", "Security code", "cc-csc", "CVC", "Enter 3 or 4 digits.") }}
  </div>
  {{ booking.price_card(flow) }}
  <small class="footnote">{{ ui.icon("lock-outline") }} Only the payment provider sees your card.</small>
  <div class="action-bar">
    <button class="button">Pay {{ flow.amount_due_cents | amount(business.currency) }} and book</button>
  </div>
</form>
{% endblock %}
