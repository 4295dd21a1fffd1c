from uuid import UUID

from ridgecap.common.fields import Timestamp
from ridgecap.common.schemas import RecordModel


class PortalNote(RecordModel):
    job_id: UUID
    stage_id: UUID | None
    author_id: UUID
    text: str
    photo_paths: list[str]
    created_at: Timestamp


class NoteRecord(PortalNote):
    lat: float | None
    lng: float | None
    shared_with_customer: bool
