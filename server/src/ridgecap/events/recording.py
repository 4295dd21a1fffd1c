from datetime import datetime
from uuid import UUID

from ridgecap.common.models import Record
from ridgecap.events.models import Event, EventAudience, EventDetails, EventKind
from ridgecap.events.recipients import list_recipients
from ridgecap.transactions.context import WriteContext

STAFF_ONLY_KINDS = {EventKind.STAGE_REOPENED}


async def record_event(
    context: WriteContext,
    kind: EventKind,
    *,
    subject: Record,
    subject_name: str,
    job_id: UUID | None = None,
    details: EventDetails | None = None,
    occurred_at: datetime | None = None,
) -> None:
    """Append an event about `subject`, which must already have its id."""
    event = Event(
        company_id=context.company.id,
        kind=kind,
        audience=EventAudience.STAFF if kind in STAFF_ONLY_KINDS else EventAudience.EVERYONE,
        actor_id=context.actor.id,
        job_id=job_id,
        subject_type=subject.record_type,
        subject_id=subject.id,
        subject_name=subject_name,
        details=details or EventDetails(),
        occurred_at=context.cap_timestamp(occurred_at),
        created_at=context.now,
    )
    event.recipient_ids = [member.id for member in await list_recipients(context.session, event, subject)]
    context.session.add(event)
