from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import create_foreign_key
from ridgecap.common.record_type import RecordType
from ridgecap.jobs.models import JobOwnedRecord


class Message(JobOwnedRecord):
    """One entry of a job's thread. It is never edited or deleted."""

    __tablename__ = "message"
    __table_args__ = (
        UniqueConstraint("job_id", "number"),
        Index(None, "photo_paths", postgresql_using="gin"),
        Index("ix_message_email_pending", "company_id", postgresql_where=text("is_email_pending")),
    )
    record_type = RecordType.MESSAGE

    # Counts from 1 in order of arrival, so a message written offline sorts after every read marker.
    number: Mapped[int]
    author_id: Mapped[UUID] = mapped_column(create_foreign_key("member.id"))
    text: Mapped[str]
    photo_paths: Mapped[list[str]]
    # The members who are notified. Everyone who can read the job can read the message.
    recipient_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    is_email_pending: Mapped[bool] = mapped_column(default=True)
    # `occurred_at` is when it was written on the phone; `created_at` is when the server received it.
    occurred_at: Mapped[datetime]
    created_at: Mapped[datetime]


class ReadMarker(JobOwnedRecord):
    """How far one member has read one thread."""

    __tablename__ = "read_marker"
    __table_args__ = (UniqueConstraint("member_id", "job_id"),)
    record_type = RecordType.READ_MARKER

    member_id: Mapped[UUID] = mapped_column(create_foreign_key("member.id"))
    message_number: Mapped[int]
