{% extends "pages/base.html" %}
{% block title %}Your invite{% endblock %}
{% block content %}
<h1>Join your team</h1>
<p class="muted">Open this page on a phone that has Crewlane installed.</p>
<section class="card">
  <p class="muted">Your invite code</p>
  <p class="display">{{ code }}</p>
</section>
<a class="button" href="{{ app_url }}">Open in Crewlane</a>
<p class="muted">Or open Crewlane, sign in and enter the code under “Have an invite code?”.</p>
{% endblock %}
