<!doctype html>
<body onload="document.forms[0].submit()">
  <form method="post" action="{{ action }}">
    {% for name, value in fields.items() %}
    <input type="hidden" name="{{ name }}" value="{{ value }}">
    {% endfor %}
  </form>
</body>
