{# Tables and inline styles, because several mail clients ignore style sheets and CSS layout. #}
<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; background: #F1F5F9;">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #F1F5F9;">
      <tr>
        <td align="center" style="padding: 32px 16px;">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; table-layout: fixed; overflow-wrap: break-word; font-family: Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; color: #0F172A;">
            <tr>
              <td style="padding: 0 4px 16px; font-size: 20px; font-weight: 700; letter-spacing: -0.4px; color: #2563EB;">{% block sender %}Ridgecap{% endblock %}</td>
            </tr>
            <tr>
              <td style="padding: 28px 24px 12px; background: #FFFFFF; border: 1px solid #E2E8F0; border-radius: 16px; font-size: 16px; line-height: 24px;">
                <h1 style="margin: 0; font-size: 22px; line-height: 28px; letter-spacing: -0.4px;">{% block heading required %}{% endblock %}</h1>
                {% block content required %}{% endblock %}
              </td>
            </tr>
            <tr>
              <td style="padding: 16px 4px 0; font-size: 13px; line-height: 20px; color: #5B6B82;">{% block footer required %}{% endblock %}</td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
