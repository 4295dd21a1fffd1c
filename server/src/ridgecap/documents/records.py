from uuid import UUID

from ridgecap.common.fields import Timestamp
from ridgecap.common.schemas import RecordModel
from ridgecap.documents.models import DocumentCategory


class DocumentRecord(RecordModel):
    """Customers receive every field."""

    job_id: UUID
    title: str
    category: DocumentCategory
    shared_with_customer: bool
    created_at: Timestamp


class DocumentRevisionRecord(RecordModel):
    """Customers receive every field."""

    job_id: UUID
    document_id: UUID
    number: int
    file_path: str
    content_type: str
    size_bytes: int
    added_by: UUID
    created_at: Timestamp
