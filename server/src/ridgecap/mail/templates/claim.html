{% extends "company_layout.html" %}
{% from "components.html" import render_details, render_next_step, render_quotation %}
{% block heading %}{{ subject }}{% endblock %}
{% block content %}
<p>Hi {{ member.name }},</p>
{% if void_reason %}
<p>{{ company.name }} has voided the attached {{ title }}, for this reason:</p>
{{ render_quotation(void_reason) }}
<p>It no longer applies. Anything you have already paid still counts towards your home.</p>
{% else %}
<p>Your {{ title }} from {{ company.name }} is attached.</p>
{% endif %}
{{ render_details(details) }}
{{ render_next_step("see what is paid and what is due", member, company) }}
{% endblock %}
{% block footnote %}If you are ever told that their bank details have changed, phone them on a number you know before you pay.{% endblock %}
