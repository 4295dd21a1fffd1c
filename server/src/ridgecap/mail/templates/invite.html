{% extends "company_layout.html" %}
{% from "components.html" import render_code %}
{% block heading %}{{ company.name }} has invited you{% endblock %}
{% block content %}
<p>Hi {{ invite.name or "there" }},</p>
<p>{{ introduction }}</p>
<a href="{{ link }}" style="display: block; margin: 24px 0; padding: 14px 16px; background: #2563EB; border-radius: 12px; color: #FFFFFF; font-weight: 600; text-align: center; text-decoration: none;">Accept your invite</a>
<p>Not on your phone? Use this code instead.</p>
{{ render_code(code, "Works once, for the next %d days" | format(lifetime_days)) }}
<ol style="padding-left: 22px;">
  <li style="padding-bottom: 6px;">Open the Ridgecap app and choose <strong>I have an invite code</strong>.</li>
  <li style="padding-bottom: 6px;">Enter the code and <strong>{{ invite.email }}</strong>.</li>
  <li>Choose a password. If you already use Ridgecap, enter your current one.</li>
</ol>
{% endblock %}
{% block footnote %}If you weren't expecting this invite, you can ignore it.{% endblock %}
