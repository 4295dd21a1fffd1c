from datetime import date, timedelta

import pytest

from ridgecap.jobs.models import JobStatus
from ridgecap.members.models import Role
from tests.messages.support import insert_message, list_messages, send_message
from tests.sync.support import pull_all_pages


@pytest.fixture
async def closed_job(factory, job):
    dates = {"handover_date": date(2025, 1, 1), "maintenance_ends_on": date(2026, 1, 1)}
    await factory.update_row(job, status=JobStatus.CLOSED, **dates)
    return job


@pytest.fixture
async def old_message(factory, closed_job, supervisor):
    return await insert_message(factory, closed_job, supervisor, created_at=factory.now - timedelta(days=31))


async def list_synced_texts(client):
    return [message["text"] for message in (await client.get("/sync")).json()["records"]["message"]]


async def test_portal_holds_the_newest_100_messages_of_each_job(
    factory, job, sales, customer, customer_client
):
    await insert_message(factory, await factory.create_job(sales, customer), sales)
    for number in range(1, 103):
        await insert_message(factory, job, sales, number=number)

    messages = (await customer_client.get("/portal")).json()["message"]

    assert sorted(message["number"] for message in messages) == [1, *range(3, 103)]


async def test_portal_omits_another_customers_messages(factory, job, sales, other_customer_client):
    await insert_message(factory, job, sales)

    assert (await other_customer_client.get("/portal")).json()["message"] == []


@pytest.mark.parametrize(("role", "is_named"), [(Role.ADMIN, True), (Role.CUSTOMER, False)])
async def test_portal_names_a_staff_author_but_not_a_former_owner(
    factory, company, job, customer_client, role, is_named
):
    await insert_message(factory, job, await factory.create_member(company, role, name="Arjun Nair"))

    members = (await customer_client.get("/portal")).json()["portalMember"]

    assert ("Arjun Nair" in [member["name"] for member in members]) is is_named


async def test_sync_omits_old_messages_of_a_closed_job(old_message, supervisor_client):
    assert await list_synced_texts(supervisor_client) == []


async def test_old_message_adds_no_page_to_a_first_sync(factory, closed_job, supervisor, supervisor_client):
    page_count = len(await pull_all_pages(supervisor_client, limit=1))

    await insert_message(factory, closed_job, supervisor, created_at=factory.now - timedelta(days=31))

    assert len(await pull_all_pages(supervisor_client, limit=1)) == page_count


async def test_old_messages_of_a_closed_job_load_on_demand(old_message, closed_job, supervisor_client):
    messages = await list_messages(supervisor_client, closed_job)

    assert [message["id"] for message in messages] == [str(old_message.id)]


async def test_message_sent_after_closing_reaches_staff(closed_job, customer_client, supervisor_client):
    await send_message(customer_client, closed_job, "The roof leaks")

    assert await list_synced_texts(supervisor_client) == ["The roof leaks"]
