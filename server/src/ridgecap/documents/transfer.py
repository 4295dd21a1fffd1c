"""Moving a document between HTTP and the object store in chunks, so that no request holds a whole PDF."""

import mimetypes
import re
from collections.abc import AsyncIterator
from tempfile import TemporaryFile
from urllib.parse import quote
from uuid import UUID, uuid5

from anyio import to_thread
from fastapi.responses import StreamingResponse

from ridgecap.documents.content import prepare_content
from ridgecap.documents.models import Document, DocumentRevision
from ridgecap.files.models import FileKind, StoredFile
from ridgecap.files.schemas import ImageSize
from ridgecap.files.service import IMAGE_LIMITER, reserve_content
from ridgecap.files.storage import get_image_key
from ridgecap.files.streaming import create_streaming_response
from ridgecap.members.models import Member
from ridgecap.resources import Resources

MAX_DOCUMENT_BYTES = 50 * 1024 * 1024

# Path separators, characters that Windows refuses, control characters and bidirectional overrides.
UNSAFE_FILENAME_PATTERN = re.compile(r'[\\/:*?"<>|\x00-\x1f\x7f\u202a-\u202e\u2066-\u2069]+')


def get_document_key(file: StoredFile) -> str:
    """A document has no thumbnail."""
    return get_image_key(file.company_id, file.storage_id, ImageSize.FULL)


async def store_upload(
    resources: Resources, uploader: Member, file_id: UUID, body: AsyncIterator[bytes]
) -> StoredFile:
    """Write `body` to the object store, and return a row for `register_file`."""
    with TemporaryFile() as upload:
        async for chunk in body:
            await to_thread.run_sync(upload.write, chunk)
        content = await to_thread.run_sync(prepare_content, upload, limiter=IMAGE_LIMITER)
        file = StoredFile(
            id=file_id,
            company_id=uploader.company_id,
            uploader_id=uploader.id,
            storage_id=uuid5(uploader.id, content.sha256),
            kind=FileKind.DOCUMENT,
            content_type=content.content_type,
            size_bytes=content.size_bytes,
            is_blank=False,
            created_at=resources.clock(),
        )
        await reserve_content(resources, file)
        await resources.object_store.put_async(get_document_key(file), content.stream, max_concurrency=1)
    return file


def format_content_disposition(document: Document, revision: DocumentRevision) -> str:
    """The title appears only percent-encoded (RFC 6266), so it cannot alter the header."""
    suffix = f"rev {revision.number}{mimetypes.guess_extension(revision.content_type)}"
    title = UNSAFE_FILENAME_PATTERN.sub(" ", document.title).strip(". ")
    encoded_name = quote(f"{title} {suffix}", safe="")
    return f"attachment; filename=\"Document {suffix}\"; filename*=UTF-8''{encoded_name}"


async def create_download_response(
    resources: Resources, document: Document, revision: DocumentRevision, file: StoredFile
) -> StreamingResponse:
    return await create_streaming_response(
        resources.object_store,
        get_document_key(file),
        media_type=revision.content_type,
        content_disposition=format_content_disposition(document, revision),
    )
