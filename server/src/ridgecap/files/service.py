import hashlib
from uuid import UUID, uuid5

from anyio import CapacityLimiter, to_thread

from ridgecap.common.errors import RuleError
from ridgecap.files.images import process_image
from ridgecap.files.models import StoredFile
from ridgecap.files.schemas import ImageSize
from ridgecap.files.visibility import select_visible_files
from ridgecap.members.models import Member
from ridgecap.resources import Resources
from ridgecap.transactions.context import Context, WriteContext

# A decoded image takes up to 256 MB, so few are processed at once.
IMAGE_LIMITER = CapacityLimiter(2)


async def get_file(context: Context, file_id: UUID) -> StoredFile:
    return await context.fetch_by_id(select_visible_files(context.actor), file_id)


async def find_previous_upload(context: Context, file_id: UUID) -> StoredFile | None:
    """Return the actor's upload with `file_id`, if any. Refuse an id that another member has used."""
    file = await context.session.get(StoredFile, file_id)
    if file and file.uploader_id != context.actor.id:
        raise RuleError("already_exists", f"another member has uploaded id={file_id}", field="id")
    return file


async def store_image(resources: Resources, uploader: Member, file_id: UUID, upload: bytes) -> StoredFile:
    """Write the image and its thumbnail to the object store, and return a row for `register_file`."""
    image = await to_thread.run_sync(process_image, upload, limiter=IMAGE_LIMITER)
    file = StoredFile(
        id=file_id,
        company_id=uploader.company_id,
        uploader_id=uploader.id,
        # Content-addressed, so a retry leaves no second object and a write never changes stored bytes.
        storage_id=uuid5(uploader.id, hashlib.sha256(image.content + image.thumbnail).hexdigest()),
        content_type=image.content_type,
        is_blank=image.is_blank,
        created_at=resources.clock(),
    )
    await resources.object_store.put_async(get_object_key(file, ImageSize.FULL), image.content)
    await resources.object_store.put_async(get_object_key(file, ImageSize.THUMBNAIL), image.thumbnail)
    return file


async def register_file(context: WriteContext, file: StoredFile) -> None:
    if await find_previous_upload(context, file.id) is None:
        context.session.add(file)


async def read_image(resources: Resources, file: StoredFile, size: ImageSize) -> bytes:
    result = await resources.object_store.get_async(get_object_key(file, size))
    return bytes(await result.bytes_async())


def get_object_key(file: StoredFile, size: ImageSize) -> str:
    return f"{file.company_id}/{file.storage_id}-{size}"
