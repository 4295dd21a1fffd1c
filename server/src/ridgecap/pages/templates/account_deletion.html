{% extends "layout.html" %}
{% set error_messages = {
  "invalid_credentials": "That e-mail and password don't match.",
  "successor_admin_required": "You're the only admin of a company that still has staff. In the app, make someone else an admin first.",
  "too_many_attempts": "Too many tries. Wait 15 minutes, then try again.",
} %}
{% block heading %}Delete your account{% endblock %}
{% block lead %}Do it here, or choose Delete account in the Ridgecap app, under More or Account. It happens straight away and can't be undone.{% endblock %}
{% block content %}
<section class="card">
  <h2>What's deleted</h2>
  <ul>
    <li>Your sign-in, on every device and with every company.</li>
    <li>The name, e-mail and phone number on your profile.</li>
  </ul>
</section>
<section class="card">
  <h2>What the builder keeps</h2>
  <ul>
    <li>Contract records: enquiries, quotes, colour choices, variations, invoices, payments and signed handovers, with the names and contact details on them.</li>
    <li>Notes, photos, messages, maintenance requests and comments you added.</li>
  </ul>
</section>
<section class="card">
  <h2>If you're a company's only admin</h2>
  <p>If it has other staff, make one of them an admin first. If it's only you, export its data first: your customers lose access, and nobody can open it afterwards.</p>
</section>
<form class="card" id="confirm" method="post" action="account-deletion#confirm">
  <h2>Confirm it's you</h2>
  {% if error_code %}<p class="error" role="alert">{{ error_messages[error_code] }}</p>{% endif %}
  <label class="field">E-mail<input name="email" type="email" autocomplete="username" value="{{ email }}" required></label>
  <label class="field">Password<input name="password" type="password" autocomplete="current-password" required></label>
  <label class="checkbox"><input type="checkbox" required>I understand this can't be undone</label>
  <button class="button destructive">Delete my account</button>
  <p>Forgotten your password? Reset it from the app's sign-in screen, or write to <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
</form>
{% endblock %}
