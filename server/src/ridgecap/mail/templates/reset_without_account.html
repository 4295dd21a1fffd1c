{% extends "layout.html" %}
{% block heading %}There's no account for this e-mail{% endblock %}
{% block content %}
<p>Someone asked to reset a Ridgecap password, but no account uses this address.</p>
<p>If you've been invited and haven't signed in before, open the app and choose <strong>I have an invite code</strong>. Otherwise, try another address you might have used.</p>
{% endblock %}
{% block footer %}If you didn't ask for this, you can ignore this e-mail.{% endblock %}
