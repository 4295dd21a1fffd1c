{% extends "layout.html" %}
{% from "components.html" import render_details, render_quotation %}
{% block heading %}{{ wording.heading }}{% endblock %}
{% block content %}
<p>Hi {{ member.name }},</p>
<p>{{ wording.message }}</p>
{% if wording.quotation %}
{{ render_quotation(wording.quotation) }}
{% endif %}
{{ render_details(details) }}
<p><strong>Open the Ridgecap app to {{ wording.next_step }}.</strong></p>
{% if member.auth_uid is none %}
<p>To sign in for the first time, use the invite code that we e-mailed you. If it has expired, ask {{ company.name }} for a new one.</p>
{% endif %}
{% endblock %}
{% block footer %}Sent on behalf of {{ company.name }}. To stop these e-mails, turn off “E-mail updates” under {{ "Account" if member.is_customer else "More" }} in the app.{% endblock %}
