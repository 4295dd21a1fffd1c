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
