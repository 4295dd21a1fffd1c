from typing import Self
from uuid import UUID

from pydantic import Field, ValidationInfo, model_validator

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
    is_recipient: bool = Field(default=False, description="Whether the event is one of the caller's updates.")
    recipient_ids: list[UUID] = Field(exclude=True)

    @model_validator(mode="after")
    def derive_is_recipient(self, info: ValidationInfo) -> Self:
        if info.context:
            self.is_recipient = info.context["actor_id"] in self.recipient_ids
        return self
