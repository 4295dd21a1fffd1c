from datetime import date
from uuid import UUID

from ridgecap.common.fields import Timestamp
from ridgecap.common.schemas import RecordModel
from ridgecap.maintenance.models import RequestPriority, RequestStatus


class MaintenanceRequestRecord(RecordModel):
    """Customers receive every field."""

    job_id: UUID
    raised_by: UUID
    title: str
    description: str
    area: str
    photo_paths: list[str]
    priority: RequestPriority
    assignee_id: UUID | None
    status: RequestStatus
    scheduled_date: date | None
    created_at: Timestamp
    resolved_at: Timestamp | None


class CommentRecord(RecordModel):
    """Customers receive every field."""

    request_id: UUID
    author_id: UUID
    text: str
    created_at: Timestamp
