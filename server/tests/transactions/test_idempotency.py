import asyncio

from tests.support.responses import get_error

LEAD = {"name": "Amara Okafor", "phone": "0412 345 678"}
KEY_HEADER = {"Idempotency-Key": "key-1"}


async def count_leads(client):
    return len((await client.get("/leads")).json()["items"])


async def test_retry_returns_stored_response(sales_client):
    first_response = await sales_client.post("/leads", json=LEAD, headers=KEY_HEADER)

    retry_response = await sales_client.post("/leads", json=LEAD, headers=KEY_HEADER)

    assert (retry_response.status_code, retry_response.json()) == (201, first_response.json())


async def test_retried_delete_succeeds(sales_client, lead):
    await sales_client.delete(f"/leads/{lead.id}", headers=KEY_HEADER)

    retry_response = await sales_client.delete(f"/leads/{lead.id}", headers=KEY_HEADER)

    assert retry_response.status_code == 204


async def test_concurrent_duplicates_apply_once(sales_client):
    await asyncio.gather(*(sales_client.post("/leads", json=LEAD, headers=KEY_HEADER) for _ in range(8)))

    assert await count_leads(sales_client) == 1


async def test_key_reused_with_another_body_is_refused(sales_client):
    await sales_client.post("/leads", json=LEAD, headers=KEY_HEADER)

    response = await sales_client.post("/leads", json=LEAD | {"name": "Sofia"}, headers=KEY_HEADER)

    assert get_error(response) == (422, "idempotency_key_reused")


async def test_keys_are_scoped_to_member(sales_client, admin_client):
    await sales_client.post("/leads", json=LEAD, headers=KEY_HEADER)

    await admin_client.post("/leads", json=LEAD, headers=KEY_HEADER)

    assert await count_leads(sales_client) == 2


async def test_refused_request_does_not_consume_its_key(sales_client):
    await sales_client.post("/leads", json={"name": "Amara"}, headers=KEY_HEADER)

    response = await sales_client.post("/leads", json=LEAD, headers=KEY_HEADER)

    assert response.status_code == 201
