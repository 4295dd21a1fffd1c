from datetime import date, timedelta
from uuid import uuid4

from ridgecap.leads.models import LeadStatus
from tests.support.responses import get_error


async def log_call(client, lead, **body):
    return (await client.post(f"/leads/{lead.id}/calls", json={"outcome": "no_answer", **body})).json()


async def list_statuses(client, lead):
    return [entry["status"] for entry in (await client.get(f"/leads/{lead.id}")).json()["history"]]


async def test_call_is_added_to_the_history(sales, sales_client, lead):
    [entry] = (await log_call(sales_client, lead, note="Try after 5 pm"))["history"]

    assert (entry["callOutcome"], entry["note"], entry["actorId"]) == (
        "no_answer",
        "Try after 5 pm",
        str(sales.id),
    )


async def test_call_sets_the_next_follow_up(sales_client, lead):
    assert (await log_call(sales_client, lead, followUpOn="2027-06-01"))["followUpOn"] == "2027-06-01"


async def test_speaking_to_a_new_lead_sets_contacted(sales_client, lead):
    assert (await log_call(sales_client, lead, outcome="spoke"))["status"] == "contacted"


async def test_replayed_call_is_recorded_once(sales_client, lead):
    call_id = str(uuid4())
    await log_call(sales_client, lead, id=call_id)

    assert len((await log_call(sales_client, lead, id=call_id))["history"]) == 1


async def test_older_queued_call_keeps_the_follow_up_of_a_later_call(clock, sales_client, lead):
    await log_call(sales_client, lead, followUpOn="2027-06-01")
    yesterday = (clock() - timedelta(days=1)).isoformat()

    record = await log_call(sales_client, lead, followUpOn="2027-05-01", occurredAt=yesterday)

    assert (record["followUpOn"], len(record["history"])) == ("2027-06-01", 2)


async def test_losing_a_lead_records_the_reason(sales_client, lead):
    response = await sales_client.patch(f"/leads/{lead.id}", json={"status": "lost", "lostReason": "Price"})

    [entry] = response.json()["history"]
    assert (response.json()["lostReason"], entry["status"], entry["note"]) == ("Price", "lost", "Price")


async def test_losing_a_lead_clears_its_follow_up(factory, sales, sales_client):
    lead = await factory.create_lead(sales, follow_up_on=date(2027, 6, 1))

    response = await sales_client.patch(f"/leads/{lead.id}", json={"status": "lost"})

    assert response.json()["followUpOn"] is None


async def test_reopening_a_lead_clears_the_lost_reason(factory, sales, sales_client):
    lead = await factory.create_lead(sales, status=LeadStatus.LOST, lost_reason="Price")

    response = await sales_client.patch(f"/leads/{lead.id}", json={"status": "contacted"})

    assert response.json()["lostReason"] is None


async def test_editing_details_adds_no_history(sales_client, lead):
    response = await sales_client.patch(f"/leads/{lead.id}", json={"notes": "Corner block"})

    assert response.json()["history"] == []


async def test_sending_a_quote_is_recorded(factory, sales_client, lead):
    quote = await factory.create_quote(lead)

    await sales_client.post(f"/quotes/{quote.id}/send", json={})

    assert await list_statuses(sales_client, lead) == ["quoted"]


async def test_accepting_a_quote_is_recorded(factory, sales_client, customer, customer_client, lead):
    quote = await factory.create_sent_quote(lead, customer)

    await customer_client.post(f"/quotes/{quote.id}/accept")

    assert await list_statuses(sales_client, lead) == ["won"]


async def test_supervisor_cannot_log_a_call(supervisor_client, lead):
    response = await supervisor_client.post(f"/leads/{lead.id}/calls", json={"outcome": "spoke"})

    assert get_error(response) == (403, "forbidden")
