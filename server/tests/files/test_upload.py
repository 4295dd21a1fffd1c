import asyncio
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from ridgecap.files.models import StoredFile
from tests.files.builders import (
    build_photo,
    count_objects,
    download_image,
    encode_image,
    post_file,
    upload_file,
)
from tests.support.responses import get_error

MEBIBYTE = 1024 * 1024


async def test_path_is_derived_from_client_id(customer_client):
    file_id = uuid4()

    response = await post_file(customer_client, build_photo(), file_id=file_id)

    assert (response.status_code, response.json()) == (201, {"path": f"/files/{file_id}"})


async def test_rotated_photo_is_stored_upright_without_exif(sales_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "S", ExifTags.GPS.GPSLatitude: (37, 48, 49)}

    path = await upload_file(sales_client, build_photo((4000, 3000), exif=exif))

    image = await download_image(sales_client, path)
    assert (image.size, dict(image.getexif())) == ((1500, 2000), {})


async def test_thumbnail_is_720_pixels_long(sales_client):
    path = await upload_file(sales_client, build_photo((1200, 900)))

    assert (await download_image(sales_client, path, size="thumbnail")).size == (720, 540)


@pytest.mark.parametrize(
    ("image_format", "expected_type"), [("JPEG", "image/jpeg"), ("PNG", "image/png"), ("WEBP", "image/jpeg")]
)
async def test_type_is_determined_by_decoding(sales_client, image_format, expected_type):
    path = await upload_file(sales_client, build_photo(image_format=image_format))

    assert (await sales_client.get(path)).headers["Content-Type"] == expected_type


async def test_uniform_image_is_stored_as_blank(resources, sales_client):
    file_id = uuid4()

    await post_file(sales_client, build_photo(), file_id=file_id)

    async with resources.create_read_session() as session:
        assert (await session.get_one(StoredFile, file_id)).is_blank


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg></svg>", id="svg"),
        pytest.param(build_photo(image_format="GIF"), id="gif"),
        pytest.param(build_photo((800, 600))[:1000], id="truncated jpeg"),
    ],
)
async def test_unsupported_file_is_refused(sales_client, content):
    response = await post_file(sales_client, content)

    assert get_error(response) == (422, "unsupported_file")


async def test_image_above_pixel_limit_is_refused(sales_client):
    response = await post_file(sales_client, encode_image(Image.new("1", (8001, 8000)), "PNG"))

    assert get_error(response) == (422, "image_too_large")


async def test_upload_may_exceed_json_body_limit(sales_client):
    response = await post_file(sales_client, build_photo() + bytes(5 * MEBIBYTE))

    assert response.status_code == 201


async def test_upload_above_byte_limit_is_refused(sales_client):
    response = await post_file(sales_client, build_photo() + bytes(20 * MEBIBYTE))

    assert response.status_code == 413


async def test_anonymous_upload_is_refused(anonymous_client):
    response = await post_file(anonymous_client, build_photo())

    assert get_error(response) == (401, "invalid_token")


async def test_deactivated_member_is_refused_before_decoding(factory, sales, sales_client):
    await factory.update_row(sales, active=False)

    response = await post_file(sales_client, b"not an image")

    assert get_error(response) == (401, "member_deactivated")


async def test_concurrent_retries_store_one_image_and_thumbnail(resources, company, sales_client):
    file_id = uuid4()

    responses = await asyncio.gather(
        *(post_file(sales_client, build_photo(), file_id=file_id) for _ in range(3))
    )

    assert [response.status_code for response in responses] == [201, 201, 201]
    assert await count_objects(resources, company) == 2


async def test_repeated_id_keeps_first_image(sales_client):
    file_id = uuid4()
    await post_file(sales_client, build_photo((40, 30)), file_id=file_id)

    response = await post_file(sales_client, build_photo((10, 10)), file_id=file_id)

    assert (await download_image(sales_client, response.json()["path"])).size == (40, 30)


async def test_id_of_another_member_is_refused(sales_client, customer_client):
    file_id = uuid4()
    await post_file(sales_client, build_photo(), file_id=file_id)

    response = await post_file(customer_client, build_photo(), file_id=file_id)

    assert get_error(response) == (422, "already_exists")


async def test_another_member_cannot_overwrite_image(sales_client, admin_client):
    file_id = uuid4()
    await post_file(sales_client, build_photo((40, 30)), file_id=file_id)

    await post_file(admin_client, build_photo((10, 10)), file_id=file_id)

    assert (await download_image(sales_client, f"/files/{file_id}")).size == (40, 30)


async def test_repeated_idempotency_key_returns_first_path(sales_client):
    headers = {"Idempotency-Key": "upload-1"}
    first_response = await post_file(sales_client, build_photo(), headers=headers)

    response = await post_file(sales_client, build_photo(), headers=headers)

    assert (response.status_code, response.json()) == (201, first_response.json())


async def test_repeated_idempotency_key_stores_no_second_image(resources, company, sales_client):
    headers = {"Idempotency-Key": "upload-1"}
    await post_file(sales_client, build_photo(), headers=headers)

    await post_file(sales_client, build_photo(), headers=headers)

    assert await count_objects(resources, company) == 2


async def test_idempotency_key_with_other_image_is_refused(sales_client):
    headers = {"Idempotency-Key": "upload-1"}
    await post_file(sales_client, build_photo((40, 30)), headers=headers)

    response = await post_file(sales_client, build_photo((10, 10)), headers=headers)

    assert get_error(response) == (422, "idempotency_key_reused")
