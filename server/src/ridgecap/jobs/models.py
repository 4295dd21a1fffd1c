from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import CompanyOwnedRecord, create_foreign_key
from ridgecap.common.record_type import RecordType


class JobStatus(StrEnum):
    PRE_CONSTRUCTION = "pre_construction"
    CONSTRUCTION = "construction"
    HANDOVER = "handover"
    MAINTENANCE = "maintenance"
    CLOSED = "closed"


class Job(CompanyOwnedRecord):
    __tablename__ = "job"
    __table_args__ = (UniqueConstraint("company_id", "number"),)
    record_type = RecordType.JOB

    number: Mapped[int]
    lead_id: Mapped[UUID] = mapped_column(create_foreign_key("lead.id"), unique=True)
    quote_id: Mapped[UUID] = mapped_column(create_foreign_key("quote.id"), unique=True)
    customer_member_id: Mapped[UUID] = mapped_column(create_foreign_key("member.id"), index=True)
    joint_owner_id: Mapped[UUID | None] = mapped_column(create_foreign_key("member.id"), index=True)
    supervisor_id: Mapped[UUID | None] = mapped_column(create_foreign_key("member.id"))
    sold_by: Mapped[UUID] = mapped_column(create_foreign_key("member.id"))
    address: Mapped[str]
    status: Mapped[JobStatus]
    contract_date: Mapped[date]
    # Without it, only pinned dates are planned.
    start_date: Mapped[date | None]
    # The planner sets these three; see `JobPlan`.
    original_finish: Mapped[date | None]
    original_day_count: Mapped[int | None]
    due_finish: Mapped[date | None]
    handover_date: Mapped[date | None]
    maintenance_ends_on: Mapped[date | None]
    # The latest submission. An unlock does not clear it.
    colours_submitted_at: Mapped[datetime | None]
    # The home was already under way when it was added.
    is_backfilled: Mapped[bool] = mapped_column(default=False, server_default=false())
    # See `jobs/email_hold.py`.
    is_email_held: Mapped[bool] = mapped_column(default=False, server_default=false())
    created_at: Mapped[datetime]

    @property
    def owner_ids(self) -> list[UUID]:
        return [member_id for member_id in (self.customer_member_id, self.joint_owner_id) if member_id]


class JobOwnedRecord(CompanyOwnedRecord):
    __abstract__ = True

    job_id: Mapped[UUID] = mapped_column(create_foreign_key("job.id"), index=True)
