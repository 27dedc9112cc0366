{% extends "base.html" %}
{% import "macros.html" as ui %}

{% block title %}Find a massage therapist or bodyworker · Effleur{% endblock %}
{% block head %}
<meta name="description" content="Search independent massage, reflexology and bodywork practices, and book online.">
<link rel="stylesheet" href="{{ build_static_path('directory.css') }}">
{% endblock %}

{% block header %}
<header class="directory-header">
  {% include "cover.svg" %}
  <div class="column stack">
    <h1>Find your therapist</h1>
    <p>Massage, reflexology, Reiki and more. Book online, with no account.</p>
    <form class="search" role="search" action="/directory">
      {{ ui.icon("magnify") }}
      <input type="search" name="query" value="{{ query }}" maxlength="200" placeholder="Name, town or service" aria-label="Name, town or service">
      <button class="button">Search</button>
    </form>
  </div>
</header>
{% endblock %}

{% block content %}
{% if page.listings %}
<h2 class="section-heading">{{ "Results for “%s”" % query if query else "All practices" }}</h2>
<div class="listings">
  {% for business, services in page.listings %}
  <a class="card listing" href="{{ business.booking_path }}">
    {% if business.photo_url %}
    <img class="thumbnail" src="{{ business.photo_url }}?size=thumbnail" alt="" loading="lazy">
    {% else %}
    <span class="thumbnail primary" aria-hidden="true">{{ business.name | initials }}</span>
    {% endif %}
    <div class="grow">
      <h3>{{ business.name }}</h3>
      <p class="muted">{{ business.locality }}</p>
      {% if services %}
      <small class="service-names">{{ services | join(" · ", "name") }}</small>
      <strong>From {{ services | map(attribute="price_cents") | min | compact_amount(business.currency) }}</strong>
      {% endif %}
    </div>
    {{ ui.icon("chevron-right") }}
  </a>
  {% endfor %}
</div>
{% elif query or page_number > 1 %}
{{ ui.outcome("neutral", "magnify-close", "No practices match", "Check the spelling, or try a nearby town or another service.", level=2) }}
<a class="link-button" href="/directory">See all practices</a>
{% else %}
{{ ui.outcome("primary", "storefront-outline", "No practices are listed yet", "If your therapist uses Effleur, ask for their booking link.", level=2) }}
{% endif %}
{% if page_number > 1 or page.has_next_page %}
<nav class="pagination" aria-label="Pages">
  {% if page_number > 1 %}
  <a class="button tonal" rel="prev" href="/directory?{{ {'query': query, 'page': page_number - 1} | urlencode }}">Previous</a>
  {% endif %}
  <span class="muted">Page {{ page_number }}</span>
  {% if page.has_next_page %}
  <a class="button tonal" rel="next" href="/directory?{{ {'query': query, 'page': page_number + 1} | urlencode }}">Next</a>
  {% endif %}
</nav>
{% endif %}
{% endblock %}
