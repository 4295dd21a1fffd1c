import pytest

from tests.quotes.builders import build_item, send_new_version
from tests.quotes.pdf_text import download_text

HIDDEN_AMOUNTS = ["431.17", "862.34", "77.19"]


@pytest.fixture
async def quote(sales_client, lead):
    items = [
        build_item(section="House", qty="2", unitPrice="431.17"),
        build_item(section="Credits", kind="credit", unitPrice="77.19"),
        build_item(section="Kitchen", kind="prime_cost", description="Oven", unitPrice="900"),
        build_item(section="Site", kind="provisional_sum", description="Rock", unitPrice="300"),
    ]
    return await send_new_version(sales_client, lead, items=items, hideLinePrices=True)


def list_leaked_amounts(text):
    return [amount for amount in HIDDEN_AMOUNTS if amount in text]


async def list_unit_prices(client, quote):
    return [item["unitPrice"] for item in (await client.get(f"/quotes/{quote['id']}")).json()["items"]]


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/quotes", None),
        ("GET", "/quotes/{id}", None),
        ("GET", "/portal", None),
        ("POST", "/quotes/{id}/accept", None),
        ("POST", "/quotes/{id}/decline", {"reason": "Too dear"}),
    ],
)
async def test_customer_response_has_no_hidden_price(customer_client, quote, method, path, body):
    response = await customer_client.request(method, path.format(id=quote["id"]), json=body)

    assert list_leaked_amounts(response.raise_for_status().text) == []


async def test_customer_gets_allowance_prices(customer_client, quote):
    assert await list_unit_prices(customer_client, quote) == [None, None, "900.00", "300.00"]


async def test_staff_get_every_price_after_acceptance(customer_client, sales_client, quote):
    await customer_client.post(f"/quotes/{quote['id']}/accept")

    assert await list_unit_prices(sales_client, quote) == ["431.17", "77.19", "900.00", "300.00"]


async def test_customer_pdf_has_no_hidden_price(customer_client, quote):
    assert list_leaked_amounts(await download_text(customer_client, quote)) == []


async def test_staff_pdf_has_no_hidden_price(sales_client, quote):
    assert list_leaked_amounts(await download_text(sales_client, quote)) == []


async def test_pdf_shows_allowance_prices(customer_client, quote):
    assert "Oven Prime cost 1 each × 900.00 900.00" in await download_text(customer_client, quote)
