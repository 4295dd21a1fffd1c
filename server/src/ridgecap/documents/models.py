from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import create_foreign_key
from ridgecap.common.record_type import RecordType
from ridgecap.jobs.models import JobOwnedRecord


class DocumentCategory(StrEnum):
    PLANS = "plans"
    CONTRACT = "contract"
    PERMITS = "permits"
    CERTIFICATES = "certificates"
    OTHER = "other"


class Document(JobOwnedRecord):
    """It always has at least one revision."""

    __tablename__ = "document"
    __table_args__ = (Index(None, "company_id", "created_at"),)
    record_type = RecordType.DOCUMENT

    title: Mapped[str]
    category: Mapped[DocumentCategory]
    shared_with_customer: Mapped[bool]
    created_at: Mapped[datetime]


class DocumentRevision(JobOwnedRecord):
    """Immutable. The revision with the highest `number` is current, and the others are superseded.

    Its `id` is that of its file.
    """

    __tablename__ = "document_revision"
    __table_args__ = (UniqueConstraint("document_id", "number"), Index(None, "company_id", "document_id"))
    record_type = RecordType.DOCUMENT_REVISION

    document_id: Mapped[UUID] = mapped_column(create_foreign_key("document.id"))
    number: Mapped[int]
    file_path: Mapped[str] = mapped_column(index=True)
    content_type: Mapped[str]
    size_bytes: Mapped[int]
    added_by: Mapped[UUID] = mapped_column(create_foreign_key("member.id"))
    created_at: Mapped[datetime]
