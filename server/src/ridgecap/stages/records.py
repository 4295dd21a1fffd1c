from datetime import date
from uuid import UUID

from ridgecap.checklists.models import ChecklistItem
from ridgecap.common.schemas import RecordModel
from ridgecap.stages.models import StageState


class PortalJobStage(RecordModel):
    job_id: UUID
    name: str
    order: int
    state: StageState
    planned_start: date | None
    planned_end: date | None
    actual_start: date | None
    actual_end: date | None


class JobStageRecord(PortalJobStage):
    template_id: UUID
    duration_days: int
    pinned_start: date | None
    pinned_end: date | None
    pinned_previous_end: date | None
    pinned_delay_days: int
    checklist: list[ChecklistItem]
