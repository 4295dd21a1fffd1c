import asyncio

from sqlalchemy import text

from ridgecap.members.models import Member, Role
from ridgecap.transactions.transaction import lock_company, open_transaction
from tests.support.responses import get_error


async def test_request_without_token_is_refused(anonymous_client):
    response = await anonymous_client.get("/leads")

    assert get_error(response) == (401, "invalid_token")


async def test_deactivation_applies_to_issued_tokens(factory, sales, sales_client):
    await factory.update_row(sales, active=False)

    response = await sales_client.get("/leads")

    assert get_error(response) == (401, "member_deactivated")


async def test_role_change_applies_to_issued_tokens(factory, sales, sales_client, lead):
    await factory.update_row(sales, role=Role.SUPERVISOR)

    response = await sales_client.delete(f"/leads/{lead.id}")

    assert get_error(response) == (403, "forbidden")


async def test_write_that_waited_behind_deactivation_is_refused(
    resources, company, sales, sales_client, lead
):
    waiting_lock_query = text(
        "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    async with open_transaction(resources) as session:
        await lock_company(session, company.id)
        write = asyncio.create_task(sales_client.delete(f"/leads/{lead.id}"))
        while not await session.scalar(waiting_lock_query):
            pass
        (await session.get_one(Member, sales.id)).active = False

    assert get_error(await write) == (401, "member_deactivated")
