{% extends "booking/step.html" %}
{% set heading, step_name = "Choose a therapist", "provider" %}
{% set back_path = business.booking_path ~ "?source=" ~ flow.choice.source %}

{% block content %}
{% set time_path = flow.build_path("time", "member_id") %}
<div class="card rows">
  {% call ui.row(ui.icon_tile("spa-outline"), flow.service.name, "%d min · %s" % (flow.service.duration_min, flow.service.price_cents | compact_amount(business.currency))) %}
  <a class="link-button" href="{{ back_path }}" aria-label="Change service">Change</a>
  {% endcall %}
</div>
<div class="card rows">
  {{ ui.row(ui.icon_tile("account-multiple-outline"), "Any therapist", "Most times to choose from", time_path) }}
  {% for member in flow.providers %}
  {{ ui.row(ui.avatar(member), member.display_name, member.biography | truncate(140), time_path ~ "&memberId=" ~ member.id) }}
  {% endfor %}
</div>
{% endblock %}
