import asyncio

import pytest
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from ridgecap.common import database
from ridgecap.common.database import ConnectionQueue


@pytest.fixture
def queue(monkeypatch):
    monkeypatch.setattr(database, "MAX_CONNECTION_COUNT", 1)
    return ConnectionQueue()


async def test_new_request_does_not_overtake_a_waiting_one(queue):
    served_names = []

    async def serve(name):
        async with queue.reserve_connection():
            served_names.append(name)

    async with queue.reserve_connection():
        waiting_request = asyncio.create_task(serve("waiting"))
        await asyncio.sleep(0)
    await serve("new")
    await waiting_request

    assert served_names == ["waiting", "new"]


async def test_request_times_out_while_every_connection_is_reserved(monkeypatch, queue):
    monkeypatch.setattr(database, "POOL_TIMEOUT_SECONDS", 0)

    async with queue.reserve_connection():
        with pytest.raises(PoolTimeoutError):
            await queue.reserve_connection().__aenter__()
