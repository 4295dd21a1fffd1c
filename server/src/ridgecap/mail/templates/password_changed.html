{% extends "layout.html" %}
{% block heading %}Your password was changed{% endblock %}
{% block content %}
<p>Your Ridgecap account has a new password, and your other devices have been signed out.</p>
<p>If that wasn't you, open the app and choose <strong>Forgot password?</strong> straight away.</p>
{% endblock %}
{% block footer %}We send this whenever your password changes.{% endblock %}
