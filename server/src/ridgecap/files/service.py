import hashlib
from functools import cache
from uuid import UUID, uuid5

from anyio import CapacityLimiter, to_thread
from sqlalchemy import Select, bindparam
from sqlalchemy.dialects.postgresql import insert

from ridgecap.common.errors import NotFoundError, RuleError
from ridgecap.files.images import process_image
from ridgecap.files.models import FileKind, StoredContent, StoredFile
from ridgecap.files.schemas import ImageSize
from ridgecap.files.storage import get_image_key, read_object
from ridgecap.files.visibility import select_visible_files
from ridgecap.members.actor_parameters import create_actor_placeholder, get_actor_parameters
from ridgecap.members.models import Member, Role
from ridgecap.resources import Resources
from ridgecap.transactions.context import Context, WriteContext
from ridgecap.transactions.transaction import open_transaction

# A decoded image takes up to 256 MB, so few are processed at once.
IMAGE_LIMITER = CapacityLimiter(2)


@cache
def build_file_query(role: Role) -> Select[StoredFile]:
    """A document is downloaded through its revision instead."""
    files = select_visible_files(create_actor_placeholder(role))
    return files.where(StoredFile.id == bindparam("file_id"), StoredFile.kind == FileKind.PHOTO)


async def get_file(context: Context, file_id: UUID) -> StoredFile:
    parameters = get_actor_parameters(context.actor) | {"file_id": file_id}
    file = await context.session.scalar(build_file_query(context.actor.role), parameters)
    if file is None:
        raise NotFoundError(f"file {file_id} does not exist or is not visible to the caller")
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
    await reserve_content(resources, file)
    for size, content in [(ImageSize.FULL, image.content), (ImageSize.THUMBNAIL, image.thumbnail)]:
        await resources.object_store.put_async(get_image_key(file.company_id, file.storage_id, size), content)
    return file


async def reserve_content(resources: Resources, file: StoredFile) -> None:
    """Call it before writing the objects of `file`."""
    # A recent `written_at` protects the objects from the clean-up task until `file` is committed,
    # and lets that task find them if it never is.
    async with open_transaction(resources) as session:
        await session.execute(
            insert(StoredContent)
            .values(id=file.storage_id, company_id=file.company_id, written_at=file.created_at)
            .on_conflict_do_update(index_elements=[StoredContent.id], set_={"written_at": file.created_at})
        )


async def register_file(context: WriteContext, file: StoredFile) -> None:
    """If the actor has already uploaded `file.id`, keep that upload and restart its retention."""
    previous_file = await context.session.get(StoredFile, file.id)
    if previous_file is None:
        context.session.add(file)
    elif previous_file.uploader_id == context.actor.id:
        previous_file.unreferenced_since = None
    else:
        raise RuleError("already_exists", f"another member has uploaded id={file.id}", field="id")


async def read_image(resources: Resources, file: StoredFile, size: ImageSize) -> bytes:
    content = await read_object(resources.object_store, get_image_key(file.company_id, file.storage_id, size))
    if content is None:
        raise NotFoundError(f"the content of file {file.id} is not in the object store")
    return content
