from contextlib import suppress
from uuid import UUID

from obstore.store import LocalStore, ObjectStore, from_url

from ridgecap.files.schemas import ImageSize
from ridgecap.logs.configuration import get_logger

logger = get_logger(__name__)


def create_object_store(storage_url: str) -> ObjectStore:
    """An `s3://` store reads its endpoint, region and credentials from the AWS_* environment variables."""
    if storage_url.startswith("file://"):
        return LocalStore.from_url(storage_url, mkdir=True)
    return from_url(storage_url)


def get_image_key(company_id: UUID, storage_id: UUID, size: ImageSize) -> str:
    return f"{company_id}/{storage_id}-{size}"


async def read_object(store: ObjectStore, key: str) -> bytes | None:
    """Return None if the store has lost `key`, as it may have after a restore."""
    try:
        result = await store.get_async(key)
    except FileNotFoundError:
        logger.error("object_missing", object_key=key)
        return None
    return bytes(await result.bytes_async())


async def delete_object(store: ObjectStore, key: str) -> None:
    # Deleting a missing object raises on disk and succeeds on S3.
    with suppress(FileNotFoundError):
        await store.delete_async(key)
