{% extends "base.html" %}
{% import "macros.html" as ui %}

{% block title %}Sign in · Effleur support{% endblock %}
{% block main_class %}column stack centered{% endblock %}

{% block content %}
{{ ui.outcome("primary", "lock-outline", "Support console", "Sign in with your agent account.") }}
{% if refused_email is not none %}
{{ ui.banner("error", "alert-circle-outline", "That email and password don’t match.", "Check them and try again.") }}
{% endif %}
<form method="post" class="stack">
  {{ ui.hidden_fields({"csrfToken": csrf_token}) }}
  {{ ui.field("email", "Email", {"email": refused_email or ""}, {}, "email", autocomplete="username", required="") }}
  {{ ui.field("password", "Password", {}, {}, "password", autocomplete="current-password", required="") }}
  <button class="button">Sign in</button>
</form>
{% endblock %}
