from tests.messages.support import mark_read, send_message


async def test_marker_advances_to_the_message(job, customer_client, supervisor_client):
    await mark_read(supervisor_client, await send_message(customer_client, job))

    marker = await mark_read(supervisor_client, await send_message(customer_client, job))

    assert marker["messageNumber"] == 2


async def test_replayed_marker_does_not_move_back(job, customer_client, supervisor_client):
    first_message = await send_message(customer_client, job)
    await mark_read(supervisor_client, await send_message(customer_client, job))

    marker = await mark_read(supervisor_client, first_message)

    assert marker["messageNumber"] == 2


async def test_sending_does_not_mark_earlier_messages_read(job, customer_client, supervisor_client):
    await send_message(supervisor_client, job)

    await send_message(customer_client, job)

    assert (await customer_client.get("/portal")).json()["readMarker"] == []


async def test_marker_reaches_the_members_other_phones(job, customer_client, supervisor_client):
    marker = await mark_read(supervisor_client, await send_message(customer_client, job))

    assert (await supervisor_client.get("/sync")).json()["records"]["readMarker"] == [marker]


async def test_marker_is_hidden_from_colleagues(job, customer_client, supervisor_client, admin_client):
    await mark_read(supervisor_client, await send_message(customer_client, job))

    assert (await admin_client.get("/sync")).json()["records"]["readMarker"] == []
