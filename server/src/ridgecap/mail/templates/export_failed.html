{% extends "layout.html" %}
{% block heading %}Your export didn't finish{% endblock %}
{% block content %}
<p>Hi {{ admin.name }},</p>
<p>Something went wrong while we were exporting {{ company.name }}. Your data hasn't been changed.</p>
<p>To try again, open the Ridgecap app and go to <strong>More</strong>, then <strong>Export your data</strong>.</p>
{% endblock %}
{% block footer %}You asked for this export in the Ridgecap app. If that wasn't you, change your password.{% endblock %}
