from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, func, select

from ridgecap.common.patching import apply_patch, get_sent_fields
from ridgecap.documents.models import Document, DocumentRevision
from ridgecap.documents.schemas import DocumentCreate, DocumentUpdate, RevisionCreate, RevisionQuery
from ridgecap.documents.visibility import select_visible_documents, select_visible_revisions
from ridgecap.events.models import EventKind
from ridgecap.events.recording import record_event, withdraw_events
from ridgecap.files.attachments import get_own_uploads
from ridgecap.files.models import FileKind
from ridgecap.jobs.schemas import JobOwnedQuery
from ridgecap.jobs.service import get_job
from ridgecap.transactions.context import Context, WriteContext


def select_documents(context: Context, filters: JobOwnedQuery) -> Select[Document]:
    query = select_visible_documents(context.actor).order_by(Document.created_at, Document.id)
    return query.where(Document.job_id == filters.job_id) if filters.job_id else query


def select_revisions(context: Context, filters: RevisionQuery) -> Select[DocumentRevision]:
    query = select_visible_revisions(context.actor).order_by(
        DocumentRevision.document_id, DocumentRevision.number.desc()
    )
    return query.where(DocumentRevision.document_id == filters.document_id) if filters.document_id else query


async def get_document(context: Context, document_id: UUID) -> Document:
    return await context.fetch_by_id(select_visible_documents(context.actor), document_id)


async def get_revision(context: Context, revision_id: UUID) -> DocumentRevision:
    return await context.fetch_by_id(select_visible_revisions(context.actor), revision_id)


async def create_document(context: WriteContext, body: DocumentCreate) -> Document:
    job = await get_job(context, body.job_id)
    document = Document(
        **body.model_dump(exclude={"file_path", "occurred_at"}),
        company_id=job.company_id,
        created_at=context.cap_timestamp(body.occurred_at),
    )
    await append_revision(context, document, body)
    context.session.add(document)
    if document.shared_with_customer:
        await record_document_event(context, EventKind.DOCUMENT_SHARED, document, document.created_at)
    return document


async def update_document(context: WriteContext, document_id: UUID, body: DocumentUpdate) -> Document:
    document = await get_document(context, document_id)
    was_shared = document.shared_with_customer
    apply_patch(document, changes=get_sent_fields(body), expected=get_sent_fields(body.expected_values))
    if not document.shared_with_customer:
        await withdraw_events(context, document)
    elif not was_shared:
        await record_document_event(context, EventKind.DOCUMENT_SHARED, document, context.now)
    return document


async def delete_document(context: WriteContext, document_id: UUID) -> None:
    document = await get_document(context, document_id)
    revisions = select(DocumentRevision).where(DocumentRevision.document_id == document.id)
    for revision in await context.session.scalars(revisions):
        await context.session.delete(revision)
    await context.session.delete(document)


async def create_revision(context: WriteContext, body: RevisionCreate) -> DocumentRevision:
    document = await get_document(context, body.document_id)
    revision = await append_revision(context, document, body)
    await record_document_event(context, EventKind.DOCUMENT_REVISED, document, revision.created_at)
    return revision


async def append_revision(
    context: WriteContext, document: Document, body: DocumentCreate | RevisionCreate
) -> DocumentRevision:
    """Revisions are numbered in order of arrival, which the company lock serializes."""
    [file] = await get_own_uploads(context, [body.file_path], kind=FileKind.DOCUMENT)
    latest_number = await context.session.scalar(
        select(func.max(DocumentRevision.number)).where(DocumentRevision.document_id == document.id)
    )
    revision = DocumentRevision(
        id=file.id,
        company_id=document.company_id,
        job_id=document.job_id,
        document_id=document.id,
        number=(latest_number or 0) + 1,
        file_path=file.path,
        content_type=file.content_type,
        size_bytes=file.size_bytes,
        added_by=context.actor.id,
        created_at=context.cap_timestamp(body.occurred_at),
    )
    context.session.add(revision)
    return revision


async def record_document_event(
    context: WriteContext, kind: EventKind, document: Document, occurred_at: datetime
) -> None:
    await record_event(
        context,
        kind,
        subject=document,
        subject_name=document.title,
        job_id=document.job_id,
        occurred_at=occurred_at,
        is_staff_only=not document.shared_with_customer,
    )
