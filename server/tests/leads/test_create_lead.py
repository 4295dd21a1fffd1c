from uuid import uuid4

import pytest

from tests.support.responses import get_error

VALID_LEAD = {"name": "Amara Okafor", "phone": "0412 345 678"}


async def test_phone_is_stored_in_international_form(sales_client):
    response = await sales_client.post("/leads", json=VALID_LEAD)

    assert response.json()["phone"] == "+61412345678"


async def test_email_is_trimmed_and_lower_cased(sales_client):
    response = await sales_client.post("/leads", json={"name": "Amara", "email": " Amara@Example.com "})

    assert response.json()["email"] == "amara@example.com"


async def test_client_id_is_kept(sales_client):
    lead_id = str(uuid4())

    response = await sales_client.post("/leads", json=VALID_LEAD | {"id": lead_id})

    assert response.json()["id"] == lead_id


async def test_existing_id_is_refused(sales_client, lead):
    response = await sales_client.post("/leads", json=VALID_LEAD | {"id": str(lead.id)})

    assert get_error(response) == (422, "already_exists")


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"phone": None}, {"phone": "contact_required"}),
        ({"phone": "0412 345"}, {"phone": "invalid_phone"}),
        ({"email": "amara@"}, {"email": "value_error"}),
        ({"name": "  "}, {"name": "string_too_short"}),
        ({"name": "a" * 201}, {"name": "string_too_long"}),
        ({"notes": "a\x00b"}, {"notes": "string_pattern_mismatch"}),
        ({"status": "won"}, {"status": "extra_forbidden"}),
    ],
)
async def test_invalid_input_is_reported_at_its_field(sales_client, overrides, expected_fields):
    response = await sales_client.post("/leads", json=VALID_LEAD | overrides)

    assert (response.status_code, response.json()["fields"]) == (422, expected_fields)


async def test_lone_surrogate_is_reported_at_its_field(sales_client):
    content = b'{"name": "\\ud83d", "phone": "0412 345 678"}'

    response = await sales_client.post(
        "/leads", content=content, headers={"Content-Type": "application/json"}
    )

    assert response.json()["fields"] == {"name": "string_unicode"}


async def test_supervisor_cannot_create_lead(supervisor_client):
    response = await supervisor_client.post("/leads", json=VALID_LEAD)

    assert get_error(response) == (403, "forbidden")
