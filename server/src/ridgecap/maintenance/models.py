from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import CompanyOwnedRecord, create_foreign_key
from ridgecap.common.record_type import RecordType
from ridgecap.jobs.models import JobOwnedRecord

MAX_REQUEST_PHOTO_COUNT = 6


class RequestPriority(StrEnum):
    LOW = "low"
    NORMAL = "normal"
    URGENT = "urgent"


class RequestStatus(StrEnum):
    OPEN = "open"
    SCHEDULED = "scheduled"
    IN_PROGRESS = "in_progress"
    RESOLVED = "resolved"
    REJECTED = "rejected"


class MaintenanceRequest(JobOwnedRecord):
    __tablename__ = "maintenance_request"
    __table_args__ = (
        Index(None, "company_id", "created_at"),
        Index(None, "photo_paths", postgresql_using="gin"),
        CheckConstraint(f"cardinality(photo_paths) <= {MAX_REQUEST_PHOTO_COUNT}", name="photo_count"),
    )
    record_type = RecordType.MAINTENANCE_REQUEST

    raised_by: Mapped[UUID] = mapped_column(create_foreign_key("member.id"))
    title: Mapped[str]
    description: Mapped[str]
    area: Mapped[str]
    photo_paths: Mapped[list[str]]
    priority: Mapped[RequestPriority]
    assignee_id: Mapped[UUID | None] = mapped_column(create_foreign_key("member.id"))
    status: Mapped[RequestStatus]
    scheduled_date: Mapped[date | None]
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]


class Comment(CompanyOwnedRecord):
    __tablename__ = "comment"
    __table_args__ = (Index(None, "company_id", "created_at"),)
    record_type = RecordType.COMMENT

    request_id: Mapped[UUID] = mapped_column(create_foreign_key("maintenance_request.id"), index=True)
    author_id: Mapped[UUID] = mapped_column(create_foreign_key("member.id"))
    text: Mapped[str]
    created_at: Mapped[datetime]
