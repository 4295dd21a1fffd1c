{# An e-mail on behalf of `company`. A customer knows their builder's name better than the app's. #}
{% extends "layout.html" %}
{% block sender %}{{ company.name }}{% endblock %}
{% block footer %}Sent by Ridgecap on behalf of {{ company.name }}. {% block footnote %}{% endblock %}{% endblock %}
