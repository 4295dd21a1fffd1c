{% extends "layout.html" %}
{% from "components.html" import render_code %}
{% block heading %}Reset your password{% endblock %}
{% block content %}
<p>Enter this code in the Ridgecap app, then choose a new password.</p>
{{ render_code(code, "Works once, for the next %d minutes" | format(lifetime_minutes)) }}
<p>Keep it to yourself. Neither your builder nor Ridgecap will ever ask you for it.</p>
{% endblock %}
{% block footer %}If you didn't ask for this code, you can ignore this e-mail. Your password hasn't changed.{% endblock %}
