{% extends "company_layout.html" %}
{% block heading %}Follow your home in Ridgecap{% endblock %}
{% block content %}
<p>Hi {{ member.name }},</p>
<p>{{ company.name }} now keeps the progress, photos and invoices for {{ address }} in Ridgecap.</p>
<p><strong>Open the Ridgecap app and sign in as usual to see them.</strong></p>
{% endblock %}
