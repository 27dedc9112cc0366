{% import "macros.html" as ui %}
{% set is_open = appointment.status in ("booked", "checked_in") %}
{% set amounts = [
  "%s paid" % (appointment.paid_cents | amount(business.currency)) if appointment.paid_cents > 0,
  "%s due at your visit" % (appointment.balance_cents | amount(business.currency)) if appointment.balance_cents > 0,
] %}
{% set time_range = "%s – %s" % (local_start | clock_time, appointment.ends_at.astimezone(business.zone_info) | clock_time) %}
<div class="card rows">
  {{ ui.row(ui.icon_tile("clock-outline"), local_start | long_date, "%s · %s" % (time_range, business.zone_info | time_zone)) }}
  {{ ui.row(ui.avatar(member), "%s with %s" % (service.name, member.display_name), amounts | select | join(" · ") if is_open else "") }}
  {{ ui.row(ui.icon_tile("map-marker-outline"), business.name, business.address) }}
</div>
