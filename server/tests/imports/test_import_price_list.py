import pytest

from tests.support.spreadsheets import list_outcomes, post_import

HEADER = "Code,Description,Price,Section\n"


async def import_rows(client, rows):
    return list_outcomes((await post_import(client, "priceList", HEADER + rows)).json())


async def list_items(client):
    items = (await client.get("/sync")).json()["records"]["priceListItem"]
    return sorted((item["description"], item["unitPrice"], item["section"]) for item in items)


async def test_importing_twice_makes_no_duplicates(sales_client):
    rows = "T1,Tap,90,Bath\n,Oven,900,Kitchen"
    await import_rows(sales_client, rows)

    assert await import_rows(sales_client, rows) == [(2, "existing"), (3, "existing")]


@pytest.mark.parametrize("row", ["T1,Tap,95,Bath", ",Tap,95,Bath", ",Tap,95,"])
async def test_new_price_updates_the_item(sales_client, row):
    await import_rows(sales_client, "T1,Tap,90,Bath")

    outcomes = await import_rows(sales_client, row)

    assert outcomes == [(2, "updated", "previous_value")]
    assert await list_items(sales_client) == [("Tap", "95.00", "Bath")]


@pytest.mark.parametrize(
    "rows", ["T1,Tap,90,Bath\nT2,Tap,95,Bath", ",Labour,90,Plumbing\n,Labour,95,Electrical"]
)
async def test_items_can_share_a_description(sales_client, rows):
    assert await import_rows(sales_client, rows) == [(2, "created"), (3, "created")]


async def test_code_with_two_prices_fails_the_second_row(sales_client):
    outcomes = await import_rows(sales_client, "T1,Tap,90,Bath\nt1,Tap,95,Bath")

    assert outcomes == [(2, "created"), (3, "failed", "conflicting_row")]
