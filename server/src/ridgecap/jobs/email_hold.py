"""While `Job.is_email_held` is set, nothing about the job is e-mailed to its customers."""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func
from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.jobs.models import Job
from ridgecap.mail.models import InvoiceAttachment
from ridgecap.mail.outbox import enqueue_email
from ridgecap.members.models import Member
from ridgecap.quotes.models import Quote
from ridgecap.quotes.visibility import select_visible_quotes


async def enqueue_job_email(
    session: AsyncSession,
    member: Member,
    *,
    job_id: UUID | None,
    subject: str,
    template_name: str,
    variables: Mapping[str, object],
    now: datetime,
    attachment: InvoiceAttachment | None = None,
) -> None:
    """Send every e-mail about a job through it. `job_id` is None for a quote that has no job yet."""
    if job_id and member.is_customer and (await session.get_one(Job, job_id)).is_email_held:
        return
    enqueue_email(
        session,
        recipient=member.email,
        subject=subject,
        template_name=template_name,
        variables=variables,
        now=now,
        attachment=attachment,
    )


async def is_invite_held(session: AsyncSession, member: Member) -> bool:
    """An invite is about no one job, so it is held if every quote of `member` belongs to a held job."""
    is_held = exists().where(Job.quote_id == Quote.id, Job.is_email_held)
    query = select_visible_quotes(member).with_only_columns(
        func.bool_and(is_held), maintain_column_froms=True
    )
    return bool(await session.scalar(query))
