import asyncio
import hashlib

import pytest
from sqlalchemy import select

from ridgecap.accounts.models import RefreshToken
from ridgecap.members.models import Role
from tests.accounts.support import build_auth_headers, create_session, log_out, refresh_session
from tests.support.responses import get_error


async def test_access_token_expires_after_15_minutes(client, clock, session):
    clock.advance_time(minutes=15)

    response = await client.get("/auth/me", headers=build_auth_headers(session))

    assert get_error(response) == (401, "invalid_token")


async def test_refresh_replaces_an_expired_access_token(client, clock, session):
    clock.advance_time(days=1)

    new_session = (await refresh_session(client, session)).json()

    assert (await client.get("/leads", headers=build_auth_headers(new_session))).status_code == 200


async def test_token_stays_valid_until_its_successor_is_used(client, session):
    await refresh_session(client, session)

    assert (await refresh_session(client, session)).status_code == 200


async def test_using_the_successor_revokes_the_token(client, session):
    successor = (await refresh_session(client, session)).json()

    await refresh_session(client, successor)

    assert get_error(await refresh_session(client, session)) == (401, "invalid_token")


@pytest.mark.parametrize("kept_index", [0, 1])
async def test_either_result_of_concurrent_refreshes_is_valid(client, session, kept_index):
    responses = await asyncio.gather(refresh_session(client, session), refresh_session(client, session))

    assert (await refresh_session(client, responses[kept_index].json())).status_code == 200


async def test_refresh_token_expires_after_90_days(client, clock, session):
    clock.advance_time(days=90)

    assert get_error(await refresh_session(client, session)) == (401, "invalid_token")


async def test_refresh_reports_the_current_role(client, factory, member, session):
    await factory.update_row(member, role=Role.SUPERVISOR)

    assert (await refresh_session(client, session)).json()["membership"]["role"] == "supervisor"


async def test_refresh_of_a_deactivated_member_is_refused(client, factory, member, session):
    await factory.update_row(member, active=False)

    assert get_error(await refresh_session(client, session)) == (401, "member_deactivated")


@pytest.mark.parametrize("token", ["", "not a token", "é.\x00.é"])
async def test_malformed_refresh_token_is_refused(client, token):
    assert get_error(await refresh_session(client, {"refreshToken": token})) == (401, "invalid_token")


async def test_access_token_is_not_a_refresh_token(client, session):
    response = await refresh_session(client, {"refreshToken": session["accessToken"]})

    assert get_error(response) == (401, "invalid_token")


async def test_refresh_token_is_not_an_access_token(client, session):
    response = await client.get("/auth/me", headers={"Authorization": f"Bearer {session['refreshToken']}"})

    assert get_error(response) == (401, "invalid_token")


async def test_refresh_token_is_stored_hashed(resources, member, session):
    query = select(RefreshToken.token_hash).where(RefreshToken.member_id == member.id)

    async with resources.create_read_session() as database_session:
        stored_value = await database_session.scalar(query)

    assert stored_value == hashlib.sha256(session["refreshToken"].encode()).hexdigest()


async def test_logout_revokes_every_token_of_the_login_session(client, session):
    successor = (await refresh_session(client, session)).json()

    await log_out(client, successor)

    assert get_error(await refresh_session(client, session)) == (401, "invalid_token")
    assert get_error(await refresh_session(client, successor)) == (401, "invalid_token")


async def test_logout_leaves_other_devices_signed_in(client, resources, account, member, session):
    other_device_session = await create_session(resources, account, member)

    await log_out(client, session)

    assert (await refresh_session(client, other_device_session)).status_code == 200


async def test_repeated_logout_succeeds(client, session):
    await log_out(client, session)

    assert (await log_out(client, session)).status_code == 204
