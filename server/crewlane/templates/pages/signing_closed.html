{% extends "pages/base.html" %}
{% from "pages/outcome.html" import render_outcome %}
{% block title %}{{ signing_request.title }}{% endblock %}
{% block content %}
{% set subject = signing_request.subject_type %}
{% set title %}<bdi>{{ signing_request.title }}</bdi>{% endset %}
{% set sender %}<bdi>{{ signing_request.sender_name }}</bdi>{% endset %}
{% if signature %}
{% call render_outcome(subject | capitalize ~ " signed", "success") %}
<p><bdi>{{ signature.signer_name }}</bdi> signed {{ title }} on {{ format_instant(signature.signed_at) }}. {{ sender }} has been told.</p>
<a class="button" href="{{ page_path }}/pdf">Download signed PDF</a>
{% endcall %}
{% if subject == "quotation" %}{% include "pages/billing_document.html" %}{% endif %}
{% elif status == "declined" %}
{% call render_outcome(subject | capitalize ~ " declined") %}
<p>{{ sender }} has been told that {{ title }} was declined. If you change your mind, ask them for a new link.</p>
{% endcall %}
{% elif status == "expired" %}
{% call render_outcome("This link has expired") %}
<p>{{ title }} could be signed until {{ valid_until }}. Ask {{ sender }} for a new link.</p>
{% endcall %}
{% elif status == "replaced" %}
{% call render_outcome("This link was replaced") %}
<p>{{ title }} was updated after this link was sent. Ask {{ sender }} for the latest link.</p>
{% endcall %}
{% else %}
{% call render_outcome("This request was withdrawn") %}
<p>{{ sender }} no longer needs a signature on {{ title }}.</p>
{% endcall %}
{% endif %}
{% endblock %}
