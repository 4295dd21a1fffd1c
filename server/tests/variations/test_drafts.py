import asyncio

import pytest

from tests.support.responses import get_error
from tests.variations.builders import (
    POWER_POINTS,
    create_draft,
    list_variations,
    patch_variation,
    post_action,
)


async def test_concurrent_drafts_get_consecutive_numbers(sales_client, job):
    drafts = await asyncio.gather(*(create_draft(sales_client, job) for _ in range(4)))

    assert sorted(draft["number"] for draft in drafts) == [1, 2, 3, 4]


async def test_each_job_numbers_from_one(factory, sales_client, sales, customer, draft):
    other_job = await factory.create_job(sales, customer)

    other_draft = await create_draft(sales_client, other_job)

    assert other_draft["number"] == 1


@pytest.mark.parametrize(("kind", "expected_total"), [("standard", "30.09"), ("credit", "-30.09")])
async def test_total_is_signed_and_rounded_once(sales_client, job, kind, expected_total):
    item = POWER_POINTS | {"qty": "1.5", "unitPrice": "10.03", "kind": kind}

    draft = await create_draft(sales_client, job, items=[item, item])

    assert draft["total"] == expected_total


async def test_editing_items_updates_total(sales_client, draft):
    response = await patch_variation(
        sales_client, draft, items=[POWER_POINTS | {"qty": "2"}], expectedValues={"items": draft["items"]}
    )

    assert response.json()["total"] == "160.00"


async def test_two_edits_of_one_field_conflict(sales_client, draft):
    await patch_variation(sales_client, draft, extraWorkingDays=2)

    response = await patch_variation(
        sales_client, draft, extraWorkingDays=3, expectedValues={"extraWorkingDays": 0}
    )

    assert get_error(response) == (409, "conflict")


async def test_sent_variation_cannot_be_edited(sales_client, sent_variation):
    response = await patch_variation(sales_client, sent_variation, extraWorkingDays=2)

    assert get_error(response) == (422, "variation_not_draft")


async def test_withdrawn_draft_stays_hidden_from_customer(sales_client, customer_client, draft):
    (await post_action(sales_client, draft, "withdraw")).raise_for_status()

    assert await list_variations(customer_client) == []
