from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.checklists.models import ChecklistItem
from ridgecap.common.models import PydanticJson
from ridgecap.common.record_type import RecordType
from ridgecap.jobs.models import JobOwnedRecord
from ridgecap.stage_templates.models import DEFAULT_DURATION_DAYS


class StageState(StrEnum):
    NOT_STARTED = "not_started"
    IN_PROGRESS = "in_progress"
    COMPLETE = "complete"


class JobStage(JobOwnedRecord):
    __tablename__ = "job_stage"
    __table_args__ = (Index(None, "company_id", "job_id"),)
    record_type = RecordType.JOB_STAGE

    # Not a foreign key: a template may be deleted once every job that copied it has closed.
    template_id: Mapped[UUID] = mapped_column(index=True)
    name: Mapped[str]
    order: Mapped[int]
    state: Mapped[StageState]
    duration_days: Mapped[int] = mapped_column(default=DEFAULT_DURATION_DAYS)
    pinned_start: Mapped[date | None]
    pinned_end: Mapped[date | None]
    # The end of the earlier stages, and this stage's delay days, when its dates were pinned.
    pinned_previous_end: Mapped[date | None]
    pinned_delay_days: Mapped[int] = mapped_column(default=0)
    # Only the planner writes the planned dates.
    planned_start: Mapped[date | None]
    planned_end: Mapped[date | None]
    actual_start: Mapped[date | None]
    actual_end: Mapped[date | None]
    checklist: Mapped[list[ChecklistItem]] = mapped_column(PydanticJson(list[ChecklistItem]))
