import json
from contextlib import AsyncExitStack

import pytest
from websockets.asyncio.client import connect

from ridgecap.app import create_app
from tests.permissions.entry import Entry
from tests.permissions.table import MEMBERS, WRITE_NOTES, Caller
from tests.support.sockets import receive_event, receive_message, serve_app, wait_for_close_code

SHARE_NOTE = Entry(
    "POST /notes", WRITE_NOTES, json={"jobId": "{job.id}", "text": "Frame is up", "sharedWithCustomer": True}
)


@pytest.fixture
async def open_socket(settings, clock):
    async with serve_app(create_app(settings, clock)) as url, AsyncExitStack() as stack:

        async def open_as(scenario, caller):
            is_anonymous = caller is Caller.ANONYMOUS
            message = {} if is_anonymous else {"token": await scenario.get_record("access_token", caller)}
            socket = await stack.enter_async_context(connect(url))
            await socket.send(json.dumps(message))
            return socket

        yield open_as


async def test_every_role_can_subscribe(open_socket, scenario):
    messages = [await receive_message(await open_socket(scenario, caller)) for caller in MEMBERS]

    assert messages == [{"type": "records_changed"}] * 4


@pytest.mark.parametrize("caller", [caller for caller in Caller if caller not in MEMBERS])
async def test_other_callers_are_disconnected(open_socket, scenario, caller):
    socket = await open_socket(scenario, caller)

    assert await wait_for_close_code(socket) == 4401


@pytest.mark.parametrize(
    ("is_same_company", "caller"),
    [(True, Caller.CUSTOMER), (False, Caller.CUSTOMER), (False, Caller.SUPERVISOR)],
)
async def test_change_outside_the_scope_sends_no_message(
    open_socket,
    send_request,
    scenario,
    other_customer_scenario,
    other_company_scenario,
    is_same_company,
    caller,
):
    other_scenario = other_customer_scenario if is_same_company else other_company_scenario
    socket, other_socket = await open_socket(scenario, caller), await open_socket(other_scenario, caller)
    await receive_message(socket)
    await receive_message(other_socket)

    await send_request(other_scenario, SHARE_NOTE, Caller.ADMIN)
    await receive_event(other_socket)
    # A message about the other change would arrive before the two about this one.
    own_note = (await send_request(scenario, SHARE_NOTE, Caller.ADMIN)).json()

    assert await receive_message(socket) == {"type": "records_changed"}
    assert (await receive_message(socket))["event"]["subjectId"] == own_note["id"]
