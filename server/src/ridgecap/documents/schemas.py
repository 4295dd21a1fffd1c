from uuid import UUID, uuid4

from pydantic import Field

from ridgecap.common.fields import ClientTimestamp, FilePath, RequiredShortText
from ridgecap.common.pagination import PageQuery
from ridgecap.common.schemas import UNSET, CreateRequestModel, RequestModel
from ridgecap.documents.models import DocumentCategory


class RevisionQuery(PageQuery):
    document_id: UUID | None = None


class DocumentCreate(CreateRequestModel):
    """Also creates revision 1."""

    job_id: UUID
    title: RequiredShortText
    category: DocumentCategory
    shared_with_customer: bool = False
    file_path: FilePath = Field(description="From `POST /document-files`.")
    occurred_at: ClientTimestamp | None = None


class DocumentFields(RequestModel):
    title: RequiredShortText = UNSET
    category: DocumentCategory = UNSET
    shared_with_customer: bool = UNSET


class DocumentUpdate(DocumentFields):
    expected_values: DocumentFields | None = None


class RevisionCreate(RequestModel):
    document_id: UUID
    file_path: FilePath = Field(description="From `POST /document-files`.")
    occurred_at: ClientTimestamp | None = None


class UploadQuery(RequestModel):
    id: UUID = Field(default_factory=uuid4, description="Chosen by the client, or generated if omitted.")
