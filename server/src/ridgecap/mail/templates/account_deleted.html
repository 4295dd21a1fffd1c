{% extends "layout.html" %}
{% block heading %}Your account was deleted{% endblock %}
{% block content %}
<p>Your sign-in and profile are gone, and every device has been signed out.</p>
<p>Each builder keeps its own contract records, such as enquiries, quotes, signed handovers and maintenance history. Ask the builder about those.</p>
{% endblock %}
{% block footer %}To use Ridgecap again, ask your builder for a new invite.{% endblock %}
