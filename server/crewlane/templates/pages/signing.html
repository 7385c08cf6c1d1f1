{% extends "pages/base.html" %}
{% from "pages/fields.html" import render_input %}
{% block title %}Sign {{ signing_request.title }}{% endblock %}
{% block scripts %}<script type="module" src="/static/signature-pad.js"></script>{% endblock %}
{% block content %}
<header class="row">
  <div>
    <h1>Review and sign</h1>
    <p class="muted">From <bdi>{{ signing_request.sender_name }}</bdi> · Valid until {{ valid_until }}</p>
  </div>
  <a class="button text" href="{{ page_path }}/pdf" aria-label="PDF download">PDF</a>
</header>
{% if "form" in form.errors %}
<p class="banner danger" role="alert">{{ form.errors["form"] }}</p>
{% endif %}
{% if signing_request.subject_type == "quotation" %}
{% include "pages/billing_document.html" %}
{% else %}
<section class="stack">
  <div class="row">
    <h2><bdi>{{ signing_request.title }}</bdi></h2>
    <span class="muted amount">{{ signing_request.page_count }} page{{ "s" if signing_request.page_count > 1 }}</span>
  </div>
  {% for page_number in range(1, signing_request.page_count + 1) %}
  <a href="{{ page_path }}/pages/{{ page_number }}" target="_blank" aria-label="Enlarge page {{ page_number }}">
    <img class="document-page" src="{{ page_path }}/pages/{{ page_number }}" alt="Page {{ page_number }}" width="210" height="297" loading="lazy">
  </a>
  {% endfor %}
</section>
{% endif %}
{# Without the script, the form signs with the typed name. #}
<form class="stack" id="signature-form" method="post" action="{{ page_path }}">
  <input type="hidden" name="docHash" value="{{ signing_request.doc_hash }}">
  <input type="hidden" name="method" value="typed" data-initial="{{ form.values.get('method', 'drawn') }}">
  <input type="hidden" name="path" value="{{ form.values.get('path', '') }}">
  {{ render_input(form, "signerName", "Full name", autocomplete="name", maxlength=200) }}
  <div class="signature-field" id="signature-field" hidden>
    <div class="row">
      <span class="label fill" id="pad-label"></span>
      <button class="button text" id="method-button" type="button"></button>
      <button class="button text" id="clear-button" type="button">Clear</button>
    </div>
    <div class="signature-pad">
      <svg id="pad" viewBox="{{ pad_view_box }}" role="img" aria-label="Signature pad"><path/></svg>
      <span class="typed-signature" id="typed-signature" dir="auto"></span>
    </div>
    <p class="error" id="pad-error" role="alert">{{ form.errors.get("path", "") }}</p>
  </div>
  <div class="row">
    <a class="button secondary" href="{{ page_path }}/decline">Decline</a>
    <button class="button fill">Sign {{ signing_request.subject_type }}</button>
  </div>
  <p class="muted centered">Signing records your name, signature, network address and the time.</p>
</form>
{% endblock %}
