{# A labelled input of a `PageForm`, with its submitted value and error. #}
{% macro render_input(form, name, label, default="") %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <input id="{{ name }}" name="{{ name }}" value="{{ form.values.get(name, default) }}" dir="auto" required
    aria-describedby="{{ name }}-error"{% if name in form.errors %} aria-invalid="true" autofocus{% endif %}{{ kwargs | xmlattr }}>
  <p class="error" id="{{ name }}-error">{{ form.errors.get(name, "") }}</p>
</div>
{% endmacro %}
