{% extends "base.html" %}
{% import "macros.html" as ui %}
{% import "intake/macros.html" as intake %}
{% set labels = {
  "healthNotes": "Details, or anything else we should know",
  "medications": "Medication you take",
  "allergies": "Allergies",
  "pregnancy": "Are you pregnant?",
  "dueDate": "If so, your due date",
  "sessionNotes": "What would you like from your treatment?",
  "emergencyName": "Name and relationship",
  "emergencyPhone": "Emergency phone number",
  "hasConsented": "I have read this and I agree",
  "signature": "Type your full name to sign",
} %}

{% macro text_area(name, hint="") %}
{{ ui.field(name, labels[name], values, errors, type="textarea", hint=hint, rows=2, maxlength=2000) }}
{% endmacro %}

{% block title %}Health form · {{ business.name }}{% endblock %}
{% block head %}<link rel="stylesheet" href="{{ build_static_path('intake.css') }}">{% endblock %}

{% block content %}
{% set heading = "Your health form, %s" % first_name if first_name else "Your health form" %}
{{ ui.outcome("primary", "clipboard-text-outline", heading, "It takes about three minutes, and helps %s keep your treatment safe." % business.name) }}
{{ ui.banner("primary", "eye-outline", "This is a preview.", "It can’t be sent.") if is_preview }}
{{ intake.error_summary(labels, errors) if errors }}

{# autocomplete="off" keeps the answers out of a shared browser's suggestions and history. #}
<form class="stack" method="post" autocomplete="off">
  {{ ui.hidden_fields({"consentHash": consent_hash}) }}

  {% call intake.section("information-outline", "Your health") %}
  {% call intake.option_group("conditions", "Do any of these apply to you?", errors, "checklist") %}
  {% for option in options.conditions %}
  {{ ui.checkbox("conditions", option, option in values.get("conditions", ()), option) }}
  {% endfor %}
  {% endcall %}
  {{ text_area("healthNotes") }}
  {{ text_area("medications", "Include blood thinners and painkillers. Leave blank if none.") }}
  {{ text_area("allergies", "Such as nuts, oils, scents or latex. Leave blank if none.") }}
  {% call intake.option_group("pregnancy", labels.pregnancy, errors) %}
  {% for option in options.pregnancy %}
  {{ ui.radio_chip("pregnancy", option, option | capitalize, option == values.get("pregnancy")) }}
  {% endfor %}
  {% endcall %}
  {{ ui.field("dueDate", labels.dueDate, values, errors, type="date") }}
  {% endcall %}

  {% call intake.section("spa-outline", "Your treatment") %}
  {% call intake.option_group("focusAreas", "Areas to focus on", errors) %}
  {{ intake.checkbox_chips("focusAreas", options.body_areas, values) }}
  {% endcall %}
  {% call intake.option_group("avoidedAreas", "Areas to avoid", errors, "chips avoided") %}
  {{ intake.checkbox_chips("avoidedAreas", options.body_areas, values) }}
  {% endcall %}
  {% call intake.option_group("pressure", "Pressure you prefer", errors) %}
  {% for option in options.pressure + [""] %}
  {{ ui.radio_chip("pressure", option, option | capitalize or "Not sure", option == values.get("pressure", "")) }}
  {% endfor %}
  {% endcall %}
  {{ text_area("sessionNotes") }}
  {% endcall %}

  {% call intake.section("phone-outline", "Emergency contact") %}
  {{ ui.field("emergencyName", labels.emergencyName, values, errors, maxlength=200) }}
  {{ ui.field("emergencyPhone", labels.emergencyPhone, values, errors, type="tel", maxlength=40) }}
  {% endcall %}

  {% call intake.section("check", "Consent") %}
  <p class="consent-text multiline">{{ consent_text }}</p>
  <div>
    <label class="checkbox">
      <input type="checkbox" id="hasConsented" name="hasConsented" value="true" required
        {% if "hasConsented" in errors %} aria-invalid="true" aria-describedby="hasConsented-note"{% elif "hasConsented" in values %} checked{% endif %}>
      <strong>{{ labels.hasConsented }}</strong>
    </label>
    {{ intake.error_note("hasConsented", errors) }}
  </div>
  {{ ui.field("signature", labels.signature, values, errors, hint="A parent or guardian signs for anyone under 18.", autocapitalize="words", maxlength=100, required="") }}
  {% endcall %}

  <button class="button"{{ " disabled" if is_preview }}>Sign and send</button>
  <small class="privacy-note">{{ ui.icon("lock-outline") }} Your answers are never sent by email.</small>
</form>
{% endblock %}
