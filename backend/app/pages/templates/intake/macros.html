{% import "macros.html" as ui %}

{% macro section(icon_name, title) %}
<section class="card form-section">
  <h2>{{ ui.icon_tile(icon_name) }} {{ title }}</h2>
  {{ caller() }}
</section>
{% endmacro %}

{% macro error_note(name, errors) %}
{% if name in errors %}<small class="error-note" id="{{ name }}-note">{{ errors[name] }}</small>{% endif %}
{% endmacro %}

{# The caller renders the inputs named `name`, which `layout_class` arranges. #}
{% macro option_group(name, legend, errors, layout_class="chips") %}
<fieldset id="{{ name }}"{{ {"aria-describedby": name ~ "-note" if name in errors else none} | xmlattr }}>
  <legend>{{ legend }}</legend>
  <div class="{{ layout_class }}">{{ caller() }}</div>
  {{ error_note(name, errors) }}
</fieldset>
{% endmacro %}

{% macro checkbox_chips(name, options, values) %}
{% for option in options %}
<label class="chip">
  <input type="checkbox" name="{{ name }}" value="{{ option }}"{{ " checked" if option in values.get(name, ()) }}>
  <span>{{ option }}</span>
</label>
{% endfor %}
{% endmacro %}

{# The page is long and reopens at its top, so this links to each invalid field. `labels` is in page order. #}
{% macro error_summary(labels, errors) %}
<div class="banner error" role="alert">
  {{ ui.icon("alert-circle-outline") }}
  <div class="error-summary">
    <p><strong>Your form isn’t sent yet.</strong> We kept your answers. Please check them and send it again.</p>
    {% for name, label in labels.items() if name in errors %}<a href="#{{ name }}">{{ label }}</a>{% endfor %}
  </div>
</div>
{% endmacro %}
