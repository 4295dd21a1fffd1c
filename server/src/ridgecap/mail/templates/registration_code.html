{% extends "layout.html" %}
{% from "components.html" import render_code %}
{% block heading %}Confirm your e-mail{% endblock %}
{% block content %}
<p>Enter this code in the Ridgecap app to start setting up your company.</p>
{{ render_code(code, "Works once, for the next %d minutes" | format(lifetime_minutes)) }}
<p>Already have a Ridgecap account with this e-mail? Enter the code with your current password.</p>
{% endblock %}
{% block footer %}If you didn't ask for this code, you can ignore this e-mail.{% endblock %}
