from collections.abc import Mapping
from datetime import datetime
from uuid import uuid4

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape
from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.common.task_queue import enqueue_task
from ridgecap.mail.models import InvoiceAttachment, OutboxEmail

DELIVER_EMAIL_TASK = "mail.deliver_email"

TEMPLATES = Environment(
    loader=PackageLoader("ridgecap.mail"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def enqueue_email(
    session: AsyncSession,
    *,
    recipient: str,
    subject: str,
    template_name: str,
    variables: Mapping[str, object],
    now: datetime,
    attachment: InvoiceAttachment | None = None,
) -> None:
    """Render `template_name`.txt and .html. The e-mail is delivered only if `session` commits."""
    # A line break would end the Subject header.
    subject = " ".join(subject.split())
    email = OutboxEmail(
        id=uuid4(),
        recipient=recipient,
        subject=subject,
        text_body=TEMPLATES.get_template(f"{template_name}.txt").render(variables),
        html_body=TEMPLATES.get_template(f"{template_name}.html").render(variables, subject=subject),
        attachment=attachment,
        created_at=now,
    )
    session.add(email)
    enqueue_task(session, DELIVER_EMAIL_TASK, email.id)
