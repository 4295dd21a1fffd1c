import pytest

from tests.quotes.builders import build_item, create_draft, post_quote
from tests.support.responses import get_error


@pytest.fixture
async def company_defaults(factory, company):
    await factory.update_row(
        company,
        quote_inclusions="Driveway",
        quote_exclusions="Fencing",
        quote_terms="5% deposit",
        quote_validity_days=30,
    )


def get_conditions(quote):
    return quote["inclusions"], quote["exclusions"], quote["terms"], quote["validUntil"]


async def test_line_defaults_to_standard_with_no_section(draft):
    assert (draft["items"][0]["kind"], draft["items"][0]["section"]) == ("standard", "")


async def test_lines_of_a_section_are_made_contiguous(sales_client, lead):
    items = [
        build_item(description="Piers", section="Site"),
        build_item(description="Oven", section="Kitchen"),
        build_item(description="Rock", section="Site"),
    ]

    quote = await create_draft(sales_client, lead, items=items)

    assert [item["description"] for item in quote["items"]] == ["Piers", "Rock", "Oven"]


async def test_credit_with_negative_price_is_refused(sales_client, lead):
    response = await post_quote(sales_client, lead, items=[build_item(kind="credit", unitPrice="-1")])

    assert get_error(response) == (422, "invalid_input")


async def test_negative_subtotal_cannot_be_sent(sales_client, lead):
    quote = await create_draft(sales_client, lead, items=[build_item(kind="credit")])

    response = await sales_client.post(f"/quotes/{quote['id']}/send")

    assert get_error(response) == (422, "quote_subtotal_negative")


async def test_credit_does_not_offset_the_amount_limit(sales_client, lead):
    items = [build_item(qty="1000", unitPrice="999999999", kind=kind) for kind in ("standard", "credit")]

    assert get_error(await post_quote(sales_client, lead, items=items)) == (422, "quote_total_too_large")


@pytest.mark.usefixtures("company_defaults")
async def test_omitted_conditions_take_company_defaults(sales_client, lead):
    quote = await create_draft(sales_client, lead)

    assert get_conditions(quote) == ("Driveway", "Fencing", "5% deposit", "2027-03-31")


@pytest.mark.usefixtures("company_defaults")
async def test_blank_conditions_override_company_defaults(sales_client, lead):
    quote = await create_draft(sales_client, lead, inclusions="", exclusions="", terms="", validUntil=None)

    assert get_conditions(quote) == ("", "", "", None)


async def test_draft_conditions_can_be_edited(sales_client, draft):
    changes = {"inclusions": "Blinds", "exclusions": "Pool", "terms": "Net 7", "validUntil": "2027-04-01"}

    response = await sales_client.patch(f"/quotes/{draft['id']}", json=changes)

    assert get_conditions(response.json()) == ("Blinds", "Pool", "Net 7", "2027-04-01")


async def test_sent_terms_cannot_be_edited(sales_client, sent_quote):
    response = await sales_client.patch(f"/quotes/{sent_quote['id']}", json={"terms": "Net 7"})

    assert get_error(response) == (422, "quote_not_draft")
