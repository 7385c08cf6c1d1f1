{% extends "pages/base.html" %}
{% from "pages/fields.html" import render_input %}
{% from "pages/outcome.html" import render_outcome %}
{% block title %}{{ document.title }} from {{ document.seller.name }}{% endblock %}
{% block content %}
{% set seller %}<bdi>{{ document.seller.name }}</bdi>{% endset %}
{% if invoice.status == "void" %}
{% call render_outcome("This invoice was cancelled") %}
<p>{{ seller }} voided {{ document.number }}. There’s nothing to pay.</p>
{% endcall %}
{% elif invoice.status == "paid" %}
{% call render_outcome("Paid in full", "success") %}
<p>{{ seller }} has received {{ format_money(invoice.paid_amount) }}. Thank you.</p>
<a class="button" href="{{ page_path }}/pdf">Download PDF</a>
{% endcall %}
{% include "pages/billing_document.html" %}
{% else %}
<header>
  <div class="row">
    <h1 class="muted">Balance due to {{ seller }}</h1>
    {% if is_past_due_date %}<span class="badge danger">Overdue</span>{% endif %}
  </div>
  {% set balance = format_money(invoice.balance) %}
  <p class="display{{ ' long' if balance | length > 15 }}">{{ balance }}</p>
  <p class="muted">Due {{ due_date }}{% if invoice.paid_amount %} · {{ format_money(invoice.paid_amount) }} already paid{% endif %}</p>
</header>
{% for report in pending_reports %}
<p class="banner warning" role="status">You reported {{ format_money(report.amount) }} with the reference <bdi>{{ report.reference }}</bdi>. The balance updates when {{ seller }} confirms it.</p>
{% endfor %}
{% include "pages/billing_document.html" %}
<div class="row">
  <a class="button secondary fill" href="{{ page_path }}/pdf">Download PDF</a>
  {% if checkout_url %}<a class="button fill" href="{{ checkout_url }}" rel="noreferrer">Pay online</a>{% endif %}
</div>
{% if payment_instructions %}
<section class="card field">
  <h2>How to pay</h2>
  <p class="multiline" dir="auto">{{ payment_instructions }}</p>
  <p class="muted">Quote {{ document.number }} with your payment.</p>
</section>
{% endif %}
<form class="card stack" method="post" action="{{ page_path }}">
  <div>
    <h2>{{ "Made another payment?" if pending_reports else "Already paid?" }}</h2>
    <p class="muted">Tell {{ seller }} so that they can match your payment.</p>
  </div>
  {{ render_input(form, "amount", "Amount (" ~ document.currency ~ ")", "" if pending_reports else invoice.balance, type="number", inputmode="decimal", min="0.01", step="0.01") }}
  {{ render_input(form, "reference", "Payment reference", maxlength=100, autocomplete="off") }}
  <button class="button{{ ' secondary' if checkout_url }}">Report payment</button>
</form>
{% endif %}
{% endblock %}
