{# A centred result. `tone` is "success" or "neutral". The caller's body follows the heading. #}
{% macro render_outcome(heading, tone="neutral") %}
<section class="card outcome">
  <svg class="outcome-icon {{ tone }}" viewBox="0 0 24 24" aria-hidden="true">
    <path d="{{ 'M5 12.5l4.5 4.5L19 7.5' if tone == 'success' else 'M12 5v9m0 4.5v.5' }}"/>
  </svg>
  <h1>{{ heading }}</h1>
  {{ caller() }}
</section>
{% endmacro %}
