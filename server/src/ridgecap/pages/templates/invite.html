{% extends "layout.html" %}
{% block heading %}You're invited{% endblock %}
{% block lead %}Open your invite on a phone that has the Ridgecap app, then choose a password.{% endblock %}
{% block content %}
<section class="card" id="invite" hidden>
  <h2>Your invite code</h2>
  <p class="code" id="code"></p>
  <a class="button" id="app-link">Open in Ridgecap</a>
</section>
<section class="card">
  <h2>On a computer, or no app yet?</h2>
  <ol>
    <li>Install Ridgecap on your phone.</li>
    <li>Open it and choose <strong>I have an invite code</strong>.</li>
    <li>Enter your invite code, and the address it was sent to.</li>
  </ol>
</section>
<script nonce="{{ nonce }}">
  const parameters = new URLSearchParams(location.hash.slice(1));
  const code = parameters.get('code') ?? '';
  if (/^[0-9A-Z]{8}$/.test(code)) {
    const query = new URLSearchParams({ code, email: parameters.get('email') ?? '' });
    document.getElementById('code').textContent = code;
    document.getElementById('app-link').href = `ridgecap://invite?${query}`;
    document.getElementById('invite').hidden = false;
  }
</script>
{% endblock %}
