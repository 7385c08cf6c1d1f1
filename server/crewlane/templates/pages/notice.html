{% extends "pages/base.html" %}
{% from "pages/outcome.html" import render_outcome %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
{% call render_outcome(heading) %}
<p>{{ message }}</p>
{% endcall %}
{% endblock %}
