import pytest

from tests.quotes.builders import pull_records
from tests.support.responses import get_error

PIERS = {"code": "S-10", "description": "Concrete piers", "unit": "m", "unitPrice": "118.5"}


@pytest.fixture
async def item_path(sales_client):
    item = (await sales_client.post("/price-list-items", json=PIERS)).raise_for_status().json()
    return f"/price-list-items/{item['id']}"


async def test_optional_fields_have_defaults(sales_client):
    item = (
        await sales_client.post("/price-list-items", json={"description": "Oven", "unitPrice": "9"})
    ).json()

    assert (item["code"], item["unit"], item["section"], item["kind"]) == (None, "", "", "standard")


@pytest.mark.usefixtures("item_path")
async def test_item_is_replicated_to_staff(supervisor_client):
    [item] = await pull_records(supervisor_client, "priceListItem")

    assert (item["description"], item["unitPrice"]) == ("Concrete piers", "118.50")


@pytest.mark.usefixtures("item_path")
async def test_code_is_unique_ignoring_case(sales_client):
    response = await sales_client.post("/price-list-items", json=PIERS | {"code": "s-10"})

    assert get_error(response) == (422, "price_list_code_in_use")


@pytest.mark.usefixtures("item_path")
async def test_other_company_can_use_the_same_code(other_company_client):
    assert (await other_company_client.post("/price-list-items", json=PIERS)).status_code == 201


async def test_edit_can_repeat_the_items_own_code(sales_client, item_path):
    response = await sales_client.patch(item_path, json={"code": "S-10", "unitPrice": "125"})

    assert response.json()["unitPrice"] == "125.00"


async def test_stale_price_edit_conflicts(sales_client, item_path):
    body = {"unitPrice": "125", "expectedValues": {"unitPrice": "100"}}

    assert get_error(await sales_client.patch(item_path, json=body)) == (409, "conflict")


async def test_deleted_item_is_not_listed(sales_client, item_path):
    await sales_client.delete(item_path)

    assert (await sales_client.get("/price-list-items")).json()["items"] == []


async def test_supervisor_cannot_edit(supervisor_client, item_path):
    assert get_error(await supervisor_client.patch(item_path, json={"unitPrice": "1"})) == (403, "forbidden")


async def test_customer_cannot_read(customer_client, item_path):
    assert get_error(await customer_client.get(item_path)) == (403, "forbidden")


async def test_other_company_cannot_read(other_company_client, item_path):
    assert get_error(await other_company_client.get(item_path)) == (404, "not_found")
