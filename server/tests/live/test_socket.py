"""The sockets are on a second app, which shares only the database with the app that takes the writes."""

import json
from contextlib import AsyncExitStack

import pytest
from sqlalchemy import text
from websockets.asyncio.client import connect

from ridgecap.app import create_app
from ridgecap.live.hub import LISTENER_APPLICATION_NAME
from tests.support.authentication import MemberAuth
from tests.support.sockets import receive_event, receive_message, serve_app, wait_for_close_code


@pytest.fixture
def second_app(settings, clock):
    return create_app(settings, clock)


@pytest.fixture
async def open_socket(second_app):
    async with serve_app(second_app) as url, AsyncExitStack() as stack:

        async def open_with_token(token):
            socket = await stack.enter_async_context(connect(url))
            await socket.send(json.dumps({"token": token}))
            return socket

        yield open_with_token


@pytest.fixture
def subscribe_member(open_socket, resources):
    async def subscribe(member):
        socket = await open_socket(MemberAuth(member, resources).create_token())
        assert await receive_message(socket) == {"type": "records_changed"}
        return socket

    return subscribe


async def test_write_signals_socket_on_another_app(subscribe_member, admin, sales_client, lead):
    socket = await subscribe_member(admin)

    await sales_client.patch(f"/leads/{lead.id}", json={"name": "Amara"})

    assert await receive_message(socket) == {"type": "records_changed"}


async def test_recipient_receives_event(subscribe_member, factory, customer, supervisor_client, job):
    stage = await factory.create_stage(job)
    socket = await subscribe_member(customer)

    await supervisor_client.put(f"/stages/{stage.id}/checklist/{stage.checklist[0].id}", json={"done": True})

    assert (await receive_event(socket))["kind"] == "stage_started"


async def test_invalid_token_closes_socket(open_socket):
    socket = await open_socket("not-a-token")

    assert await wait_for_close_code(socket) == 4401


async def test_deactivation_closes_socket(subscribe_member, sales, admin_client):
    socket = await subscribe_member(sales)

    await admin_client.patch(f"/members/{sales.id}", json={"active": False})

    assert await wait_for_close_code(socket) == 4401


async def test_change_made_while_listener_is_down_is_delivered(
    subscribe_member, resources, sales, admin_client
):
    socket = await subscribe_member(sales)
    async with resources.create_read_session() as session:
        statement = text(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE application_name = :name AND datname = current_database()"
        )
        await session.execute(statement, {"name": LISTENER_APPLICATION_NAME})

    await admin_client.patch(f"/members/{sales.id}", json={"active": False})

    assert await wait_for_close_code(socket) == 4401
