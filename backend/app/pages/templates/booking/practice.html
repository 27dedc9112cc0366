{% extends "base.html" %}
{% import "macros.html" as ui %}
{% import "booking/macros.html" as booking %}
{% set has_hours = opening_hours.values() | select | list %}
{% set has_contact = business.address or business.phone or business.contact_email %}

{% block title %}{{ business.name }} · Book online{{ " in " ~ business.city if business.city }}{% endblock %}
{% block main_class %}practice{% endblock %}

{% block head %}
{% set summary = business.description | truncate(200) or "Book an appointment online at %s." % business.name %}
<meta name="description" content="{{ summary }}">
<meta property="og:type" content="website">
<meta property="og:title" content="{{ business.name }}">
<meta property="og:description" content="{{ summary }}">
{# Facebook opens og:url instead of the link that was shared, so it keeps the source. #}
<meta property="og:url" content="{{ structured_data.url }}{{ '?source=facebook' if source == 'facebook' }}">
<meta property="og:image" content="{{ structured_data.image }}">
<meta name="twitter:card" content="summary_large_image">
<link rel="canonical" href="{{ structured_data.url }}">
<link rel="stylesheet" href="{{ build_static_path('practice.css') }}">
<script type="application/ld+json">{{ structured_data | tojson }}</script>
{% endblock %}

{% block header %}
<header class="practice-header">
  {% if business.photo_url %}<img class="cover photo" src="{{ business.photo_url }}" alt="">{% else %}{% include "cover.svg" %}{% endif %}
  <div class="introduction">
    {% if not business.is_published %}
    {{ ui.banner("warning", "eye-outline", "This is a preview.", "Publish your page to let clients see it and book.") }}
    {% endif %}
    <h1>{{ business.name }}</h1>
    <p class="muted byline">
      {{ business.locality }}
      {% if next_opening %}<strong>Next opening {{ next_opening }}</strong>{% endif %}
    </p>
    {% if business.description %}<p class="muted multiline description">{{ business.description }}</p>{% endif %}
    <nav aria-label="Sections">
      <a class="pill primary" href="#services">Services</a>
      {% if catalog.providers %}<a class="pill" href="#team">Team</a>{% endif %}
      {% if has_hours %}<a class="pill" href="#hours">Hours</a>{% endif %}
      {% if has_contact %}<a class="pill" href="#contact">Contact</a>{% endif %}
    </nav>
  </div>
</header>
{% endblock %}

{% block content %}
<div class="sections">
  <section id="services">
    <h2>Services</h2>
    {% include "booking/service_list.html" %}
  </section>
  {% if catalog.providers %}
  <section id="team">
    <h2>{{ "Meet the team" if catalog.providers | length > 1 else "Your therapist" }}</h2>
    <div class="card rows">
      {% for member in catalog.providers %}
      <article class="provider">
        {{ ui.avatar(member) }}
        <div class="grow">
          <h3>{{ member.display_name }}</h3>
          {% if member.license_number %}<small>License {{ member.license_number }}</small>{% endif %}
          <p class="muted multiline">{{ member.biography }}</p>
        </div>
      </article>
      {% endfor %}
    </div>
  </section>
  {% endif %}
</div>
<div class="sections">
  {% if has_hours %}
  <section id="hours">
    <h2>Hours</h2>
    <div class="card">
      <dl class="hours">
        {% for weekday_name, intervals in opening_hours.items() %}
        <dt>{{ weekday_name }}</dt>
        {% for start, end in intervals %}
        <dd>{{ start | clock_time }} – {{ end | clock_time }}</dd>
        {% else %}
        <dd class="muted">Closed</dd>
        {% endfor %}
        {% endfor %}
      </dl>
      <small>{{ business.zone_info | time_zone }}</small>
    </div>
  </section>
  {% endif %}
  {% if has_contact %}
  <section id="contact">
    <h2>Contact</h2>
    <div class="card rows">
      {% if business.address %}{{ ui.row(ui.icon_tile("map-marker-outline"), business.address) }}{% endif %}
      {{ booking.contact_rows(business) }}
    </div>
  </section>
  {% endif %}
  <section>
    <h2>Cancellation policy</h2>
    <div class="card stack muted">
      {% set hour_count = business.cancel_cutoff_hours %}
      <p>
        Reschedule or cancel online until
        {{ "%d hour%s before your appointment" % (hour_count, "s" if hour_count > 1 else "") if hour_count else "your appointment starts" }},
        with the link in your confirmation email.
        {{ "Cancel by then and anything you paid comes back in full." if business.pay_at_booking != "none" }}
      </p>
      {% if business.contact_message %}<p class="multiline"><strong>After that:</strong> {{ business.contact_message }}</p>{% endif %}
    </div>
  </section>
</div>
{% endblock %}
