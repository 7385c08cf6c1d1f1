{% extends "pages/base.html" %}
{% block title %}Decline {{ signing_request.title }}{% endblock %}
{% block content %}
<header>
  <h1>Decline this {{ signing_request.subject_type }}?</h1>
  <p class="muted"><bdi>{{ signing_request.title }}</bdi> from <bdi>{{ signing_request.sender_name }}</bdi></p>
</header>
<form class="stack" method="post" action="{{ page_path }}/decline">
  <div class="field">
    <label for="reason">Reason (optional)</label>
    <textarea id="reason" name="reason" rows="5" maxlength="1000" dir="auto" placeholder="What would need to change?" aria-describedby="reason-error">{{ form.values.get("reason", "") }}</textarea>
    <p class="error" id="reason-error">{{ form.errors.get("reason", "") }}</p>
  </div>
  <div class="row">
    <a class="button secondary" href="{{ page_path }}">Back</a>
    <button class="button fill">Decline {{ signing_request.subject_type }}</button>
  </div>
  <p class="muted centered">The sender is told, and this link can no longer be signed.</p>
</form>
{% endblock %}
