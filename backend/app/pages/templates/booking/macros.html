{% import "macros.html" as ui %}

{% macro contact_rows(business) %}
{% if business.phone %}
{{ ui.row(ui.icon_tile("phone-outline"), business.phone | phone(business.country_code), href="tel:" ~ business.phone) }}
{% endif %}
{% if business.contact_email %}
{{ ui.row(ui.icon_tile("email-outline"), business.contact_email, href="mailto:" ~ business.contact_email) }}
{% endif %}
{% endmacro %}

{# Tells the customer how to reach the practice when something cannot be done online. #}
{% macro contact_notice(business, title) %}
{{ ui.banner("warning", "information-outline", title, business.contact_message or "Please contact %s directly." % business.name) }}
{% if business.phone or business.contact_email %}<div class="card rows">{{ contact_rows(business) }}</div>{% endif %}
{% endmacro %}

{% macro lost_slot_banner(text) %}
{{ ui.banner("error", "calendar-remove-outline", "Sorry, slot no longer available.", text) }}
{% endmacro %}

{% macro contact_fields(values, errors) %}
<div class="columns">
  {{ ui.field("firstName", "First name", values, errors, autocomplete="given-name", maxlength=100, required="") }}
  {{ ui.field("lastName", "Last name", values, errors, autocomplete="family-name", maxlength=200) }}
</div>
{{ ui.field("email", "Email", values, errors, type="email", autocomplete="email", maxlength=254, required="") }}
{{ ui.field("phone", "Mobile phone", values, errors, type="tel", autocomplete="tel", maxlength=40) }}
{% endmacro %}

{% macro chosen_time_card(flow, is_changeable=true) %}
{% set provider_name = flow.provider.display_name if flow.provider else "Any therapist" %}
{% set subtitle = "%s, %d min · %s" % (flow.service.name, flow.service.duration_min, provider_name) %}
<div class="card rows">
  {% call ui.row(ui.icon_tile("calendar-check-outline"), flow.local_start | short_date_time, subtitle) %}
  {% if is_changeable %}<a class="link-button" href="{{ flow.build_path('time') }}" aria-label="Change time">Change</a>{% endif %}
  {% endcall %}
</div>
{% endmacro %}

{% macro price_card(flow) %}
{% set currency = flow.business.currency %}
{% set remaining_cents = flow.total_cents - flow.amount_due_cents %}
{% set tax_cents = flow.total_cents - flow.service.price_cents %}
<div class="card">
  <dl class="amounts">
    {% if flow.amount_due_cents %}
    <div><dt>{{ "Deposit due now" if remaining_cents else "Due now" }}</dt><dd>{{ flow.amount_due_cents | amount(currency) }}</dd></div>
    {% endif %}
    {% if remaining_cents or not flow.amount_due_cents %}
    <div><dt>Due at your visit</dt><dd>{{ remaining_cents | amount(currency) }}</dd></div>
    {% endif %}
    {% if tax_cents %}<div><dt>Tax included</dt><dd>{{ tax_cents | amount(currency) }}</dd></div>{% endif %}
  </dl>
  <small>
    {% if flow.local_cutoff_time %}
    Cancel or reschedule online until <span class="nowrap">{{ flow.local_cutoff_time | short_date_time }}.</span>
    {{ "Cancel by then and your payment comes back in full." if flow.amount_due_cents }}
    {% else %}
    This appointment starts soon, so you’ll need to contact the practice to change or cancel it.
    {% endif %}
  </small>
</div>
{% endmacro %}
