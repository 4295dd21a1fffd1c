import pytest

SLAB = {"description": "Slab", "qty": "1", "unit": "each", "unitPrice": "100.00"}


@pytest.fixture
async def quote_id(sales_client, lead):
    response = await sales_client.post("/quotes", json={"leadId": str(lead.id), "items": [SLAB]})
    return response.json()["id"]


async def fetch_cursor(client):
    return (await client.get("/sync")).json()["latestCursor"]


async def pull_descriptions(client, cursor, *, omit_unchanged_items=True):
    params = {"cursor": cursor, "omitUnchangedItems": omit_unchanged_items}
    [quote] = (await client.get("/sync", params=params)).json()["records"]["quote"]
    return quote["items"] and [item["description"] for item in quote["items"]]


async def test_sent_quote_omits_its_unchanged_items(sales_client, quote_id):
    cursor = await fetch_cursor(sales_client)

    await sales_client.post(f"/quotes/{quote_id}/send")

    assert await pull_descriptions(sales_client, cursor) is None


async def test_unchanged_items_are_included_by_default(sales_client, quote_id):
    cursor = await fetch_cursor(sales_client)

    await sales_client.post(f"/quotes/{quote_id}/send")

    assert await pull_descriptions(sales_client, cursor, omit_unchanged_items=False) == ["Slab"]


async def test_new_quote_includes_its_items(sales_client, lead):
    cursor = await fetch_cursor(sales_client)

    await sales_client.post("/quotes", json={"leadId": str(lead.id), "items": [SLAB]})

    assert await pull_descriptions(sales_client, cursor) == ["Slab"]


async def test_items_edited_before_a_later_change_are_included(sales_client, quote_id):
    cursor = await fetch_cursor(sales_client)

    await sales_client.patch(f"/quotes/{quote_id}", json={"items": [SLAB | {"description": "Frame"}]})
    await sales_client.post(f"/quotes/{quote_id}/send")

    assert await pull_descriptions(sales_client, cursor) == ["Frame"]


async def test_removal_of_every_item_is_included(sales_client, quote_id):
    cursor = await fetch_cursor(sales_client)

    await sales_client.patch(f"/quotes/{quote_id}", json={"items": []})

    assert await pull_descriptions(sales_client, cursor) == []


async def test_items_without_a_sequence_are_included(factory, sales_client, lead):
    quote = await factory.create_quote(lead)
    cursor = await fetch_cursor(sales_client)

    await sales_client.post(f"/quotes/{quote.id}/send")

    assert await pull_descriptions(sales_client, cursor) == ["Base house"]
