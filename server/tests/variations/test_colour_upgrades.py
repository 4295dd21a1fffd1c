from decimal import Decimal

import pytest

from tests.selections.builders import choose_option, submit_selections, unlock_selection
from tests.support.responses import get_error
from tests.variations.builders import POWER_POINTS, list_outcomes, list_variations, patch_variation


@pytest.fixture
async def submit_roof(factory, company, job, sales_client, customer_client):
    roof = await factory.create_category(company)
    selection = await factory.create_selection(job, roof)

    async def submit(upgrade_price):
        option = await factory.create_option(roof, upgrade_price=Decimal(upgrade_price))
        await unlock_selection(sales_client, selection)
        await choose_option(customer_client, selection, option)
        (await submit_selections(customer_client, job, upgrade_price)).raise_for_status()

    return submit


async def test_upgrade_drafts_a_line(sales_client, submit_roof):
    await submit_roof("850.00")

    [draft] = await list_variations(sales_client)

    assert [(item["description"], item["unitPrice"]) for item in draft["items"]] == [
        ("Roof: Charcoal", "850.00")
    ]


async def test_included_colours_draft_nothing(sales_client, submit_roof):
    await submit_roof("0.00")

    assert await list_outcomes(sales_client) == []


async def test_replayed_submission_keeps_its_draft(sales_client, customer_client, job, submit_roof):
    await submit_roof("850.00")

    (await submit_selections(customer_client, job, "850.00")).raise_for_status()

    assert await list_outcomes(sales_client) == [("draft", "850.00")]


async def test_resubmission_replaces_draft(sales_client, submit_roof):
    await submit_roof("850.00")

    await submit_roof("1200.00")

    assert await list_outcomes(sales_client) == [("withdrawn", "850.00"), ("draft", "1200.00")]


async def test_resubmission_without_upgrades_withdraws_sent_variation(sales_client, submit_roof, send_latest):
    await submit_roof("850.00")
    await send_latest()

    await submit_roof("0.00")

    assert await list_outcomes(sales_client) == [("withdrawn", "850.00")]


@pytest.mark.parametrize(
    ("new_price", "expected_drafts"),
    [("1200.00", [("draft", "350.00")]), ("0.00", [("draft", "-850.00")]), ("850.00", [])],
)
async def test_resubmission_subtracts_approved_total(
    sales_client, submit_roof, approve_latest, new_price, expected_drafts
):
    await submit_roof("850.00")
    await approve_latest()

    await submit_roof(new_price)

    assert await list_outcomes(sales_client) == [("approved", "850.00"), *expected_drafts]


async def test_submission_ignores_manual_variations(sales_client, approved_variation, submit_roof):
    await submit_roof("850.00")

    assert await list_outcomes(sales_client) == [("approved", "640.00"), ("draft", "850.00")]


async def test_calculated_lines_cannot_be_edited(sales_client, submit_roof):
    await submit_roof("850.00")
    [draft] = await list_variations(sales_client)

    response = await patch_variation(sales_client, draft, items=[*draft["items"], POWER_POINTS])

    assert get_error(response) == (422, "variation_lines_calculated")


async def test_reworded_draft_still_counts_as_colours(sales_client, submit_roof, approve_latest):
    await submit_roof("850.00")
    [draft] = await list_variations(sales_client)
    (await patch_variation(sales_client, draft, reason="Premium roof", extraWorkingDays=2)).raise_for_status()
    await approve_latest()

    await submit_roof("1200.00")

    assert await list_outcomes(sales_client) == [("approved", "850.00"), ("draft", "350.00")]
