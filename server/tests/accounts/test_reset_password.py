import asyncio

import pytest

from tests.accounts.support import NEW_PASSWORD, get_company, log_in, request_reset_code, reset_password
from tests.mail.support import pop_code, pop_emails
from tests.support.factory import generate_email
from tests.support.responses import get_error


@pytest.fixture
async def code(resources, client, account):
    return await request_reset_code(resources, client, account.email)


async def test_reset_signs_in(client, email, member, code):
    response = await reset_password(client, email, code)

    assert response.json()["membership"]["memberId"] == str(member.id)


async def test_new_password_signs_in(client, email, code):
    await reset_password(client, email, code)

    assert (await log_in(client, email, NEW_PASSWORD)).status_code == 200


async def test_reset_ends_existing_sessions(client, email, session, code):
    await reset_password(client, email, code)

    assert get_error(await get_company(client, session)) == (401, "invalid_token")


async def test_code_works_once_under_concurrency(client, email, code):
    responses = await asyncio.gather(*(reset_password(client, email, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


async def test_code_expires_after_30_minutes(client, clock, email, code):
    clock.advance_time(minutes=30)

    assert get_error(await reset_password(client, email, code)) == (422, "invalid_code")


async def test_registration_code_resets_nothing(client, resources, account):
    await client.post("/auth/register/code", json={"email": account.email})

    response = await reset_password(client, account.email, await pop_code(resources, account.email))

    assert get_error(response) == (422, "invalid_code")


async def test_reset_does_not_admit_a_deactivated_member(client, factory, email, member, code):
    await factory.update_row(member, active=False)

    assert get_error(await reset_password(client, email, code)) == (401, "member_deactivated")


async def test_address_without_an_account_is_told_so_by_email(client, resources, email):
    await client.post("/auth/reset-password/code", json={"email": email})

    [message] = await pop_emails(resources, email)

    assert "no account uses this address" in message.text_body


@pytest.mark.parametrize(
    ("path", "fields"),
    [
        ("/auth/login", {"password": "incorrect"}),
        ("/auth/register/code", {}),
        ("/auth/register", {"code": "00000000", "name": "Amara", "password": "incorrect"}),
        ("/auth/invite/redeem", {"code": "00000000", "password": "incorrect"}),
        ("/auth/reset-password/code", {}),
        ("/auth/reset-password", {"code": "00000000", "password": "incorrect"}),
    ],
)
async def test_answers_are_the_same_with_and_without_an_account(client, account, path, fields):
    async def list_answers(email):
        responses = [await client.post(path, json={"email": email} | fields) for _ in range(11)]
        return [(item.status_code, item.text, item.headers.get("Retry-After")) for item in responses]

    assert await list_answers(account.email) == await list_answers(generate_email())
