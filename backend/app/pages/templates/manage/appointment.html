{% extends "booking/layout.html" %}
{% set is_upcoming = appointment.status == "booked" and not has_ended %}

{% block title %}Your appointment · {{ business.name }}{% endblock %}

{% block content %}
{% if appointment.status == "cancelled" %}
{% set refund_text = "Your refund of %s can take a few days to reach you." % (refunded_cents | amount(business.currency)) %}
{{ ui.outcome("neutral", "calendar-remove-outline", "This appointment is cancelled", refund_text if refunded_cents else "We hope to see you another time.") }}
{% elif not is_upcoming %}
{{ ui.outcome("primary", "spa-outline", "Your appointment", "This appointment can no longer be changed.") }}
{% elif outcome == "booked" %}
<div id="greeting">{{ ui.outcome("success", "check", "You’re booked", "We sent the details to your email.") }}</div>
{% elif outcome == "moved" %}
{{ ui.outcome("success", "check", "You’re rescheduled", "Here is your new time.") }}
{% else %}
{{ ui.outcome("primary", "calendar-check-outline", "Your appointment", "We look forward to seeing you.") }}
{% endif %}

{% include "manage/summary.html" %}

<div class="stack"{{ " data-confirmation" if outcome == "booked" }}>
  {% if is_upcoming %}
  {{ booking.contact_notice(business, "It’s too close to your appointment to cancel or reschedule online.") if not is_changeable }}
  {% if has_sent_form %}
  {{ ui.banner("success", "check", "We have your health form.", "Thank you.") }}
  {% else %}
  <a class="button" href="{{ form_path }}">{{ ui.icon("clipboard-text-outline") }} Fill in your health form</a>
  <small class="footnote">For your first visit, or if your health has changed.</small>
  {% endif %}
  <a class="button tonal" href="{{ manage_path }}/appointment.ics">{{ ui.icon("calendar-plus-outline") }} Add to calendar</a>
  {% endif %}
  {% if is_changeable %}
  <div class="columns">
    <a class="link-button" href="{{ manage_path }}/reschedule">Reschedule</a>
    <a class="link-button" href="{{ manage_path }}/cancel">Cancel appointment</a>
  </div>
  <small class="footnote">You can make changes online until {{ cutoff_time.astimezone(business.zone_info) | short_date_time }}.</small>
  {% elif business.is_published and not is_upcoming %}
  <a class="button" href="{{ business.booking_path }}">Book another appointment</a>
  {% endif %}
</div>
{% endblock %}
