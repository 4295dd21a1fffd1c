from ridgecap.files.schemas import ImageSize
from ridgecap.files.storage import get_image_key
from tests.files.builders import build_photo
from tests.permissions.entry import Entry
from tests.permissions.table import MEMBERS

PHOTO = build_photo()

ENTRIES = [
    Entry("POST /files", MEMBERS, files={"file": ("photo.jpg", PHOTO, "image/jpeg")}),
    Entry("GET /files/{upload.id}", MEMBERS),
    Entry("GET /files/{shared_photo.id}", MEMBERS),
    Entry("GET /files/{defect_photo.id}", MEMBERS),
    Entry("GET /files/{request_photo.id}", MEMBERS, params={"size": "thumbnail"}),
]

HIDDEN_FROM_CUSTOMER = ["GET /files/{private_photo.id}"]


async def store_photo(factory, uploader):
    file = await factory.create_file(uploader)
    for size in ImageSize:
        key = get_image_key(file.company_id, file.storage_id, size)
        await factory.resources.object_store.put_async(key, PHOTO)
    return file


async def create_upload(factory, caller):
    """Return the caller's own upload, which no record refers to."""
    return await store_photo(factory, caller)


async def create_shared_photo(factory, admin):
    return await store_photo(factory, admin)


async def create_private_photo(factory, admin):
    return await store_photo(factory, admin)


async def create_defect_photo(factory, admin):
    return await store_photo(factory, admin)


async def create_request_photo(factory, admin):
    return await store_photo(factory, admin)
