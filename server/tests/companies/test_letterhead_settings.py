import pytest

from tests.files.builders import build_photo, expire_unreferenced_files, upload_file
from tests.support.responses import get_error
from tests.support.vectors import load_vectors


@pytest.fixture
async def logo_path(admin_client):
    path = await upload_file(admin_client, build_photo())
    (await admin_client.patch("/company", json={"logoPath": path})).raise_for_status()
    return path


@pytest.mark.parametrize("vector", load_vectors("abns"), ids=lambda vector: vector["text"])
async def test_abn_matches_vector(admin_client, vector):
    response = await admin_client.patch("/company", json={"taxNumber": vector["text"]})

    assert response.is_success == vector["isValid"]


async def test_moving_to_australia_checks_the_stored_tax_number(factory, company, admin_client):
    await factory.update_row(company, country="NZ", tax_number="123-456-789")

    response = await admin_client.patch("/company", json={"country": "AU"})

    assert response.json()["fields"] == {"taxNumber": "invalid_abn"}


async def test_new_company_with_invalid_abn_is_refused(admin_client):
    body = {"name": "Kauri Homes", "currency": "AUD", "timezone": "Australia/Sydney", "taxNumber": "123"}

    assert get_error(await admin_client.post("/companies", json=body)) == (422, "invalid_abn")


async def test_other_staff_read_the_logo(supervisor_client, logo_path):
    assert (await supervisor_client.get(logo_path)).status_code == 200


async def test_other_company_cannot_use_the_logo(other_company_client, logo_path):
    response = await other_company_client.patch("/company", json={"logoPath": logo_path})

    assert get_error(response) == (404, "not_found")


async def test_clean_up_keeps_the_logo(resources, clock, admin_client, logo_path):
    await expire_unreferenced_files(resources)
    clock.reset()

    assert (await admin_client.get(logo_path)).status_code == 200
