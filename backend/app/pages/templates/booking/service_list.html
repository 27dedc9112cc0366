{% import "macros.html" as ui %}
{% for service in catalog.services %}
<article class="card service">
  <div class="grow">
    <h3>{{ service.name }}</h3>
    <p class="muted multiline">{{ service.description }}</p>
    <strong>{{ service.duration_min }} min · {{ service.price_cents | compact_amount(business.currency) if service.price_cents else "Free" }}</strong>
  </div>
  {% if business.is_published %}
  <a class="pill" rel="nofollow" aria-label="Book {{ service.name }}" href="{{ business.booking_path }}/provider?{{ {'serviceId': service.id, 'source': source} | urlencode }}">Book</a>
  {% endif %}
</article>
{% else %}
<div class="card">
  {{ ui.outcome("primary", "spa-outline", "Nothing to book online yet", business.contact_message or "Please contact the practice to make an appointment.", level=3) }}
</div>
{% endfor %}
