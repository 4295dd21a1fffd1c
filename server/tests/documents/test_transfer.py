import tracemalloc
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from tests.documents.builders import PDF, add_document, build_pdf, download_document, upload_document_file
from tests.files.builders import build_photo, delete_objects, upload_file
from tests.support.responses import get_error

MEBIBYTE = 1024 * 1024


async def stream_pdf(size_mebibytes):
    yield b"%PDF-1.7\n".ljust(MEBIBYTE)
    for _ in range(size_mebibytes - 2):
        yield bytes(MEBIBYTE)
    yield b"%%EOF".rjust(MEBIBYTE)


async def store_image(client, job, content):
    response = await download_document(client, await add_document(client, job, content))
    return Image.open(BytesIO(response.content))


async def test_pdf_of_50_mebibytes_is_stored_without_being_held_in_memory(sales_client):
    tracemalloc.start()
    response = await sales_client.post("/document-files", content=stream_pdf(50))
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert response.status_code == 201
    assert peak_bytes < 20 * MEBIBYTE


async def test_declared_oversized_body_is_refused_unread(sales_client):
    async def fail_on_read():
        pytest.fail("the body was read")
        yield b""

    headers = {"Content-Length": str(50 * MEBIBYTE + 1)}
    response = await sales_client.post("/document-files", content=fail_on_read(), headers=headers)

    assert response.status_code == 413


async def test_chunked_oversized_body_is_refused(sales_client):
    assert (await sales_client.post("/document-files", content=stream_pdf(51))).status_code == 413


async def test_upload_outlasts_its_access_token(sales_client, clock):
    async def stream_slowly():
        yield PDF[:10]
        clock.advance_time(minutes=40)
        yield PDF[10:]

    assert (await sales_client.post("/document-files", content=stream_slowly())).status_code == 201


async def test_upload_in_progress_does_not_block_other_writes(sales_client):
    responses = []

    async def stream_around_write():
        yield PDF[:10]
        responses.append(await sales_client.post("/leads", json={"name": "Ada", "email": "ada@example.com"}))
        yield PDF[10:]

    await sales_client.post("/document-files", content=stream_around_write())

    assert responses[0].status_code == 201


async def test_repeated_upload_returns_the_same_path(sales_client):
    params = {"id": str(uuid4())}
    await sales_client.post("/document-files", content=PDF, params=params)

    response = await sales_client.post("/document-files", content=PDF, params=params)

    assert response.json() == {"path": f"/files/{params['id']}"}


@pytest.mark.parametrize(
    "content",
    [b"", b"<html>%PDF-1.7 %%EOF</html>", b"<svg/>", b"%PDF-1.7\ntruncated", build_photo((400, 300))[:700]],
    ids=["empty", "html", "svg", "truncated_pdf", "truncated_jpeg"],
)
async def test_other_content_is_refused_whatever_its_declared_type(sales_client, content):
    headers = {"Content-Type": "application/pdf"}

    response = await sales_client.post("/document-files", content=content, headers=headers)

    assert get_error(response) == (422, "unsupported_document")


async def test_image_keeps_its_resolution(sales_client, job):
    assert (await store_image(sales_client, job, build_photo((4961, 3508)))).size == (4961, 3508)


async def test_image_is_downscaled_to_24_million_pixels(sales_client, job):
    assert (await store_image(sales_client, job, build_photo((7500, 5000)))).size == (6000, 4000)


async def test_image_is_upright_and_has_no_location(sales_client, job):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (37.0, 48.0, 0.0)}

    image = await store_image(sales_client, job, build_photo((40, 30), exif=exif))

    assert (image.size, dict(image.getexif())) == ((30, 40), {})


async def test_download_is_an_uncached_attachment_of_known_length(sales_client, job):
    document = await add_document(sales_client, job, build_pdf(5000))

    headers = (await download_document(sales_client, document)).headers

    names = ["content-type", "content-length", "x-content-type-options", "cache-control"]
    assert [headers[name] for name in names] == ["application/pdf", "5000", "nosniff", "no-store"]


async def test_title_stays_text_in_the_filename(sales_client, job):
    document = await add_document(sales_client, job, title='../平面";\r\nX: 1')

    response = await download_document(sales_client, document)

    assert response.headers["content-disposition"] == (
        'attachment; filename="Document rev 1.pdf"; '
        "filename*=UTF-8''%E5%B9%B3%E9%9D%A2%20%3B%20X%20%201%20rev%201.pdf"
    )


async def test_lost_content_answers_404(resources, company, sales_client, job):
    document = await add_document(sales_client, job)
    await delete_objects(resources, company)

    assert (await download_document(sales_client, document)).status_code == 404


async def test_document_file_cannot_be_attached_as_a_photo(sales_client, job):
    body = {"jobId": str(job.id), "photoPaths": [await upload_document_file(sales_client)]}

    assert (await sales_client.post("/notes", json=body)).status_code == 404


async def test_photo_cannot_be_attached_as_a_document(sales_client, job):
    path = await upload_file(sales_client, build_photo())
    body = {"jobId": str(job.id), "title": "Plan", "category": "plans", "filePath": path}

    assert (await sales_client.post("/documents", json=body)).status_code == 404


async def test_photo_route_does_not_serve_a_document_file(sales_client):
    assert (await sales_client.get(await upload_document_file(sales_client))).status_code == 404
