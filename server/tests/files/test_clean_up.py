from uuid import uuid4

import pytest

from ridgecap.accounts.login_sessions import REFRESH_TOKEN_LIFETIME
from ridgecap.common.models import Base
from ridgecap.files.references import FILE_REFERENCES
from ridgecap.files.service import store_image
from ridgecap.files.tasks import UNREFERENCED_FILE_RETENTION, delete_unreferenced_files
from ridgecap.handover.models import Defect
from ridgecap.selections.models import OptionSnapshot
from tests.files.builders import build_photo, count_objects, expire_unreferenced_files, post_file, upload_file


@pytest.fixture
async def path(sales_client):
    return await upload_file(sales_client, build_photo())


async def get_status(client, path):
    return (await client.get(path)).status_code


async def upload_as_phone(client, file_id):
    """The app sends the file's id as its Idempotency-Key."""
    return await post_file(client, build_photo(), file_id=file_id, headers={"Idempotency-Key": str(file_id)})


async def post_note(client, job, path):
    return await client.post("/notes", json={"jobId": str(job.id), "text": "Slab", "photoPaths": [path]})


async def run_clean_up(resources, *, elapsed_days):
    resources.clock.advance_time(days=elapsed_days)
    await delete_unreferenced_files(resources)


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(89, 200), (90, 404)])
async def test_unreferenced_file_is_kept_for_90_days(
    resources, sales_client, path, elapsed_days, expected_status
):
    await run_clean_up(resources, elapsed_days=0)

    await run_clean_up(resources, elapsed_days=elapsed_days)

    assert await get_status(sales_client, path) == expected_status


async def test_objects_of_a_deleted_file_are_deleted(resources, company, path):
    await expire_unreferenced_files(resources)

    assert await count_objects(resources, company) == 0


async def test_each_kind_of_reference_keeps_its_file(resources, factory, company, job, sales, sales_client):
    paths = [await upload_file(sales_client, build_photo()) for _ in range(6)]
    category = await factory.create_category(company)
    snapshot = OptionSnapshot(name="Charcoal", hex=None, image_path=paths[0], upgrade_price=0)
    await factory.create_selection(job, category, locked_option=snapshot)
    await factory.create_option(category, image_path=paths[1])
    await factory.create_note(job, sales, photo_paths=[paths[2]])
    await factory.create_request(job, photo_paths=[paths[3]])
    await factory.create_handover(job, signature_path=paths[4])
    defect = {"company_id": company.id, "job_id": job.id, "description": "Paint run", "area": "Hall"}
    await factory.insert_row(
        Defect, defect, photo_paths=[paths[5]], created_by=sales.id, created_at=factory.now
    )

    await expire_unreferenced_files(resources)

    assert [await get_status(sales_client, path) for path in paths] == [200] * 6


async def test_retention_starts_when_the_last_reference_is_removed(resources, job, sales_client, path):
    await run_clean_up(resources, elapsed_days=0)
    note = (await post_note(sales_client, job, path)).json()
    await run_clean_up(resources, elapsed_days=365)
    await sales_client.delete(f"/notes/{note['id']}")

    await run_clean_up(resources, elapsed_days=1)

    assert await get_status(sales_client, path) == 200


async def test_repeated_upload_restarts_the_retention(resources, sales_client):
    file_id = uuid4()
    await upload_as_phone(sales_client, file_id)
    await run_clean_up(resources, elapsed_days=0)
    await run_clean_up(resources, elapsed_days=89)
    await upload_as_phone(sales_client, file_id)

    await run_clean_up(resources, elapsed_days=2)

    assert await get_status(sales_client, f"/files/{file_id}") == 200


async def test_deleted_file_can_be_uploaded_again_and_attached(resources, job, sales_client, admin_client):
    file_id = uuid4()
    await upload_as_phone(sales_client, file_id)
    await expire_unreferenced_files(resources)

    await upload_as_phone(sales_client, file_id)
    await post_note(sales_client, job, f"/files/{file_id}")

    assert await get_status(admin_client, f"/files/{file_id}") == 200


async def test_object_shared_with_an_attached_file_is_kept(resources, job, sales_client, path):
    attached_path = await upload_file(sales_client, build_photo())
    await post_note(sales_client, job, attached_path)

    await expire_unreferenced_files(resources)

    assert (await get_status(sales_client, path), await get_status(sales_client, attached_path)) == (404, 200)


async def test_object_shared_with_an_upload_in_progress_is_kept(resources, clock, company, sales, path):
    await run_clean_up(resources, elapsed_days=0)
    clock.advance_time(days=90)
    await store_image(resources, sales, uuid4(), build_photo())

    await run_clean_up(resources, elapsed_days=0)

    assert await count_objects(resources, company) == 2


async def test_objects_of_an_interrupted_upload_are_deleted_after_a_day(resources, company, sales):
    await store_image(resources, sales, uuid4(), build_photo())

    await run_clean_up(resources, elapsed_days=1)

    assert await count_objects(resources, company) == 0


def test_every_model_with_a_path_column_is_a_file_reference():
    models_with_paths = {
        mapper.class_
        for mapper in Base.registry.mappers
        if any(column.name.endswith(("_path", "_paths")) for column in mapper.columns)
    }

    assert models_with_paths - FILE_REFERENCES.keys() == set()


def test_retention_covers_a_login_session():
    assert UNREFERENCED_FILE_RETENTION >= REFRESH_TOKEN_LIFETIME
