import pytest

from tests.quotes.builders import build_item, create_draft, pull_records
from tests.support.responses import get_error

ITEM = build_item(section="Base house")


@pytest.fixture
async def template_path(sales_client):
    response = await sales_client.post("/house-templates", json={"name": "Acacia 24", "items": [ITEM]})
    return f"/house-templates/{response.raise_for_status().json()['id']}"


@pytest.mark.usefixtures("template_path")
async def test_template_is_replicated_with_its_items(supervisor_client):
    [template] = await pull_records(supervisor_client, "houseTemplate")

    assert template["items"] == [ITEM | {"kind": "standard", "qty": "1.000", "unitPrice": "1000.00"}]


async def test_items_are_replaced_when_they_match_expected_values(sales_client, template_path):
    body = {"items": [ITEM | {"qty": "2"}], "expectedValues": {"items": [ITEM]}}

    response = await sales_client.patch(template_path, json=body)

    assert response.json()["items"][0]["qty"] == "2.000"


async def test_stale_items_edit_conflicts(sales_client, template_path):
    body = {"items": [ITEM | {"qty": "2"}], "expectedValues": {"items": []}}

    assert get_error(await sales_client.patch(template_path, json=body)) == (409, "conflict")


async def test_renaming_keeps_the_items(sales_client, template_path):
    template = (await sales_client.patch(template_path, json={"name": "Acacia 25"})).json()

    assert (template["name"], len(template["items"])) == ("Acacia 25", 1)


async def test_repeated_item_id_is_refused(sales_client):
    response = await sales_client.post("/house-templates", json={"name": "Hakea", "items": [ITEM, ITEM]})

    assert get_error(response) == (422, "duplicate_item_id")


async def test_price_change_does_not_alter_a_quote(sales_client, lead, template_path):
    template = (await sales_client.get(template_path)).json()
    quote = await create_draft(sales_client, lead, items=template["items"])

    await sales_client.patch(template_path, json={"items": [ITEM | {"unitPrice": "5"}]})

    assert (await sales_client.get(f"/quotes/{quote['id']}")).json()["items"][0]["unitPrice"] == "1000.00"


async def test_deleted_template_is_not_listed(sales_client, template_path):
    await sales_client.delete(template_path)

    assert (await sales_client.get("/house-templates")).json()["items"] == []


async def test_supervisor_cannot_delete(supervisor_client, template_path):
    assert get_error(await supervisor_client.delete(template_path)) == (403, "forbidden")


async def test_customer_cannot_read(customer_client, template_path):
    assert get_error(await customer_client.get(template_path)) == (403, "forbidden")


async def test_other_company_cannot_read(other_company_client, template_path):
    assert get_error(await other_company_client.get(template_path)) == (404, "not_found")
