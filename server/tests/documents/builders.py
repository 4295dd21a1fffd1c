from ridgecap.documents.models import Document, DocumentCategory, DocumentRevision
from tests.files.builders import build_photo

PDF = build_photo(image_format="PDF")


def build_pdf(size_bytes):
    return b"%PDF-1.7\n".ljust(size_bytes - 5, b" ") + b"%%EOF"


async def upload_document_file(client, content=PDF):
    return (await client.post("/document-files", content=content)).raise_for_status().json()["path"]


async def add_document(client, job, content=PDF, **overrides):
    file_path = await upload_document_file(client, content)
    body = {"jobId": str(job.id), "title": "Floor plan", "category": "plans", "filePath": file_path}
    return (await client.post("/documents", json=body | overrides)).raise_for_status().json()


async def add_revision(client, document, content=PDF):
    body = {"documentId": document["id"], "filePath": await upload_document_file(client, content)}
    return (await client.post("/document-revisions", json=body)).raise_for_status().json()


async def list_revisions(client, document):
    """Return the newest first."""
    return (await client.get("/document-revisions", params={"documentId": document["id"]})).json()["items"]


async def download_document(client, document):
    return await download_revision(client, (await list_revisions(client, document))[0])


async def download_revision(client, revision):
    return await client.get(f"/document-revisions/{revision['id']}/file")


async def insert_document(factory, job, **overrides):
    return await factory.insert_row(
        Document,
        overrides,
        company_id=job.company_id,
        job_id=job.id,
        title="Floor plan",
        category=DocumentCategory.PLANS,
        shared_with_customer=False,
        created_at=factory.now,
    )


async def insert_revision(factory, document, file, **overrides):
    return await factory.insert_row(
        DocumentRevision,
        overrides,
        company_id=document.company_id,
        job_id=document.job_id,
        document_id=document.id,
        file_path=file.path,
        content_type=file.content_type,
        size_bytes=file.size_bytes,
        added_by=file.uploader_id,
        created_at=factory.now,
    )
