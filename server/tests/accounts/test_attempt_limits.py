import asyncio
from collections import Counter
from dataclasses import replace

import pytest
from httpx import ASGITransport, AsyncClient

from ridgecap.app import create_app
from ridgecap.attempts.limiter import normalize_client_address
from tests.accounts.support import NEW_PASSWORD, change_password, log_in, request_reset_code, reset_password
from tests.mail.support import pop_emails
from tests.support.factory import generate_email
from tests.support.responses import get_error


@pytest.fixture
async def blocked_email(client, account):
    for _ in range(10):
        await log_in(client, account.email, "incorrect")
    return account.email


@pytest.fixture
def create_second_app_client(resources):
    """The clients call an app that shares only the database, and allows two failures for each address."""
    settings = resources.settings.model_copy(update={"max_failures_per_address": 2})
    app = create_app(settings, resources.clock)
    app.state.resources = replace(resources, settings=settings)
    return lambda address: AsyncClient(
        transport=ASGITransport(app, client=(address, 1)), base_url="http://api"
    )


async def test_correct_password_is_refused_after_ten_failures(client, blocked_email):
    assert get_error(await log_in(client, blocked_email)) == (429, "too_many_attempts")


async def test_retry_after_is_the_rest_of_the_window(client, clock, blocked_email):
    clock.advance_time(minutes=5)

    assert (await log_in(client, blocked_email)).headers["Retry-After"] == "600"


async def test_limit_ends_with_the_window(client, clock, blocked_email):
    clock.advance_time(minutes=15)

    assert (await log_in(client, blocked_email)).status_code == 200


async def test_email_limit_applies_to_another_app_and_address(create_second_app_client, blocked_email):
    assert (await log_in(create_second_app_client("192.0.2.1"), blocked_email)).status_code == 429


async def test_address_limit_applies_across_emails(create_second_app_client):
    client = create_second_app_client("192.0.2.2")

    statuses = [(await log_in(client, generate_email())).status_code for _ in range(3)]

    assert statuses == [401, 401, 429]


async def test_successful_sign_ins_are_not_counted(client, account):
    statuses = {(await log_in(client, account.email)).status_code for _ in range(11)}

    assert statuses == {200}


async def test_password_reset_lifts_the_sign_in_limit(client, resources, blocked_email):
    await reset_password(client, blocked_email, await request_reset_code(resources, client, blocked_email))

    assert (await log_in(client, blocked_email, NEW_PASSWORD)).status_code == 200


async def test_failed_sign_ins_do_not_block_a_password_change(client, blocked_email, session):
    assert (await change_password(client, session)).status_code == 204


async def test_wrong_current_passwords_are_limited(client, session):
    statuses = [(await change_password(client, session, "incorrect")).status_code for _ in range(11)]

    assert Counter(statuses) == {422: 10, 429: 1}


@pytest.mark.parametrize(
    ("path", "fields", "failure_status"),
    [
        ("/auth/login", {}, 401),
        ("/auth/register", {"code": "00000000", "name": "Amara"}, 422),
        ("/auth/invite/redeem", {"code": "00000000"}, 422),
        ("/auth/reset-password", {"code": "00000000"}, 422),
    ],
)
async def test_only_ten_concurrent_guesses_are_evaluated(client, email, path, fields, failure_status):
    body = {"email": email, "password": "incorrect"} | fields

    responses = await asyncio.gather(*(client.post(path, json=body) for _ in range(14)))

    assert Counter(response.status_code for response in responses) == {failure_status: 10, 429: 4}


@pytest.mark.parametrize("path", ["/auth/register/code", "/auth/reset-password/code"])
async def test_address_receives_five_codes_an_hour(client, resources, email, path):
    for _ in range(6):
        await client.post(path, json={"email": email})

    assert len(await pop_emails(resources, email)) == 5


async def test_address_receives_five_invites_an_hour_from_a_company(admin_client, resources, email):
    for _ in range(6):
        await admin_client.post("/invites", json={"email": email, "role": "sales"})

    assert len(await pop_emails(resources, email)) == 5


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:2:3:4:5", "2001:db8:0:1::/64"),
    ],
)
def test_client_address_is_normalized(host, expected):
    assert normalize_client_address(host) == expected
