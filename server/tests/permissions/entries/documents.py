from ridgecap.documents.transfer import get_document_key
from ridgecap.files.models import FileKind
from ridgecap.jobs.models import JobStatus
from tests.documents.builders import PDF, insert_document, insert_revision
from tests.permissions.entries.files import store_photo
from tests.permissions.entry import STAFF_ONLY_TEXT, Entry
from tests.permissions.table import READ_DOCUMENTS, READ_JOBS, READ_SELECTIONS, WRITE_DOCUMENTS

ENTRIES = [
    Entry("GET /documents", READ_DOCUMENTS, params={"jobId": "{shared_document.job_id}"}),
    Entry("GET /documents/{shared_document.id}", READ_DOCUMENTS),
    Entry(
        "POST /documents",
        WRITE_DOCUMENTS,
        json={"jobId": "{job.id}", "title": "Plans", "category": "plans", "filePath": "{pdf_upload.path}"},
    ),
    Entry("PATCH /documents/{private_document.id}", WRITE_DOCUMENTS, json={"category": "permits"}),
    Entry("DELETE /documents/{private_document.id}", WRITE_DOCUMENTS),
    Entry("GET /document-revisions", READ_DOCUMENTS, params={"documentId": "{current_revision.document_id}"}),
    Entry(
        "POST /document-revisions",
        WRITE_DOCUMENTS,
        json={"documentId": "{shared_document.id}", "filePath": "{pdf_upload.path}"},
    ),
    Entry("GET /document-revisions/{current_revision.id}/file", READ_DOCUMENTS),
    Entry("POST /document-files", WRITE_DOCUMENTS, content=PDF),
    Entry("GET /jobs/{selection.job_id}/colour-schedule", READ_SELECTIONS),
    Entry("GET /handovers/{signed_handover.id}/certificate", READ_JOBS),
]

HIDDEN_FROM_CUSTOMER = [
    "GET /documents/{private_document.id}",
    "GET /document-revisions/{private_revision.id}/file",
    "GET /document-revisions/{superseded_revision.id}/file",
]


async def store_pdf(factory, uploader):
    file = await factory.create_file(
        uploader, kind=FileKind.DOCUMENT, content_type="application/pdf", size_bytes=len(PDF)
    )
    await factory.resources.object_store.put_async(get_document_key(file), PDF)
    return file


async def create_pdf_upload(factory, caller):
    return await store_pdf(factory, caller)


async def create_shared_document(factory, job):
    return await insert_document(factory, job, shared_with_customer=True)


async def create_private_document(factory, job):
    return await insert_document(factory, job, title=STAFF_ONLY_TEXT)


async def create_current_revision(factory, shared_document, admin):
    return await insert_revision(factory, shared_document, await store_pdf(factory, admin), number=2)


async def create_superseded_revision(factory, shared_document, current_revision, admin):
    file = await store_pdf(factory, admin)
    return await insert_revision(factory, shared_document, file, number=current_revision.number - 1)


async def create_private_revision(factory, private_document, admin):
    return await insert_revision(factory, private_document, await store_pdf(factory, admin), number=1)


async def create_signed_handover(factory, sales, customer):
    today = factory.now.date()
    job = await factory.create_job(
        sales, customer, status=JobStatus.MAINTENANCE, handover_date=today, maintenance_ends_on=today
    )
    signature = await store_photo(factory, customer)
    return await factory.create_handover(
        job, signer_name="Amara", signature_path=signature.path, signed_at=factory.now
    )
