<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light">
    <meta name="format-detection" content="telephone=no">
    <title>{% block title %}{% endblock %}</title>
    <link rel="icon" href="/static/logo.svg">
    <link rel="stylesheet" href="/static/pages.css">
    {% block scripts %}{% endblock %}
  </head>
  <body>
    <main>
      {% block content %}{% endblock %}
    </main>
    <footer><img src="/static/logo.svg" alt="" width="14" height="14"> Crewlane</footer>
  </body>
</html>
