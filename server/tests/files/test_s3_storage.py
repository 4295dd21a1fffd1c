"""An API whose STORAGE_URL is a bucket on a local S3 server."""

import os
import random
from uuid import uuid4

import httpx
import pytest
from moto.server import ThreadedMotoServer
from PIL import Image

from ridgecap.app import create_app
from tests.exports.support import export_company
from tests.files.builders import (
    build_photo,
    count_objects,
    delete_objects,
    download_image,
    encode_image,
    expire_unreferenced_files,
    upload_file,
)
from tests.support.clock import FakeClock


@pytest.fixture(scope="module")
def s3_endpoint():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    yield f"http://127.0.0.1:{server.get_host_and_port()[1]}"
    server.stop()


@pytest.fixture
def bucket_name(s3_endpoint, monkeypatch):
    for name in [name for name in os.environ if name.startswith("AWS_")]:
        monkeypatch.delenv(name)
    # Without explicit credentials, the client queries the instance metadata service.
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test")
    monkeypatch.setenv("AWS_REGION", "us-east-1")
    monkeypatch.setenv("AWS_ENDPOINT_URL", s3_endpoint)
    monkeypatch.setenv("AWS_METADATA_ENDPOINT", s3_endpoint)
    monkeypatch.setenv("AWS_ALLOW_HTTP", "true")
    name = uuid4().hex
    httpx.put(f"{s3_endpoint}/{name}", timeout=60).raise_for_status()
    return name


@pytest.fixture
async def app(settings, bucket_name):
    app = create_app(settings.model_copy(update={"storage_url": f"s3://{bucket_name}/ridgecap"}), FakeClock())
    async with app.router.lifespan_context(app):
        yield app


async def test_upload_is_stored_under_the_prefix(s3_endpoint, bucket_name, company, sales_client):
    await upload_file(sales_client, build_photo())

    async with httpx.AsyncClient() as s3_client:
        listing = await s3_client.get(f"{s3_endpoint}/{bucket_name}")
    assert listing.text.count(f"<Key>ridgecap/{company.id}/") == 2


async def test_upload_can_be_downloaded(sales_client):
    path = await upload_file(sales_client, build_photo((40, 30)))

    assert (await download_image(sales_client, path)).size == (40, 30)


async def test_lost_object_answers_404(resources, company, sales_client):
    path = await upload_file(sales_client, build_photo())
    await delete_objects(resources, company)

    assert (await sales_client.get(path)).status_code == 404


async def test_unreferenced_file_is_deleted(resources, company, sales_client):
    await upload_file(sales_client, build_photo())

    await expire_unreferenced_files(resources)

    assert await count_objects(resources, company) == 0


async def test_export_larger_than_one_upload_part_is_intact(resources, factory, job, admin, admin_client):
    noise = encode_image(Image.frombytes("RGB", (1000, 1000), random.randbytes(3_000_000)), "PNG")
    await factory.create_note(
        job, admin, photo_paths=[await upload_file(admin_client, noise) for _ in range(6)]
    )

    archive = await export_company(resources, admin_client)

    assert sum(entry.compress_size for entry in archive.infolist()) > 16 * 1024 * 1024
    assert archive.testzip() is None
