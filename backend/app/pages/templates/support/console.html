{% extends "base.html" %}
{% import "macros.html" as ui %}
{% set waiting_rows = conversation_rows | selectattr("0.waiting_since") | list %}
{% set answered_rows = conversation_rows | rejectattr("0.waiting_since") | rejectattr("0.closed_at") | list %}
{% set closed_rows = conversation_rows | selectattr("0.closed_at") | list %}

{% block title %}{{ "(%d) " | format(waiting_rows | length) if waiting_rows }}Effleur support{% endblock %}

{% block head %}
<link rel="stylesheet" href="{{ build_static_path('support_console.css') }}">
<script type="module" src="{{ build_static_path('support_console.js') }}"></script>
{% endblock %}

{% block header %}
<header class="console-bar">
  {% include "mark.svg" %}
  <h1 class="grow">Support</h1>
  <span id="online-status" class="status-pill success">Online as {{ agent.display_name }}</span>
  <span id="offline-status" class="status-pill warning" role="alert" hidden>Reconnecting…</span>
  <form method="post" action="{{ console_path }}/sign-out" data-heartbeat-path="{{ console_path }}/heartbeat">
    {{ ui.hidden_fields({"csrfToken": csrf_token}) }}
    <button class="link-button">Sign out</button>
  </form>
</header>
{% endblock %}

{% block main_class %}console{{ " has-selection" if selected_conversation }}{% endblock %}

{% block content %}
<nav id="conversations" aria-label="Conversations" data-live>
  {% for heading, rows in [("Waiting", waiting_rows), ("Answered", answered_rows), ("Recently closed", closed_rows)] %}
  {% if rows or loop.first %}
  <h2 class="section-heading">{{ heading }}</h2>
  <div class="card rows">
    {% for conversation, latest_text in rows %}
    <a class="row" href="{{ console_path }}/conversations/{{ conversation.id }}"
      aria-current="{{ 'page' if conversation == selected_conversation else 'false' }}">
      {{ ui.avatar(conversation.member) }}
      <span class="grow">
        <strong>{{ conversation.member.display_name }}</strong>
        <small>{{ latest_text | truncate(120) }}</small>
      </span>
      {% if conversation.waiting_since %}
      <span class="status-pill warning">{{ format_age(conversation.waiting_since) }}</span>
      {% endif %}
    </a>
    {% else %}
    {{ ui.row(ui.icon_tile("check"), "No one is waiting", "New messages appear here.") }}
    {% endfor %}
  </div>
  {% endif %}
  {% endfor %}
</nav>
<section class="conversation">
  {% if selected_conversation %}
  {% include "support/conversation.html" %}
  {% else %}
  {{ ui.outcome("primary", "account-multiple-outline", "Choose a conversation", "Practices see you as online while this page is open.", 2) }}
  {% endif %}
</section>
{% endblock %}

{% block footer %}{% endblock %}
