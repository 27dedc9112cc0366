{# `name` is a key of icon_paths.json. #}
{% macro icon(name) -%}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ icon_paths[name] }}"/></svg>
{%- endmacro %}

{% macro icon_tile(name) -%}
<span class="tile primary">{{ icon(name) }}</span>
{%- endmacro %}

{# The color is an SVG attribute, because the content security policy forbids inline styles. #}
{% macro avatar(member) -%}
<svg class="avatar" viewBox="0 0 40 40" aria-hidden="true">
  <circle cx="20" cy="20" r="20" fill="{{ member.color }}"/>
  <text x="20" y="25">{{ member.display_name | initials }}</text>
</svg>
{%- endmacro %}

{# A row of a `.card.rows`. `leading` is an icon_tile or an avatar. With `href`, the whole row is a link. #}
{% macro row(leading, title, subtitle="", href=none) %}
{% set tag = "a" if href else "div" %}
<{{ tag }} class="row"{{ {"href": href} | xmlattr }}>
  {{ leading }}
  <span class="grow">
    <strong>{{ title }}</strong>
    {% if subtitle %}<small>{{ subtitle }}</small>{% endif %}
  </span>
  {% if caller is defined %}{{ caller() }}{% elif href %}{{ icon("chevron-right") }}{% endif %}
</{{ tag }}>
{% endmacro %}

{% macro banner(tone, icon_name, title, text="") %}
<div class="banner {{ tone }}" role="{{ 'alert' if tone == 'error' else 'status' }}">
  {{ icon(icon_name) }}
  <p class="multiline"><strong>{{ title }}</strong> {{ text }}</p>
</div>
{% endmacro %}

{# The heading of a page that reports an outcome, or with `level` 2, an empty state. #}
{% macro outcome(tone, icon_name, title, text, level=1) %}
<div class="outcome">
  <span class="badge {{ tone }}">{{ icon(icon_name) }}</span>
  <h{{ level }}>{{ title }}</h{{ level }}>
  <p class="muted multiline">{{ text }}</p>
</div>
{% endmacro %}

{# `values` and `errors` map field names to text. `type` may be "textarea". Other keywords become attributes. #}
{% macro field(name, label, values, errors, type="text", hint="") %}
{% set note = errors.get(name) or hint %}
{% set attributes = dict(kwargs, **{
  "id": name,
  "name": name,
  "aria-invalid": "true" if name in errors else none,
  "aria-describedby": name ~ "-note" if note else none,
}) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  {% if type == "textarea" %}
  <textarea{{ attributes | xmlattr }}>{{ values.get(name, "") }}</textarea>
  {% else %}
  <input type="{{ type }}" value="{{ values.get(name, '') }}"{{ attributes | xmlattr }}>
  {% endif %}
  {% if note %}<small id="{{ name }}-note">{{ note }}</small>{% endif %}
</div>
{% endmacro %}

{% macro checkbox(name, label, is_checked, value="true") %}
<label class="checkbox">
  <input type="checkbox" name="{{ name }}" value="{{ value }}"{{ " checked" if is_checked }}> {{ label }}
</label>
{% endmacro %}

{# One option of a required radio group, inside `.chips`. Other keywords become attributes. #}
{% macro radio_chip(name, value, label, is_checked) %}
<label class="chip">
  <input type="radio" name="{{ name }}" value="{{ value }}" required{{ " checked" if is_checked }}{{ kwargs | xmlattr }}>
  <span>{{ label }}</span>
</label>
{% endmacro %}

{% macro hidden_fields(values) %}
{% for name, value in values.items() %}
<input type="hidden" name="{{ name }}" value="{{ value }}">
{% endfor %}
{% endmacro %}
