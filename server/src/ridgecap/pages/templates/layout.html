<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ self.heading() }} · Ridgecap</title>
    <link rel="icon" href="data:,">
    <style nonce="{{ nonce }}">{% include "styles.css" %}</style>
  </head>
  <body>
    <header>
      <svg width="40" height="40" viewBox="0 0 72 72" aria-hidden="true">
        <rect width="72" height="72" rx="20" fill="#2563EB"/>
        <path d="M19.3 37.9 36 23.4l16.7 14.5M26.6 47.4l9.4-8.2 9.4 8.2" fill="none" stroke="#FFFFFF" stroke-width="5.4" stroke-linecap="round" stroke-linejoin="round"/>
      </svg>
      Ridgecap
    </header>
    <main>
      <h1>{% block heading required %}{% endblock %}</h1>
      <p class="lead">{% block lead required %}{% endblock %}</p>
      {% block content required %}{% endblock %}
    </main>
    <footer>
      <a href="privacy">Privacy</a>
      <a href="account-deletion">Delete your account</a>
      <a href="mailto:{{ contact_email }}">Contact us</a>
    </footer>
  </body>
</html>
