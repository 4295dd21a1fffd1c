{% extends "layout.html" %}
{% block heading %}Your account is deleted{% endblock %}
{% block lead %}Your sign-in and profile are gone, and every device has been signed out.{% endblock %}
{% block content %}
<section class="card">
  <h2>What happens next</h2>
  <p>We're sending you an e-mail to confirm it. A phone that was signed in deletes its copy of your records when the app next connects.</p>
  <p>Each builder keeps its own contract records. Ask the builder about those.</p>
</section>
{% endblock %}
