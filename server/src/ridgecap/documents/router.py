from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from ridgecap.accounts.access_tokens import Claims
from ridgecap.common.pagination import Page
from ridgecap.documents import service, transfer
from ridgecap.documents.records import DocumentRecord, DocumentRevisionRecord
from ridgecap.documents.schemas import (
    DocumentCreate,
    DocumentUpdate,
    RevisionCreate,
    RevisionQuery,
    UploadQuery,
)
from ridgecap.files.attachments import parse_file_id
from ridgecap.files.models import StoredFile
from ridgecap.files.schemas import UploadedFile
from ridgecap.files.service import register_file
from ridgecap.jobs.schemas import JobOwnedQuery
from ridgecap.members.models import ALL_ROLES, STAFF_ROLES
from ridgecap.resources import AppResources
from ridgecap.transactions.authorization import open_read_context, open_write_context
from ridgecap.transactions.dependencies import MemberRead, StaffWrite

BINARY_BODY = {
    "required": True,
    "content": {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}},
}

router = APIRouter(tags=["documents"])


@router.get("/documents")
async def list_documents(
    context: MemberRead, query: Annotated[JobOwnedQuery, Query()]
) -> Page[DocumentRecord]:
    return await context.fetch_page(Page[DocumentRecord], service.select_documents(context, query), query)


@router.get("/documents/{document_id}")
async def get_document(context: MemberRead, document_id: UUID) -> DocumentRecord:
    return context.serialize(DocumentRecord, await service.get_document(context, document_id))


@router.post("/documents", status_code=201)
async def create_document(context: StaffWrite, body: DocumentCreate) -> DocumentRecord:
    return await context.build_response(DocumentRecord, await service.create_document(context, body))


@router.patch("/documents/{document_id}")
async def update_document(context: StaffWrite, document_id: UUID, body: DocumentUpdate) -> DocumentRecord:
    document = await service.update_document(context, document_id, body)
    return await context.build_response(DocumentRecord, document)


@router.delete("/documents/{document_id}", status_code=204)
async def delete_document(context: StaffWrite, document_id: UUID) -> None:
    await service.delete_document(context, document_id)


@router.get("/document-revisions")
async def list_document_revisions(
    context: MemberRead, query: Annotated[RevisionQuery, Query()]
) -> Page[DocumentRevisionRecord]:
    revisions = service.select_revisions(context, query)
    return await context.fetch_page(Page[DocumentRevisionRecord], revisions, query)


@router.post("/document-revisions", status_code=201)
async def create_document_revision(context: StaffWrite, body: RevisionCreate) -> DocumentRevisionRecord:
    return await context.build_response(DocumentRevisionRecord, await service.create_revision(context, body))


@router.get(
    "/document-revisions/{revision_id}/file",
    response_class=Response,
    responses={200: {"content": {"application/pdf": {}, "image/jpeg": {}, "image/png": {}}}},
)
async def download_document_revision(resources: AppResources, claims: Claims, revision_id: UUID) -> Response:
    async with open_read_context(resources, claims, ALL_ROLES, is_snapshot=True) as context:
        revision = await service.get_revision(context, revision_id)
        document = await service.get_document(context, revision.document_id)
        file = await context.session.get_one(StoredFile, parse_file_id(revision.file_path))
    return await transfer.create_download_response(resources, document, revision, file)


@router.post(
    "/document-files",
    status_code=201,
    max_body_size=transfer.MAX_DOCUMENT_BYTES,
    openapi_extra={"requestBody": BINARY_BODY},
)
async def upload_document_file(
    request: Request, resources: AppResources, claims: Claims, query: Annotated[UploadQuery, Query()]
) -> UploadedFile:
    """Store the body, a PDF, JPEG, PNG or WebP file. Repeating an `id` succeeds and keeps the first file."""
    # The token is checked before the body is read, so it may expire during a slow upload.
    # Neither a connection nor the company lock is held in between.
    async with open_read_context(resources, claims, STAFF_ROLES) as read_context:
        uploader = read_context.actor
    stored_file = await transfer.store_upload(resources, uploader, query.id, request.stream())
    async with open_write_context(resources, claims, STAFF_ROLES, None) as context:
        await register_file(context, stored_file)
        return await context.build_response(UploadedFile, stored_file)
