from uuid import uuid4

import pytest
from sqlalchemy import select

from ridgecap.push.models import PushToken
from tests.support.responses import get_error


@pytest.fixture
async def token(sales_client):
    token = str(uuid4())
    await sales_client.put("/push-tokens", json={"token": token, "platform": "ios"})
    return token


async def list_registrations(resources, token):
    query = select(PushToken.member_id, PushToken.platform).where(PushToken.token == token)
    async with resources.create_read_session() as session:
        return (await session.execute(query)).all()


async def test_token_is_registered_to_the_caller(resources, sales, token):
    assert await list_registrations(resources, token) == [(sales.id, "ios")]


async def test_token_moves_to_the_member_who_registered_it_last(resources, customer_client, customer, token):
    await customer_client.put("/push-tokens", json={"token": token, "platform": "android"})

    assert await list_registrations(resources, token) == [(customer.id, "android")]


async def test_member_deletes_their_token(resources, sales_client, token):
    await sales_client.delete(f"/push-tokens/{token}")

    assert await list_registrations(resources, token) == []


async def test_deleting_the_token_of_another_member_does_nothing(resources, admin_client, sales, token):
    response = await admin_client.delete(f"/push-tokens/{token}")

    assert (response.status_code, await list_registrations(resources, token)) == (204, [(sales.id, "ios")])


@pytest.mark.parametrize("value", ["", "a" * 513, "a/b", "a\x00b"])
async def test_malformed_token_is_reported_at_its_field(sales_client, value):
    response = await sales_client.put("/push-tokens", json={"token": value, "platform": "ios"})

    assert list(response.json()["fields"]) == ["token"]


async def test_malformed_token_in_the_path_is_refused(sales_client):
    assert get_error(await sales_client.delete("/push-tokens/a%00b")) == (422, "invalid_input")
