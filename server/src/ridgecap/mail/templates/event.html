{% extends "company_layout.html" %}
{% from "components.html" import render_details, render_next_step, render_quotation %}
{% block heading %}{{ wording.heading }}{% endblock %}
{% block content %}
<p>Hi {{ member.name }},</p>
<p>{{ wording.message }}</p>
{% if wording.quotation %}
{{ render_quotation(wording.quotation) }}
{% endif %}
{{ render_details(details) }}
{{ render_next_step(wording.next_step, member, company) }}
{% endblock %}
{% block footnote %}To stop these e-mails, turn off “E-mail updates” under {{ "Account" if member.is_customer else "More" }} in the app.{% endblock %}
