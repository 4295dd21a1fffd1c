{% extends "layout.html" %}
{% block heading %}Your export is ready{% endblock %}
{% block content %}
<p>Hi {{ admin.name }},</p>
<p>The records, photos and PDFs of {{ company.name }} are packed into one ZIP file.</p>
<p>To download it, open the Ridgecap app and go to <strong>More</strong>, then <strong>Export your data</strong>. It will be there for {{ lifetime_days }} days.</p>
{% endblock %}
{% block footer %}You asked for this export in the Ridgecap app. If that wasn't you, change your password.{% endblock %}
