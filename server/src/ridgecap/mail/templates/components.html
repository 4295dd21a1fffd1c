{% macro render_code(code, caption) %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin: 24px 0;">
  <tr>
    <td align="center" style="padding: 20px 12px; background: #EFF6FF; border-radius: 12px;">
      <div style="font-family: ui-monospace, Menlo, Consolas, monospace; font-size: 28px; line-height: 36px; font-weight: 700; letter-spacing: 5px; color: #1E3A8A;">{{ code }}</div>
      <div style="padding-top: 4px; font-size: 13px; line-height: 20px; color: #5B6B82;">{{ caption }}</div>
    </td>
  </tr>
</table>
{% endmacro %}

{% macro render_quotation(text) %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="table-layout: fixed;">
  <tr>
    <td style="padding: 4px 0 4px 14px; border-left: 3px solid #2563EB;">{{ text.splitlines() | join("<br>" | safe) }}</td>
  </tr>
</table>
{% endmacro %}

{% macro render_details(details) %}
{% if details.values() | select | list %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin: 20px 0; padding: 12px 16px; table-layout: fixed; background: #F1F5F9; border-radius: 12px; font-size: 15px; line-height: 22px;">
  {% for label, value in details.items() if value %}
  <tr>
    <td width="38%" valign="top" style="padding: 4px 8px 4px 0; color: #5B6B82;">{{ label }}</td>
    <td align="right" valign="top" style="padding: 4px 0; font-weight: 600;">{{ value }}</td>
  </tr>
  {% endfor %}
</table>
{% endif %}
{% endmacro %}

{% macro render_next_step(next_step, member, company) %}
<p><strong>Open the Ridgecap app to {{ next_step }}.</strong></p>
{% if member.auth_uid is none %}
<p>To sign in for the first time, use the invite code that we e-mailed you. If it has expired, ask {{ company.name }} for a new one.</p>
{% endif %}
{% endmacro %}
