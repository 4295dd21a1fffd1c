from datetime import date
from typing import Self
from uuid import UUID

from pydantic import Field, ValidationInfo, model_validator

from ridgecap.common.fields import Timestamp
from ridgecap.common.schemas import RecordModel
from ridgecap.jobs.models import JobStatus
from ridgecap.jobs.status import has_maintenance_ended


class PortalJob(RecordModel):
    number: int
    quote_id: UUID
    customer_member_id: UUID
    joint_owner_id: UUID | None
    supervisor_id: UUID | None
    address: str
    status: JobStatus
    contract_date: date
    handover_date: date | None
    maintenance_ends_on: date | None
    is_backfilled: bool = Field(description="The home was already under way when it was added.")

    @model_validator(mode="after")
    def derive_closed_status(self, info: ValidationInfo) -> Self:
        """A job is closed from the day after maintenance ends, even if that status is not stored yet."""
        if info.context and has_maintenance_ended(self.maintenance_ends_on, info.context["today"]):
            self.status = JobStatus.CLOSED
        return self


class JobRecord(PortalJob):
    lead_id: UUID
    sold_by: UUID
    start_date: date | None
    original_finish: date | None
    original_day_count: int | None = Field(description="The working days in the original plan.")
    due_finish: date | None
    is_email_held: bool = Field(description="Its customers get no e-mail until an admin invites them.")
    created_at: Timestamp
