<section class="card document">
  <header class="row">
    <div>
      <h2>{{ document.title }}</h2>
      <p class="muted">For <bdi>{{ document.buyer.name }}</bdi></p>
    </div>
    {% if logo_url %}
    <img class="seller-logo" src="{{ logo_url }}" alt="{{ document.seller.name }}">
    {% else %}
    <span class="seller-initials" aria-hidden="true">{{ seller_initials }}</span>
    {% endif %}
  </header>
  <ul class="lines">
    {% for line in document.lines %}
    <li class="row amount-row">
      <div>
        <p><bdi>{{ line.description }}</bdi></p>
        <p class="muted">
          {{ format_number(line.quantity) }} × {{ format_money(line.unit_price) }}
          {% if line.tax_pct %}· {{ format_number(line.tax_pct) }}% tax{% endif %}
        </p>
      </div>
      <span class="amount">{{ format_money(line.total) }}</span>
    </li>
    {% endfor %}
  </ul>
  <div class="row amount-row">
    <h2>Total {% if document.tax %}<span class="muted included-tax">includes {{ format_money(document.tax) }} tax</span>{% endif %}</h2>
    <span class="amount total">{{ format_money(document.total) }}</span>
  </div>
  {% if document.terms %}
  <div>
    <p class="label">Terms</p>
    <p class="muted multiline" dir="auto">{{ document.terms }}</p>
  </div>
  {% endif %}
</section>
