from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import PydanticJson, create_foreign_key
from ridgecap.common.record_type import RecordType
from ridgecap.common.schemas import ResponseModel
from ridgecap.jobs.models import JobOwnedRecord


class SelectionStatus(StrEnum):
    """`submitted` exists only on a phone, while the submission is queued."""

    OPEN = "open"
    SUBMITTED = "submitted"
    LOCKED = "locked"


class OptionSnapshot(ResponseModel):
    """The chosen option at the time of locking. Later catalogue edits do not change it."""

    name: str
    hex: str | None
    image_path: str | None
    upgrade_price: Decimal


class Selection(JobOwnedRecord):
    __tablename__ = "selection"
    __table_args__ = (Index(None, "company_id", "job_id"), UniqueConstraint("category_id", "job_id"))
    record_type = RecordType.SELECTION

    category_id: Mapped[UUID] = mapped_column(create_foreign_key("colour_category.id"))
    option_id: Mapped[UUID | None] = mapped_column(create_foreign_key("colour_option.id"), index=True)
    chosen_by: Mapped[UUID | None] = mapped_column(create_foreign_key("member.id"))
    status: Mapped[SelectionStatus]
    locked_option: Mapped[OptionSnapshot | None] = mapped_column(PydanticJson(OptionSnapshot))
    locked_at: Mapped[datetime | None]
    submitted_by: Mapped[UUID | None] = mapped_column(create_foreign_key("member.id"))
    unlock_reason: Mapped[str | None]
