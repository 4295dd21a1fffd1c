from uuid import UUID

from ridgecap.common.fields import Timestamp
from ridgecap.common.record_type import RecordType
from ridgecap.common.schemas import RecordModel
from ridgecap.events.models import EventDetails, EventKind


class EventRecord(RecordModel):
    """Customers receive every field."""

    kind: EventKind
    actor_id: UUID | None
    job_id: UUID | None
    subject_type: RecordType
    subject_id: UUID
    subject_name: str
    details: EventDetails
    occurred_at: Timestamp
    created_at: Timestamp
