from datetime import datetime
from uuid import UUID

from sqlalchemy import Double, Index
from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import create_foreign_key
from ridgecap.common.record_type import RecordType
from ridgecap.jobs.models import JobOwnedRecord


class Note(JobOwnedRecord):
    __tablename__ = "note"
    __table_args__ = (
        Index(None, "company_id", "created_at"),
        Index(None, "photo_paths", postgresql_using="gin"),
    )
    record_type = RecordType.NOTE

    stage_id: Mapped[UUID | None] = mapped_column(create_foreign_key("job_stage.id"))
    author_id: Mapped[UUID] = mapped_column(create_foreign_key("member.id"))
    text: Mapped[str]
    photo_paths: Mapped[list[str]]
    lat: Mapped[float | None] = mapped_column(Double)
    lng: Mapped[float | None] = mapped_column(Double)
    shared_with_customer: Mapped[bool]
    created_at: Mapped[datetime]
