{% extends "booking/step.html" %}
{% set heading, back_path = "Join the waitlist", flow.build_path("time") %}

{% block content %}
<form class="stack" method="post" action="{{ flow.build_path('waitlist') }}">
  <div class="card rows">
    {% set provider_name = flow.provider.display_name if flow.provider else "any therapist" %}
    {{ ui.row(ui.icon_tile("bell-outline"), "%s with %s" % (flow.service.name, provider_name), "We’ll email you when a time is open, at most once a day.") }}
  </div>
  <div class="columns">
    {{ ui.field("startDate", "From", values, errors, type="date", min=flow.slot_search.current_date, required="") }}
    {{ ui.field("endDate", "Until", values, errors, type="date", min=flow.slot_search.current_date, required="") }}
  </div>
  <fieldset>
    <legend class="section-heading">Time of day</legend>
    <div class="pairs">
      {% for value in ("", "morning", "afternoon", "evening") %}
      {{ ui.radio_chip("partOfDay", value, value | capitalize or "Any time", value == values.get("partOfDay", "")) }}
      {% endfor %}
    </div>
  </fieldset>
  {{ booking.contact_fields(values, errors) }}
  <div class="action-bar"><button class="button">Join the waitlist</button></div>
</form>
{% endblock %}
