from tests.quotes.builders import create_draft, list_statuses, send_new_version
from tests.support.responses import get_error, list_ids


async def test_list_filters_by_lead(factory, sales, sales_client, lead, draft):
    await create_draft(sales_client, await factory.create_lead(sales))

    response = await sales_client.get("/quotes", params={"leadId": str(lead.id)})

    assert list_ids(response.json()["items"]) == [draft["id"]]


async def test_list_filters_by_status(sales_client, lead, sent_quote):
    await create_draft(sales_client, lead)

    response = await sales_client.get("/quotes", params={"status": "sent"})

    assert list_ids(response.json()["items"]) == [sent_quote["id"]]


async def test_superseded_quote_is_returned_with_items(sales_client, lead, sent_quote):
    await send_new_version(sales_client, lead)

    response = await sales_client.get(f"/quotes/{sent_quote['id']}")

    assert [item["description"] for item in response.json()["items"]] == ["Base house"]


async def test_supervisor_reads_staff_record(supervisor_client, draft):
    response = await supervisor_client.get(f"/quotes/{draft['id']}")

    assert response.json() == draft


async def test_customer_does_not_see_later_draft(sales_client, customer_client, lead, sent_quote):
    await create_draft(sales_client, lead)

    assert await list_statuses(customer_client) == [(1, "sent")]


async def test_customer_record_omits_staff_fields(customer_client, sent_quote):
    quote = (await customer_client.get(f"/quotes/{sent_quote['id']}")).json()

    assert sent_quote.keys() - quote.keys() == {
        "leadId",
        "paperRecordedBy",
        "isBackfilled",
        "createdBy",
        "createdAt",
    }


async def test_customer_list_omits_staff_fields(customer_client, sent_quote):
    [quote] = (await customer_client.get("/quotes")).json()["items"]

    assert "leadId" not in quote


async def test_quote_of_another_customer_is_not_found(other_customer_client, sent_quote):
    response = await other_customer_client.get(f"/quotes/{sent_quote['id']}")

    assert get_error(response) == (404, "not_found")


async def test_quote_of_another_company_is_not_found(other_company_client, sent_quote):
    response = await other_company_client.get(f"/quotes/{sent_quote['id']}")

    assert get_error(response) == (404, "not_found")
