import asyncio

import pytest

from tests.accounts.support import PASSWORD, build_auth_headers, log_in
from tests.mail.support import pop_code
from tests.support.responses import get_error


@pytest.fixture
async def code(resources, client, email):
    await client.post("/auth/register/code", json={"email": email})
    return await pop_code(resources, email)


@pytest.fixture
def register_account(client, email, code):
    body = {"email": email, "code": code, "name": "Mia Tran", "password": PASSWORD}
    return lambda **overrides: client.post("/auth/register", json=body | overrides)


async def test_code_request_answers_202_with_no_body(client, email):
    response = await client.post("/auth/register/code", json={"email": email})

    assert (response.status_code, response.content) == (202, b"")


async def test_code_request_does_not_reveal_an_existing_account(client, account):
    response = await client.post("/auth/register/code", json={"email": account.email})

    assert (response.status_code, response.content) == (202, b"")


async def test_new_account_has_no_membership(register_account):
    session = (await register_account()).json()

    assert (session["account"]["name"], session["membership"], session["memberships"]) == (
        "Mia Tran",
        None,
        [],
    )


async def test_token_without_a_company_reads_its_identity(client, register_account, email):
    session = (await register_account()).json()

    response = await client.get("/auth/me", headers=build_auth_headers(session))

    assert response.json()["account"]["email"] == email


async def test_token_without_a_company_reads_no_records(client, register_account):
    session = (await register_account()).json()

    response = await client.get("/leads", headers=build_auth_headers(session))

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("password", ["a" * 8, "é" * 200, "  padded  ", "with\x00a NUL"])
async def test_registered_password_signs_in(client, register_account, email, password):
    await register_account(password=password)

    assert (await log_in(client, email, password)).status_code == 200


@pytest.mark.parametrize(
    ("password", "similar_password"), [(" padded password ", "padded password"), ("a" * 99 + "b", "a" * 100)]
)
async def test_password_is_neither_trimmed_nor_truncated(
    client, register_account, email, password, similar_password
):
    await register_account(password=password)

    assert get_error(await log_in(client, email, similar_password)) == (401, "invalid_credentials")


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"code": "00000000"}, {"code": "invalid_code"}),
        ({"email": "another@example.com"}, {"code": "invalid_code"}),
        ({"password": "a" * 7}, {"password": "string_too_short"}),
        ({"password": "a" * 201}, {"password": "string_too_long"}),
        ({"name": " "}, {"name": "string_too_short"}),
    ],
)
async def test_invalid_registration_is_reported_at_its_field(register_account, overrides, expected_fields):
    response = await register_account(**overrides)

    assert (response.status_code, response.json()["fields"]) == (422, expected_fields)


async def test_code_expires_after_30_minutes(clock, register_account):
    clock.advance_time(minutes=30)

    assert get_error(await register_account()) == (422, "invalid_code")


async def test_code_works_once_under_concurrent_requests(register_account):
    responses = await asyncio.gather(register_account(), register_account())

    assert sorted(map(get_error, responses)) == [(200, None), (422, "invalid_code")]


async def test_new_code_revokes_the_previous_one(client, register_account, email):
    await client.post("/auth/register/code", json={"email": email})

    assert get_error(await register_account()) == (422, "invalid_code")


async def test_existing_member_gets_a_session_without_a_company(register_account, account, member):
    session = (await register_account()).json()

    assert (session["account"]["id"], session["membership"]) == (str(account.id), None)


async def test_deactivated_member_can_register_to_start_a_company(factory, register_account, member):
    await factory.update_row(member, active=False)

    assert (await register_account()).status_code == 200


async def test_existing_account_requires_its_password(register_account, account):
    assert get_error(await register_account(password="another password")) == (401, "invalid_credentials")


async def test_wrong_password_leaves_the_code_valid(register_account, account):
    await register_account(password="another password")

    assert (await register_account()).status_code == 200


async def test_wrong_code_does_not_reveal_an_existing_account(register_account, account):
    response = await register_account(code="00000000", password="another password")

    assert get_error(response) == (422, "invalid_code")
