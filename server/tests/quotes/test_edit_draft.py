from tests.quotes.builders import build_item, create_draft, list_statuses
from tests.support.responses import get_error


async def test_discount_edit_recalculates_total(sales_client, draft):
    response = await sales_client.patch(f"/quotes/{draft['id']}", json={"discount": "200"})

    assert (response.json()["subtotal"], response.json()["total"]) == ("1000.00", "800.00")


async def test_items_edit_replaces_the_list(sales_client, lead):
    slab, frame = build_item(description="Slab"), build_item(description="Frame")
    quote = await create_draft(sales_client, lead, items=[slab, frame])

    await sales_client.patch(f"/quotes/{quote['id']}", json={"items": [build_item(description="Roof"), slab]})

    items = (await sales_client.get(f"/quotes/{quote['id']}")).json()["items"]
    assert [item["description"] for item in items] == ["Roof", "Slab"]


async def test_description_edit_is_replicated(sales_client, draft):
    cursor = (await sales_client.get("/sync")).json()["cursor"]

    await sales_client.patch(f"/quotes/{draft['id']}", json={"items": [build_item(description="Roof")]})

    [quote] = (await sales_client.get("/sync", params={"cursor": cursor})).json()["records"]["quote"]
    assert quote["items"][0]["description"] == "Roof"


async def test_expected_decimals_are_compared_by_value(sales_client, lead):
    item = build_item(qty="2.000")
    quote = await create_draft(sales_client, lead, items=[item])
    edit = {"items": [item | {"qty": "3"}], "expectedValues": {"items": [item | {"qty": "2"}]}}

    response = await sales_client.patch(f"/quotes/{quote['id']}", json=edit)

    assert response.json()["total"] == "3000.00"


async def test_omitted_unit_is_compared_as_empty(sales_client, lead):
    item = build_item()
    del item["unit"]
    quote = await create_draft(sales_client, lead, items=[item])

    response = await sales_client.patch(
        f"/quotes/{quote['id']}", json={"items": [], "expectedValues": {"items": [item]}}
    )

    assert response.status_code == 200


async def test_edits_to_different_items_conflict(sales_client, admin_client, lead):
    slab, frame = build_item(), build_item()
    quote = await create_draft(sales_client, lead, items=[slab, frame])
    await admin_client.patch(f"/quotes/{quote['id']}", json={"items": [slab | {"qty": "2"}, frame]})
    edit = {"items": [slab, frame | {"qty": "3"}], "expectedValues": {"items": [slab, frame]}}

    response = await sales_client.patch(f"/quotes/{quote['id']}", json=edit)

    assert get_error(response) == (409, "conflict")


async def test_items_edit_and_discount_edit_merge(sales_client, admin_client, draft):
    await admin_client.patch(f"/quotes/{draft['id']}", json={"items": [build_item(qty="2")]})

    response = await sales_client.patch(
        f"/quotes/{draft['id']}", json={"discount": "50", "expectedValues": {"discount": "0"}}
    )

    assert response.json()["total"] == "1950.00"


async def test_sent_quote_is_not_editable(sales_client, sent_quote):
    response = await sales_client.patch(f"/quotes/{sent_quote['id']}", json={"discount": "50"})

    assert get_error(response) == (422, "quote_not_draft")


async def test_edit_already_in_place_succeeds_after_sending(sales_client, sent_quote):
    response = await sales_client.patch(f"/quotes/{sent_quote['id']}", json={"discount": "0"})

    assert response.status_code == 200


async def test_deleting_draft_removes_it(sales_client, draft):
    await sales_client.delete(f"/quotes/{draft['id']}")

    assert await list_statuses(sales_client) == []


async def test_sent_quote_cannot_be_deleted(sales_client, sent_quote):
    response = await sales_client.delete(f"/quotes/{sent_quote['id']}")

    assert get_error(response) == (422, "quote_not_draft")
