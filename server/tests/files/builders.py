from io import BytesIO

from PIL import Image

from ridgecap.files.tasks import delete_unreferenced_files


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def build_photo(size=(40, 30), image_format="JPEG", **options):
    return encode_image(Image.new("RGB", size, "teal"), image_format, **options)


async def post_file(client, content, *, file_id=None, headers=None):
    form = {"id": str(file_id)} if file_id else None
    return await client.post(
        "/files", files={"file": ("photo.jpg", content, "image/jpeg")}, data=form, headers=headers
    )


async def upload_file(client, content):
    """Return the path of the new file."""
    return (await post_file(client, content)).raise_for_status().json()["path"]


async def download_image(client, path, **params):
    return Image.open(BytesIO((await client.get(path, params=params)).raise_for_status().content))


async def count_objects(resources, company):
    return len(await resources.object_store.list(str(company.id)).collect_async())


async def delete_objects(resources, company):
    objects = await resources.object_store.list(str(company.id)).collect_async()
    await resources.object_store.delete_async([metadata["path"] for metadata in objects])


async def expire_unreferenced_files(resources):
    """Run the clean-up task at the start and at the end of the retention period."""
    await delete_unreferenced_files(resources)
    resources.clock.advance_time(days=90)
    await delete_unreferenced_files(resources)
