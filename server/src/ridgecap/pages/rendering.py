import secrets

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from ridgecap.settings import Settings

TEMPLATES = Environment(loader=PackageLoader("ridgecap.pages"), autoescape=True, undefined=StrictUndefined)


def render_page(
    template_name: str, settings: Settings, *, status_code: int = 200, **variables: object
) -> HTMLResponse:
    nonce = secrets.token_urlsafe()
    html = TEMPLATES.get_template(f"{template_name}.html").render(
        variables, nonce=nonce, contact_email=settings.contact_email or settings.smtp_from
    )
    security_policy = (
        f"default-src 'none'; style-src 'nonce-{nonce}'; script-src 'nonce-{nonce}'; img-src data:; "
        "form-action 'self'; frame-ancestors 'none'; base-uri 'none'"
    )
    headers = {"Content-Security-Policy": security_policy, "Cache-Control": "no-store"}
    return HTMLResponse(html, status_code, headers)
