from uuid import UUID

from ridgecap.checklists.models import ChecklistItem
from ridgecap.common.fields import Timestamp
from ridgecap.common.schemas import RecordModel


class HandoverRecord(RecordModel):
    """Customers receive every field."""

    job_id: UUID
    checklist: list[ChecklistItem]
    signer_name: str | None
    signature_path: str | None
    signed_at: Timestamp | None
    signed_by: UUID | None


class DefectRecord(RecordModel):
    """Customers receive every field."""

    job_id: UUID
    description: str
    area: str
    photo_paths: list[str]
    fixed: bool
    request_id: UUID | None
    created_at: Timestamp
