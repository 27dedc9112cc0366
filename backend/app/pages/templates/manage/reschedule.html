{% extends "booking/step.html" %}
{% from "booking/time_picker.html" import time_action_bar, time_picker %}
{% set heading, back_path = "Choose a new time", manage_path %}

{% block content %}
<form class="stack" method="post" action="{{ manage_path }}/reschedule">
  {% if is_slot_lost %}{{ booking.lost_slot_banner("Your appointment hasn’t changed.") }}{% endif %}
  <div class="card rows">
    {{ ui.row(ui.icon_tile("calendar-check-outline"), service.name, "Now booked for %s" % (local_start | short_date_time)) }}
  </div>
  {% if member.status != "active" %}
  {{ ui.banner("warning", "information-outline", "%s is no longer available." % member.display_name, "These times are with another therapist.") }}
  {% endif %}
  {{ time_picker(picker, business, manage_path ~ "/reschedule", "get") }}
  {% if picker.free_dates %}{{ time_action_bar("New time", "Reschedule") }}{% endif %}
</form>
{% endblock %}
