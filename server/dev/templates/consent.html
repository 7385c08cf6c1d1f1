<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Local {{ provider | title }} sign-in</title>
<form method="post" style="display:grid;gap:12px;max-width:320px;margin:48px auto;font:17px system-ui">
  <h1>Local {{ provider | title }} sign-in</h1>
  {% for name, value in fields.items() %}
  <input type="hidden" name="{{ name }}" value="{{ value }}">
  {% endfor %}
  <label>Name <input name="name" value="Robin Vale"></label>
  <label>Email <input name="email" value="robin.{{ provider }}@halden.example"></label>
  <button>Continue</button>
  <button name="is_cancelled" value="true">Cancel</button>
</form>
