from datetime import datetime, timedelta
from uuid import UUID

import structlog
from fastapi_mail.errors import ConnectionErrors
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.common.task_queue import enqueue_task
from ridgecap.exports.documents import RenderedDocument, load_invoice, render_document
from ridgecap.exports.member_context import load_member_context
from ridgecap.mail.models import InvoiceAttachment, OutboxEmail
from ridgecap.mail.outbox import DELIVER_EMAIL_TASK
from ridgecap.mail.smtp import send_email
from ridgecap.resources import Resources
from ridgecap.transactions.transaction import open_transaction

logger = structlog.get_logger()

MAX_RETRY_DELAY_MINUTES = 60
# About three days of attempts.
MAX_FAILURE_COUNT = 80


def select_due_emails(now: datetime) -> Select[OutboxEmail]:
    return select(OutboxEmail).where(OutboxEmail.retry_at.is_(None) | (OutboxEmail.retry_at <= now))


async def deliver_email(resources: Resources, email_id: UUID) -> None:
    async with open_transaction(resources) as session:
        # The row stays locked while it is sent, so a duplicate task skips it.
        query = select_due_emails(resources.clock()).where(OutboxEmail.id == email_id)
        email = await session.scalar(query.with_for_update(skip_locked=True))
        if email is None:
            return
        try:
            pdf = await render_attachment(resources, session, email.attachment) if email.attachment else None
            await send_email(resources.settings, email, pdf)
        except Exception as error:
            # Once connected, an SMTP server's refusal can quote the recipient or a link with its code.
            reason = str(error) if isinstance(error, ConnectionErrors) else type(error).__name__
            logger.warning("email_delivery_failed", email_id=str(email_id), reason=reason)
            await record_failure(session, email, resources.clock())
        else:
            await session.delete(email)


async def render_attachment(
    resources: Resources, session: AsyncSession, attachment: InvoiceAttachment
) -> RenderedDocument:
    context = await load_member_context(resources, session, attachment.reader_id)
    return await render_document(await load_invoice(context, resources.object_store, attachment.claim_id))


async def record_failure(session: AsyncSession, email: OutboxEmail, now: datetime) -> None:
    email.retry_at = now + timedelta(minutes=min(2**email.failure_count, MAX_RETRY_DELAY_MINUTES))
    email.failure_count += 1
    if email.failure_count >= MAX_FAILURE_COUNT:
        logger.error("email_discarded", email_id=str(email.id), failure_count=email.failure_count)
        await session.delete(email)


async def retry_due_emails(resources: Resources) -> None:
    """Publish a task for each e-mail whose delivery failed or whose first task was lost."""
    async with open_transaction(resources) as session:
        query = select_due_emails(resources.clock()).with_only_columns(OutboxEmail.id)
        for email_id in await session.scalars(query.order_by(OutboxEmail.created_at)):
            enqueue_task(session, DELIVER_EMAIL_TASK, email_id)
