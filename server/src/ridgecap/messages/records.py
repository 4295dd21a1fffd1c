from typing import Self
from uuid import UUID

from pydantic import Field, ValidationInfo, model_validator

from ridgecap.common.fields import Timestamp
from ridgecap.common.schemas import RecordModel


class MessageRecord(RecordModel):
    """Customers receive every field."""

    job_id: UUID
    number: int = Field(description="The position in the thread, from 1, in order of arrival.")
    author_id: UUID
    text: str
    photo_paths: list[str]
    occurred_at: Timestamp
    created_at: Timestamp
    is_recipient: bool = Field(default=False, description="Whether the caller is notified of the message.")
    recipient_ids: list[UUID] = Field(exclude=True)

    @model_validator(mode="after")
    def derive_is_recipient(self, info: ValidationInfo) -> Self:
        if info.context:
            self.is_recipient = info.context["actor_id"] in self.recipient_ids
        return self


class ReadMarkerRecord(RecordModel):
    """A member receives only their own."""

    job_id: UUID
    message_number: int = Field(description="Other members' messages with a higher `number` are unread.")
