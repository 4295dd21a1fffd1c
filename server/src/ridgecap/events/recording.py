from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.common.models import Record
from ridgecap.companies.models import Company
from ridgecap.events.emails import enqueue_event_emails
from ridgecap.events.models import Event, EventAudience, EventDetails, EventKind
from ridgecap.events.recipients import PARTIES_BY_KIND, Party, list_party_members
from ridgecap.jobs.models import Job
from ridgecap.transactions.context import WriteContext

STAFF_ONLY_KINDS = {EventKind.OWNER_REMOVED, EventKind.STAGE_REOPENED}


async def record_event(
    context: WriteContext,
    kind: EventKind,
    *,
    subject: Record,
    subject_name: str,
    job_id: UUID | None = None,
    details: EventDetails | None = None,
    occurred_at: datetime | None = None,
    is_staff_only: bool = False,
) -> None:
    """Append an event about `subject`, which must already have its id."""
    event = Event(
        company_id=context.company.id,
        kind=kind,
        audience=EventAudience.STAFF if is_staff_only or kind in STAFF_ONLY_KINDS else EventAudience.EVERYONE,
        actor_id=context.actor.id,
        job_id=job_id,
        subject_type=subject.record_type,
        subject_id=subject.id,
        subject_name=subject_name,
        details=details or EventDetails(),
        occurred_at=context.cap_timestamp(occurred_at),
        created_at=context.now,
    )
    await add_event(context.session, context.company, event, subject)


async def record_reminder(
    session: AsyncSession,
    company: Company,
    kind: EventKind,
    *,
    job: Job,
    details: EventDetails,
    now: datetime,
) -> None:
    """Append an event about `job` that has no actor."""
    event = Event(
        company_id=company.id,
        kind=kind,
        audience=EventAudience.EVERYONE,
        job_id=job.id,
        subject_type=job.record_type,
        subject_id=job.id,
        subject_name=job.address,
        details=details,
        occurred_at=now,
        created_at=now,
    )
    await add_event(session, company, event, job)


async def withdraw_events(context: WriteContext, subject: Record) -> None:
    """Call it when `subject` is unshared, so that sharing it again does not bring back its earlier events."""
    # A bulk statement bypasses the change log, through which a socket would announce the events again.
    await context.session.execute(
        update(Event).where(Event.subject_id == subject.id).values(audience=EventAudience.STAFF)
    )


async def add_event(session: AsyncSession, company: Company, event: Event, subject: Record) -> None:
    parties = PARTIES_BY_KIND[event.kind]
    if event.audience is EventAudience.STAFF:
        parties = parties - {Party.CUSTOMER}
    recipients = await list_party_members(
        session, subject, parties, job_id=event.job_id, actor_id=event.actor_id
    )
    event.recipient_ids = [member.id for member in recipients]
    session.add(event)
    await enqueue_event_emails(session, company, event, subject)
