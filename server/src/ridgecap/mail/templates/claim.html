{% extends "layout.html" %}
{% from "components.html" import render_details, render_quotation %}
{% block heading %}{{ subject }}{% endblock %}
{% block content %}
<p>Hi {{ member.name }},</p>
{% if void_reason %}
<p>{{ company.name }} has voided the attached {{ title }}, so it no longer applies. Anything you have already paid still counts towards your home. The reason:</p>
{{ render_quotation(void_reason) }}
{% else %}
<p>Your {{ title }} from {{ company.name }} is attached.</p>
{% endif %}
{{ render_details(details) }}
<p><strong>Open the Ridgecap app to see what is paid and what is due.</strong></p>
{% endblock %}
{% block footer %}Sent on behalf of {{ company.name }}. If you are ever told that their bank details have changed, phone them on a number you know before you pay.{% endblock %}
