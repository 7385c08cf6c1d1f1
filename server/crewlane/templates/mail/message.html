<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ content.subject }}</title>
  </head>
  {# Mail clients need tables and inline styles. #}
  <body style="margin:0;padding:24px 12px;background:#F1F5F6;font-family:-apple-system,'Segoe UI',Inter,Roboto,Arial,sans-serif;color:#05222F">
    <table role="presentation" align="center" width="100%" cellspacing="0" cellpadding="0" style="max-width:520px;table-layout:fixed">
      <tr>
        <td style="padding:18px 24px;background:#05222F;border-bottom:4px solid #33BABA;border-radius:12px 12px 0 0;color:#F4F8F9;font-size:20px;font-weight:700;letter-spacing:-0.4px">Crewlane</td>
      </tr>
      <tr>
        <td style="padding:24px;background:#FFFFFF;border-radius:0 0 12px 12px;overflow-wrap:break-word">
          <h1 style="margin:0 0 12px;font-size:22px;line-height:28px;letter-spacing:-0.4px">{{ content.heading }}</h1>
          {% for paragraph in content.paragraphs %}
          <p style="margin:0 0 12px;font-size:15px;line-height:22px;color:#35535F;white-space:pre-line">{{ paragraph }}</p>
          {% endfor %}
          {% for item in content.items %}
          <div style="margin:8px 0 0;padding:12px 14px;background:#F1F5F6;border-radius:8px">
            <p style="margin:0 0 2px;font-size:12px;line-height:16px;font-weight:600;color:#0D5A73">{{ item.label }}</p>
            <p style="margin:0;font-size:15px;line-height:21px;font-weight:600">{{ item.title }}</p>
            {% if item.text %}
            <p style="margin:2px 0 0;font-size:14px;line-height:20px;color:#35535F">{{ item.text }}</p>
            {% endif %}
          </div>
          {% endfor %}
          {% if content.code %}
          <p style="margin:20px 0;padding:16px;background:#F1F5F6;border-radius:8px;text-align:center;font:700 24px/32px Menlo,Consolas,monospace;letter-spacing:3px">{{ content.code }}</p>
          {% endif %}
          {% if content.action %}
          <a href="{{ content.action.url }}" style="display:block;margin:20px 0 0;padding:14px 16px;background:#0D5A73;border-radius:8px;color:#FFFFFF;font-size:15px;font-weight:600;text-align:center;text-decoration:none">{{ content.action.label }}</a>
          {% endif %}
        </td>
      </tr>
      {% if content.footnote %}
      <tr>
        <td style="padding:16px 24px;font-size:12px;line-height:18px;color:#4C6772;text-align:center">{{ content.footnote }}</td>
      </tr>
      {% endif %}
    </table>
  </body>
</html>
