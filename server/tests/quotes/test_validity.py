import pytest

from tests.quotes.builders import create_draft, send_new_version
from tests.quotes.pdf_text import download_text
from tests.support.responses import get_error

# Either side of the midnight that ends 10 March in Melbourne.
LAST_VALID_MINUTE = "2027-03-10T12:59Z"
FIRST_EXPIRED_MINUTE = "2027-03-10T13:00Z"


@pytest.fixture
async def quote(sales_client, lead):
    return await send_new_version(sales_client, lead, validUntil="2027-03-10")


async def post_extension(client, quote, valid_until):
    return await client.post(f"/quotes/{quote['id']}/extend", json={"validUntil": valid_until})


async def test_quote_is_accepted_on_its_last_day(customer_client, clock, quote):
    clock.set_time(LAST_VALID_MINUTE)

    assert (await customer_client.post(f"/quotes/{quote['id']}/accept")).json()["status"] == "accepted"


async def test_expired_quote_is_refused(customer_client, clock, quote):
    clock.set_time(FIRST_EXPIRED_MINUTE)

    assert get_error(await customer_client.post(f"/quotes/{quote['id']}/accept")) == (422, "quote_expired")


async def test_extended_quote_is_accepted(sales_client, customer_client, clock, quote):
    clock.set_time(FIRST_EXPIRED_MINUTE)

    await post_extension(sales_client, quote, "2027-03-11")

    assert (await customer_client.post(f"/quotes/{quote['id']}/accept")).json()["status"] == "accepted"


async def test_extension_cannot_shorten_validity(sales_client, quote):
    assert get_error(await post_extension(sales_client, quote, "2027-03-09")) == (
        422,
        "valid_until_not_later",
    )


async def test_extension_to_a_past_date_is_refused(sales_client, clock, quote):
    clock.set_time("2027-03-20T00:00Z")

    assert get_error(await post_extension(sales_client, quote, "2027-03-15")) == (422, "valid_until_past")


async def test_repeated_extension_succeeds_after_acceptance(sales_client, customer_client, quote):
    await post_extension(sales_client, quote, "2027-03-20")
    await customer_client.post(f"/quotes/{quote['id']}/accept")

    assert (await post_extension(sales_client, quote, "2027-03-20")).status_code == 200


async def test_draft_cannot_be_extended(sales_client, draft):
    assert get_error(await post_extension(sales_client, draft, "2027-03-20")) == (422, "quote_not_sent")


async def test_draft_with_a_past_date_cannot_be_sent(sales_client, lead):
    draft = await create_draft(sales_client, lead, validUntil="2027-02-28")

    assert get_error(await sales_client.post(f"/quotes/{draft['id']}/send")) == (422, "valid_until_past")


async def test_pdf_shows_the_last_day(sales_client, quote):
    assert "Valid until 10 March 2027" in await download_text(sales_client, quote)
