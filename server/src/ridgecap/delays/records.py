from datetime import date
from uuid import UUID

from ridgecap.common.fields import Timestamp
from ridgecap.common.schemas import RecordModel
from ridgecap.delays.models import DelayCause


class PortalDelay(RecordModel):
    job_id: UUID
    stage_id: UUID
    cause: DelayCause
    day_count: int
    occurred_on: date
    note: str


class DelayRecord(PortalDelay):
    author_id: UUID
    shared_with_customer: bool
    created_at: Timestamp
