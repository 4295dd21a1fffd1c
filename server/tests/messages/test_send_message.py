import asyncio

import pytest

from tests.files.builders import build_photo, upload_file
from tests.messages.support import list_messages, send_message
from tests.support.responses import get_error


@pytest.fixture
def list_notified_roles(job, admin_client, sales_client, supervisor_client, customer_client):
    clients = {
        "admin": admin_client,
        "sales": sales_client,
        "supervisor": supervisor_client,
        "customer": customer_client,
    }

    async def list_roles():
        return [
            role for role, client in clients.items() if (await list_messages(client, job))[0]["isRecipient"]
        ]

    return list_roles


async def test_thread_lists_both_sides_newest_first(job, customer_client, supervisor_client):
    await send_message(customer_client, job, "When is the slab poured?")
    await send_message(supervisor_client, job, "On Friday")

    messages = await list_messages(customer_client, job)

    assert [message["text"] for message in messages] == ["On Friday", "When is the slab poured?"]


async def test_concurrent_messages_get_consecutive_numbers(job, customer_client):
    messages = await asyncio.gather(*(send_message(customer_client, job) for _ in range(4)))

    assert sorted(message["number"] for message in messages) == [1, 2, 3, 4]


async def test_message_written_offline_is_numbered_on_arrival(job, customer_client, supervisor_client):
    await send_message(customer_client, job)

    message = await send_message(supervisor_client, job, occurredAt="2026-01-05T01:00:00Z")

    assert (message["number"], message["occurredAt"][:10]) == (2, "2026-01-05")


async def test_blank_message_is_refused(job, customer_client):
    response = await customer_client.post("/messages", json={"jobId": str(job.id), "text": "  "})

    assert get_error(response) == (422, "message_empty")


async def test_customer_can_read_a_photo_that_staff_sent(job, supervisor_client, customer_client):
    path = await upload_file(supervisor_client, build_photo())
    await send_message(supervisor_client, job, "", photoPaths=[path])

    assert (await customer_client.get(path)).status_code == 200


async def test_message_records_no_event(job, customer_client):
    await send_message(customer_client, job)

    assert (await customer_client.get("/events")).json()["items"] == []


async def test_staff_message_notifies_the_customer(job, admin_client, list_notified_roles):
    await send_message(admin_client, job)

    assert await list_notified_roles() == ["customer"]


async def test_customer_message_notifies_the_supervisor(job, customer_client, list_notified_roles):
    await send_message(customer_client, job)

    assert await list_notified_roles() == ["supervisor"]


async def test_reply_also_notifies_staff_who_have_written(
    job, sales_client, customer_client, list_notified_roles
):
    await send_message(sales_client, job)

    await send_message(customer_client, job)

    assert await list_notified_roles() == ["sales", "supervisor"]


async def test_seller_and_admins_are_notified_when_the_job_has_no_supervisor(
    factory, job, customer_client, list_notified_roles
):
    await factory.update_row(job, supervisor_id=None)

    await send_message(customer_client, job)

    assert await list_notified_roles() == ["admin", "sales"]
