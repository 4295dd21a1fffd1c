from datetime import date

import pytest

from ridgecap.leads.models import LeadStatus
from tests.support.responses import get_error, list_ids


async def test_list_filters_by_status(factory, sales, sales_client, lead):
    lost_lead = await factory.create_lead(sales, status=LeadStatus.LOST)

    response = await sales_client.get("/leads", params={"status": "lost"})

    assert list_ids(response.json()["items"]) == [str(lost_lead.id)]


async def test_search_ignores_case(factory, sales, sales_client, lead):
    matching_lead = await factory.create_lead(sales, name="Amara Okafor")

    response = await sales_client.get("/leads", params={"search": "OKAF"})

    assert list_ids(response.json()["items"]) == [str(matching_lead.id)]


async def test_search_treats_wildcards_as_text(sales_client, lead):
    response = await sales_client.get("/leads", params={"search": "%"})

    assert response.json()["items"] == []


async def test_next_offset_leads_to_older_leads(factory, clock, sales, sales_client, lead):
    clock.advance_time(minutes=1)
    await factory.create_lead(sales)
    first_page = (await sales_client.get("/leads", params={"limit": 1})).json()

    response = await sales_client.get("/leads", params={"limit": 1, "offset": first_page["nextOffset"]})

    assert (list_ids(response.json()["items"]), response.json()["nextOffset"]) == ([str(lead.id)], None)


async def test_lead_of_another_company_is_not_found(other_company_client, lead):
    response = await other_company_client.get(f"/leads/{lead.id}")

    assert get_error(response) == (404, "not_found")


async def test_customer_cannot_list_leads(customer_client):
    response = await customer_client.get("/leads")

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("timestamp", ["2027-03-01T00:00:00Z", "2027-03-01T23:04:05.000120+11:00"])
async def test_list_serializes_a_lead_as_get_does(factory, clock, sales, sales_client, timestamp):
    clock.set_time(timestamp)
    text = 'Đường "Mẫu" \\ 示例\n\t🏠'
    lead = await factory.create_lead(sales, notes=text, phone=None, follow_up_on=date(2027, 3, 5))

    [listed_lead] = (await sales_client.get("/leads")).json()["items"]

    assert listed_lead | {"history": []} == (await sales_client.get(f"/leads/{lead.id}")).json()


async def test_search_matches_a_backslash_and_an_underscore(factory, sales, sales_client, lead):
    matching_lead = await factory.create_lead(sales, site_address="Lot 4\\7_b")

    response = await sales_client.get("/leads", params={"search": "4\\7_"})

    assert list_ids(response.json()["items"]) == [str(matching_lead.id)]
