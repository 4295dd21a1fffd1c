import pytest

from tests.support.responses import get_error
from tests.support.spreadsheets import list_outcomes, post_import


@pytest.fixture
async def quote(factory, lead):
    """A draft with the one line "Base house", 1 each at 1000.00."""
    return await factory.create_quote(lead)


def import_rows(client, quote, rows):
    return post_import(client, "quoteLines", f"Description,Qty,Unit,Price\n{rows}", quoteId=quote.id)


async def fetch_total(client, quote):
    return (await client.get(f"/quotes/{quote.id}")).json()["total"]


async def test_lines_and_credits_are_added_to_the_total(sales_client, quote):
    await import_rows(sales_client, quote, "Tiles,1.5,m²,10.03\nOwner's oven,1,each,-200")

    assert await fetch_total(sales_client, quote) == "815.05"


async def test_repeated_line_is_kept_but_not_duplicated_by_a_second_import(sales_client, quote):
    await import_rows(sales_client, quote, "Tap,1,each,90\nTap,1,each,90")

    await import_rows(sales_client, quote, "Tap,1,each,90\nTap,1,each,90")

    assert await fetch_total(sales_client, quote) == "1180.00"


async def test_matching_line_is_updated(sales_client, quote):
    await import_rows(sales_client, quote, "Base house,1,each,1200")

    assert await fetch_total(sales_client, quote) == "1200.00"


async def test_line_that_leaves_the_total_unchanged_is_synced(sales_client, quote):
    cursor = (await sales_client.get("/sync")).json()["cursor"]
    await import_rows(sales_client, quote, "Letterbox,1,each,Included")

    response = await sales_client.get("/sync", params={"cursor": cursor})

    assert len(response.json()["records"]["quote"][0]["items"]) == 2


async def test_rows_past_the_line_limit_fail(sales_client, quote):
    response = await import_rows(sales_client, quote, "Tap,1,each,90\n" * 1000)

    assert list_outcomes(response.json())[-2:] == [(1000, "created"), (1001, "failed", "too_many_lines")]


async def test_sent_quote_is_refused(factory, sales_client, lead, customer):
    sent_quote = await factory.create_sent_quote(lead, customer)

    assert get_error(await import_rows(sales_client, sent_quote, "Tap,1,each,90")) == (422, "quote_not_draft")


async def test_quote_of_another_company_is_not_found(other_company_client, quote):
    assert get_error(await import_rows(other_company_client, quote, "Tap,1,each,90")) == (404, "not_found")


async def test_reported_total_subtracts_a_stored_credit(sales_client, quote):
    await import_rows(sales_client, quote, "Oven,1,each,-200")

    response = await import_rows(sales_client, quote, "Oven,1,each,250")

    assert response.json()["totals"]["amount"] == "-250.00"


async def test_total_over_the_limit_is_refused(sales_client, quote):
    response = await import_rows(sales_client, quote, "Bricks,40000,each,48000")

    assert get_error(response) == (422, "quote_total_too_large")


async def test_total_over_the_limit_is_previewed_so_that_the_mapping_can_change(sales_client, quote):
    content = "Description,Qty,Cost\nBricks,40000,48000"

    response = await post_import(sales_client, "quoteLines", content, "/imports/preview", quoteId=quote.id)

    assert response.json()["totals"]["amount"] == "1920000000.00"
