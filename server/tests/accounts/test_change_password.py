import json

import pytest
from websockets.asyncio.client import connect

from ridgecap.accounts import login
from ridgecap.accounts.credentials import InvalidCredentialsError
from ridgecap.app import create_app
from ridgecap.push.models import PushToken
from tests.accounts.support import (
    NEW_PASSWORD,
    build_auth_headers,
    change_password,
    create_session,
    delete_account,
    get_company,
    log_in,
    log_out,
    request_reset_code,
    reset_password,
)
from tests.mail.support import pop_subjects
from tests.support.responses import get_error
from tests.support.sockets import receive_message, serve_app, wait_for_close_code


@pytest.fixture
async def other_session(resources, account, member):
    return await create_session(resources, account, member)


async def test_new_password_signs_in(client, email, session):
    await change_password(client, session)

    assert (await log_in(client, email, NEW_PASSWORD)).status_code == 200


async def test_current_session_continues(client, session):
    await change_password(client, session)

    assert (await get_company(client, session)).status_code == 200


@pytest.mark.parametrize(("method", "path"), [("GET", "/sync"), ("GET", "/auth/me"), ("PATCH", "/me")])
async def test_other_access_token_is_refused_at_once(client, session, other_session, method, path):
    await change_password(client, session)

    response = await client.request(method, path, json={}, headers=build_auth_headers(other_session))

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize("send_request", [change_password, delete_account])
async def test_socket_of_other_session_closes(client, settings, clock, session, other_session, send_request):
    async with serve_app(create_app(settings, clock)) as url, connect(url) as socket:
        await socket.send(json.dumps({"token": other_session["accessToken"]}))
        await receive_message(socket)

        await send_request(client, session)

        assert await wait_for_close_code(socket) == 4401


async def test_push_token_of_other_session_is_deleted(client, resources, member, session, other_session):
    body = {"token": str(member.id), "platform": "ios"}
    (
        await client.put("/push-tokens", json=body, headers=build_auth_headers(other_session))
    ).raise_for_status()

    await change_password(client, session)

    async with resources.create_read_session() as database_session:
        assert await database_session.get(PushToken, body["token"]) is None


async def test_wrong_current_password_is_a_field_error(client, session):
    response = await change_password(client, session, "incorrect")

    assert (response.status_code, response.json()["fields"]) == (422, {"currentPassword": "wrong_password"})


async def test_ended_session_cannot_change_the_password(client, session):
    await log_out(client, session)

    assert get_error(await change_password(client, session)) == (401, "invalid_token")


async def test_sign_in_that_verified_the_previous_password_is_refused(client, resources, account, session):
    await change_password(client, session)

    with pytest.raises(InvalidCredentialsError):
        await login.log_in(resources, account)


async def test_change_revokes_an_unused_reset_code(client, resources, email, session):
    code = await request_reset_code(resources, client, email)

    await change_password(client, session)

    assert get_error(await reset_password(client, email, code)) == (422, "invalid_code")


async def test_owner_is_notified(client, resources, email, session):
    await change_password(client, session)

    assert await pop_subjects(resources, email) == ["Your Ridgecap password was changed"]
