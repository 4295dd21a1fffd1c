from decimal import Decimal

import pytest

from ridgecap.handover.models import Defect
from ridgecap.selections.models import OptionSnapshot
from tests.files.builders import build_photo, upload_file


@pytest.fixture
async def path(supervisor_client):
    return await upload_file(supervisor_client, build_photo())


async def test_uploader_reads_unattached_file(supervisor_client, path):
    assert (await supervisor_client.get(path)).status_code == 200


async def test_colleague_cannot_read_unattached_file(admin_client, path):
    assert (await admin_client.get(path)).status_code == 404


async def test_anonymous_download_is_refused(anonymous_client, path):
    assert (await anonymous_client.get(path)).status_code == 401


async def test_staff_read_photo_of_private_note(factory, job, supervisor, sales_client, path):
    await factory.create_note(job, supervisor, photo_paths=[path])

    assert (await sales_client.get(path)).status_code == 200


async def test_customer_cannot_read_photo_of_private_note(factory, job, supervisor, customer_client, path):
    await factory.create_note(job, supervisor, photo_paths=[path])

    assert (await customer_client.get(path)).status_code == 404


async def test_customer_reads_photo_of_shared_note(factory, job, supervisor, customer_client, path):
    await factory.create_note(job, supervisor, photo_paths=[path], shared_with_customer=True)

    assert (await customer_client.get(path)).status_code == 200


async def test_shared_note_exposes_only_its_own_photos(factory, job, supervisor, customer_client, path):
    shared_file = await factory.create_file(supervisor)
    await factory.create_note(job, supervisor, photo_paths=[shared_file.path], shared_with_customer=True)

    assert (await customer_client.get(path)).status_code == 404


async def test_another_customer_cannot_read_shared_photo(
    factory, job, supervisor, other_customer_client, path
):
    await factory.create_note(job, supervisor, photo_paths=[path], shared_with_customer=True)

    assert (await other_customer_client.get(path)).status_code == 404


async def test_another_company_cannot_read_attached_photo(
    factory, job, supervisor, other_company_client, path
):
    await factory.create_note(job, supervisor, photo_paths=[path])

    assert (await other_company_client.get(path)).status_code == 404


async def test_customer_reads_defect_photo(factory, job, supervisor, customer_client, path):
    await factory.insert_row(
        Defect,
        {"photo_paths": [path]},
        company_id=job.company_id,
        job_id=job.id,
        description="Chipped tile",
        area="Ensuite",
        created_by=supervisor.id,
        created_at=factory.now,
    )

    assert (await customer_client.get(path)).status_code == 200


async def test_customer_reads_request_photo(factory, job, customer_client, path):
    await factory.create_request(job, photo_paths=[path])

    assert (await customer_client.get(path)).status_code == 200


async def test_customer_reads_handover_signature(factory, job, customer_client, path):
    await factory.create_handover(job, signature_path=path)

    assert (await customer_client.get(path)).status_code == 200


async def test_customer_reads_photo_of_offered_option(factory, company, job, customer_client, path):
    category = await factory.create_category(company)
    await factory.create_option(category, image_path=path)
    await factory.create_selection(job, category)

    assert (await customer_client.get(path)).status_code == 200


async def test_customer_without_selection_cannot_read_option_photo(factory, company, customer_client, path):
    await factory.create_option(await factory.create_category(company), image_path=path)

    assert (await customer_client.get(path)).status_code == 404


async def test_customer_reads_photo_of_locked_option(factory, company, job, customer_client, path):
    snapshot = OptionSnapshot(name="Charcoal", hex=None, image_path=path, upgrade_price=Decimal(0))
    await factory.create_selection(job, await factory.create_category(company), locked_option=snapshot)

    assert (await customer_client.get(path)).status_code == 200
