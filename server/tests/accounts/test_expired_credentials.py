import pytest
from sqlalchemy import func, select

from ridgecap.accounts.models import EmailCode, LoginSession
from ridgecap.accounts.tasks import delete_expired_credentials
from tests.accounts.support import refresh_session


async def count_rows(resources, condition):
    async with resources.create_read_session() as session:
        return await session.scalar(select(func.count()).where(condition))


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(29, 1), (30, 0)])
async def test_email_code_is_deleted_once_expired(
    client, clock, resources, email, elapsed_minutes, expected_count
):
    await client.post("/auth/register/code", json={"email": email})
    clock.advance_time(minutes=elapsed_minutes)

    await delete_expired_credentials(resources)

    assert await count_rows(resources, EmailCode.email == email) == expected_count


async def test_expired_login_session_is_deleted(clock, resources, account, session):
    clock.advance_time(days=90)

    await delete_expired_credentials(resources)

    assert await count_rows(resources, LoginSession.account_id == account.id) == 0


async def test_refresh_extends_the_login_session(client, clock, resources, session):
    clock.advance_time(days=89)
    successor = (await refresh_session(client, session)).json()
    clock.advance_time(days=89)

    await delete_expired_credentials(resources)

    assert (await refresh_session(client, successor)).status_code == 200
