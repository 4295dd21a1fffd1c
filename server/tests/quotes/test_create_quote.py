import asyncio

import pytest

from ridgecap.members.models import Role
from tests.quotes.builders import build_item, create_draft, post_quote
from tests.support.responses import get_error, list_ids


async def test_first_quote_is_draft_1001_version_1(sales_client, lead):
    quote = await create_draft(sales_client, lead)

    assert (quote["status"], quote["number"], quote["version"]) == ("draft", 1001, 1)


async def test_versions_of_one_lead_share_number(sales_client, lead, draft):
    quote = await create_draft(sales_client, lead)

    assert (quote["number"], quote["version"]) == (1001, 2)


async def test_another_lead_gets_next_number(factory, sales, sales_client, draft):
    quote = await create_draft(sales_client, await factory.create_lead(sales))

    assert (quote["number"], quote["version"]) == (1002, 1)


async def test_number_of_deleted_quote_is_not_reused(factory, sales, sales_client, lead, sent_quote):
    await sales_client.delete(f"/leads/{lead.id}")

    quote = await create_draft(sales_client, await factory.create_lead(sales))

    assert quote["number"] == 1002


async def test_each_company_has_its_own_numbers(factory, create_client, draft):
    other_admin = await factory.create_member(await factory.create_company(), Role.ADMIN)

    quote = await create_draft(create_client(other_admin), await factory.create_lead(other_admin))

    assert quote["number"] == 1001


async def test_concurrent_drafts_get_distinct_versions(sales_client, lead):
    quotes = await asyncio.gather(*(create_draft(sales_client, lead) for _ in range(3)))

    assert sorted(quote["version"] for quote in quotes) == [1, 2, 3]


async def test_list_order_becomes_sort(sales_client, lead):
    items = [build_item(description="Slab"), build_item(description="Frame")]

    quote = await create_draft(sales_client, lead, items=items)

    assert [(item["sort"], item["description"]) for item in quote["items"]] == [(0, "Slab"), (1, "Frame")]


async def test_new_version_keeps_item_ids(sales_client, lead):
    item = build_item()
    await create_draft(sales_client, lead, items=[item])

    quote = await create_draft(sales_client, lead, items=[item])

    assert list_ids(quote["items"]) == [item["id"]]


async def test_accepted_quote_gets_no_later_version(sales_client, customer_client, lead, sent_quote):
    await customer_client.post(f"/quotes/{sent_quote['id']}/accept")

    response = await post_quote(sales_client, lead)

    assert get_error(response) == (422, "quote_already_accepted")


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("qty", "-1", "greater_than_equal"),
        ("qty", "1.0005", "decimal_max_places"),
        ("qty", "NaN", "finite_number"),
        ("qty", "1000000000", "less_than_equal"),
        ("unitPrice", "-0.01", "greater_than_equal"),
        ("unitPrice", "1.005", "decimal_max_places"),
        ("description", " ", "string_too_short"),
        pytest.param("description", "x" * 2001, "string_too_long", id="long description"),
    ],
)
async def test_invalid_item_is_refused_at_its_field(sales_client, lead, field, value, expected_code):
    response = await post_quote(sales_client, lead, items=[build_item(), build_item(**{field: value})])

    assert response.json()["fields"] == {f"items.1.{field}": expected_code}


async def test_duplicate_item_id_is_refused_at_its_field(sales_client, lead):
    item = build_item()

    response = await post_quote(sales_client, lead, items=[item, item])

    assert response.json()["fields"] == {"items.1.id": "duplicate_item_id"}


async def test_total_above_maximum_is_refused_at_items(sales_client, lead):
    response = await post_quote(sales_client, lead, items=[build_item(qty="2", unitPrice="500000000")])

    assert response.json()["fields"] == {"items": "quote_total_too_large"}


async def test_1000_items_of_2000_characters_are_accepted(sales_client, lead):
    items = [build_item(description="宅" * 2000) for _ in range(1000)]

    quote = await create_draft(sales_client, lead, items=items)

    assert len(quote["items"]) == 1000


async def test_1001_items_are_refused(sales_client, lead):
    response = await post_quote(sales_client, lead, items=[build_item() for _ in range(1001)])

    assert response.json()["fields"] == {"items": "too_long"}


async def test_total_is_not_writable(sales_client, lead):
    response = await post_quote(sales_client, lead, total="1.00")

    assert response.json()["fields"] == {"total": "extra_forbidden"}


async def test_lead_of_another_company_is_not_found(other_company_client, lead):
    response = await post_quote(other_company_client, lead)

    assert get_error(response) == (404, "not_found")


async def test_supervisor_cannot_create_quote(supervisor_client, lead):
    response = await post_quote(supervisor_client, lead)

    assert get_error(response) == (403, "forbidden")
