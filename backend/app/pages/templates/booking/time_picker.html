{% import "macros.html" as ui %}

{# Goes inside a form, and sets its startsAt. Choosing a day submits that form to `path`, so its other fields survive. #}
{% macro time_picker(picker, business, path, method, selected_start=none) %}
{% set navigation = {"name": "date", "formaction": path, "formmethod": method, "formnovalidate": ""} | xmlattr %}
{% if picker.is_fully_booked %}
{{ ui.outcome("primary", "calendar-remove-outline", "Fully booked", business.contact_message or "There are no open times right now. Please check back soon.", level=2) }}
{% else %}
{# The Enter key activates a form's first submit button, which must not be one that changes the day. #}
<button hidden></button>
<section class="card week" aria-label="Date">
  <div class="week-title">
    <h2 class="grow">{{ picker.selected_date.strftime("%B %Y") }}</h2>
    {% for label, icon_name, week_date in [("Previous week", "chevron-left", picker.previous_week_date), ("Next week", "chevron-right", picker.next_week_date)] %}
    <button class="icon-button"{{ navigation }} value="{{ week_date or '' }}" aria-label="{{ label }}"{{ " disabled" if not week_date }}>{{ ui.icon(icon_name) }}</button>
    {% endfor %}
  </div>
  <div class="week-days">
    {% for week_date in picker.week_dates %}
    <button class="day"{{ navigation }} value="{{ week_date }}" aria-label="{{ week_date | long_date }}" aria-pressed="{{ (week_date == picker.selected_date) | lower }}"{{ " disabled" if week_date not in picker.free_dates }}>
      <small>{{ week_date.strftime("%a") }}</small>
      <span>{{ week_date.day }}</span>
    </button>
    {% endfor %}
  </div>
</section>
{% for part_of_day, starts in picker.starts_by_part_of_day.items() %}
<fieldset>
  <legend class="section-heading">{{ part_of_day | capitalize }}</legend>
  <div class="chips">
    {% for start in starts %}
    {{ ui.radio_chip("startsAt", start.isoformat(), start | clock_time, start == selected_start, **{"data-summary": start | short_date_time}) }}
    {% endfor %}
  </div>
</fieldset>
{% else %}
{{ ui.outcome("neutral", "calendar-remove-outline", "No times this week", "There are openings on other days.", level=2) }}
<button class="button tonal"{{ navigation }} value="{{ picker.suggested_date }}">Go to {{ picker.suggested_date | long_date }}</button>
{% endfor %}
<small class="footnote">Times are in {{ business.zone_info | time_zone }}</small>
{% endif %}
{% endmacro %}

{# booking.js writes the selected time under `title`. #}
{% macro time_action_bar(title, button_label) %}
<div class="action-bar">
  <p class="grow"><strong>{{ title }}</strong><small id="selected-time" aria-live="polite"></small></p>
  <button class="button">{{ button_label }}</button>
</div>
{% endmacro %}
