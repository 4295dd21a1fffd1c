import asyncio

from tests.quotes.builders import create_draft, list_statuses, pull_records, send_new_version
from tests.support.responses import get_error


async def test_accepting_records_status_and_time(customer_client, clock, sent_quote):
    clock.advance_time(days=1)

    quote = (await customer_client.post(f"/quotes/{sent_quote['id']}/accept")).json()

    assert (quote["status"], quote["respondedAt"]) == ("accepted", "2027-03-02T00:00:00.000000Z")


async def test_accepting_sets_lead_to_won(customer_client, sales_client, lead, sent_quote):
    await customer_client.post(f"/quotes/{sent_quote['id']}/accept")

    assert (await sales_client.get(f"/leads/{lead.id}")).json()["status"] == "won"


async def test_accepting_supersedes_later_draft(customer_client, sales_client, lead, sent_quote):
    await create_draft(sales_client, lead)

    await customer_client.post(f"/quotes/{sent_quote['id']}/accept")

    assert await list_statuses(sales_client) == [(2, "superseded"), (1, "accepted")]


async def test_concurrent_accepts_record_one_event(customer_client, sales_client, sent_quote):
    await asyncio.gather(*(customer_client.post(f"/quotes/{sent_quote['id']}/accept") for _ in range(2)))

    events = await pull_records(sales_client, "event")
    assert sorted(event["kind"] for event in events) == ["quote_accepted", "quote_sent"]


async def test_declining_records_reason(customer_client, sent_quote):
    response = await customer_client.post(f"/quotes/{sent_quote['id']}/decline", json={"reason": "Too dear"})

    assert (response.json()["status"], response.json()["declineReason"]) == ("declined", "Too dear")


async def test_decline_event_carries_reason(customer_client, sales_client, sent_quote):
    await customer_client.post(f"/quotes/{sent_quote['id']}/decline", json={"reason": "Too dear"})

    events = {event["kind"]: event for event in await pull_records(sales_client, "event")}
    assert events["quote_declined"]["details"]["reason"] == "Too dear"


async def test_declining_requires_reason(customer_client, sent_quote):
    response = await customer_client.post(f"/quotes/{sent_quote['id']}/decline", json={"reason": " "})

    assert response.json()["fields"] == {"reason": "string_too_short"}


async def test_declined_quote_cannot_be_accepted(customer_client, sent_quote):
    await customer_client.post(f"/quotes/{sent_quote['id']}/decline", json={"reason": "Too dear"})

    response = await customer_client.post(f"/quotes/{sent_quote['id']}/accept")

    assert get_error(response) == (422, "quote_not_sent")


async def test_accepted_quote_cannot_be_declined(customer_client, sent_quote):
    await customer_client.post(f"/quotes/{sent_quote['id']}/accept")

    response = await customer_client.post(f"/quotes/{sent_quote['id']}/decline", json={"reason": "Too dear"})

    assert get_error(response) == (422, "quote_not_sent")


async def test_quote_of_lost_lead_cannot_be_accepted(customer_client, sales_client, lead, sent_quote):
    await sales_client.patch(f"/leads/{lead.id}", json={"status": "lost"})

    response = await customer_client.post(f"/quotes/{sent_quote['id']}/accept")

    assert get_error(response) == (422, "quote_not_sent")


async def test_replaced_version_cannot_be_accepted(customer_client, sales_client, lead, sent_quote):
    await send_new_version(sales_client, lead)

    response = await customer_client.post(f"/quotes/{sent_quote['id']}/accept")

    assert get_error(response) == (404, "not_found")


async def test_another_customer_cannot_accept(other_customer_client, sent_quote):
    response = await other_customer_client.post(f"/quotes/{sent_quote['id']}/accept")

    assert get_error(response) == (404, "not_found")


async def test_staff_cannot_accept(admin_client, sent_quote):
    response = await admin_client.post(f"/quotes/{sent_quote['id']}/accept")

    assert get_error(response) == (403, "forbidden")
