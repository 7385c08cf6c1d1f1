{% extends "pages/base.html" %}
{% block title %}Your inbox{% endblock %}
{% block content %}
<h1>Your inbox</h1>
<p class="muted">Open this page on a phone that has Crewlane installed.</p>
<a class="button" href="{{ app_url }}">Open in Crewlane</a>
<p class="muted">Or open Crewlane and tap the bell at the top of any tab.</p>
{% endblock %}
