{% import "macros.html" as ui %}
{% set member = selected_conversation.member %}
<div class="console-bar">
  <a class="link-button back-to-list" href="{{ console_path }}" aria-label="All conversations">{{ ui.icon("chevron-left") }}</a>
  {{ ui.avatar(member) }}
  <div class="grow">
    <h2>{{ member.display_name }}</h2>
    <small>{{ member.business.name }} · {{ member.email }}</small>
  </div>
  <form id="closure" method="post" action="{{ console_path }}/conversations/{{ selected_conversation.id }}/close" data-live>
    {{ ui.hidden_fields({"csrfToken": csrf_token}) }}
    {% if selected_conversation.closed_at %}
    <span class="status-pill neutral">Closed</span>
    {% else %}
    <button class="link-button" aria-label="Close conversation">{{ ui.icon("check") }} Close</button>
    {% endif %}
  </form>
</div>
<div class="transcript" role="log" aria-label="Messages" tabindex="0">
  <div id="messages" class="stack" data-live>
    {% for message in messages %}
    <div class="bubble{{ ' from-agent' if message.agent_name }}">
      <p class="multiline">{{ message.text }}</p>
      <small>
        {{ message.agent_name or member.display_name }} · {{ format_age(message.created_at) }} ago
        {{ "· Also emailed" if message.is_emailed }}
      </small>
    </div>
    {% endfor %}
  </div>
</div>
<form method="post" class="reply-form">
  {{ ui.hidden_fields({"csrfToken": csrf_token, "id": reply_id}) }}
  {{ ui.field("text", "Reply", values, errors, "textarea", required="", autofocus="", maxlength=max_text_length,
    placeholder="Enter sends. Shift+Enter starts a new line.") }}
  <button class="button">Send</button>
</form>
