from decimal import Decimal

import pytest

from ridgecap.quotes.models import LineKind
from ridgecap.quotes.totals import calculate_subtotal
from ridgecap.variations.allowances import build_adjustment_lines
from tests.selections.builders import list_events
from tests.support.responses import get_error
from tests.support.vectors import load_vectors
from tests.variations.builders import insert_allowance, list_outcomes, list_variations, patch_variation


@pytest.fixture
async def save_cost(factory, supervisor_client, job):
    allowance = await insert_allowance(factory, job)

    async def save(actual_cost, item=allowance, **fields):
        body = {"jobId": str(job.id), "itemId": str(item.id), "actualCost": actual_cost, **fields}
        return await supervisor_client.post("/allowance-costs", json=body)

    return save


@pytest.mark.parametrize("vector", load_vectors("allowance-adjustments"), ids=lambda vector: vector["name"])
def test_adjustment_total(vector):
    arguments = [Decimal(vector[name]) for name in ("allowance", "actualCost", "marginPercent")]

    lines = build_adjustment_lines(*arguments)

    assert str(calculate_subtotal(lines)) == vector["expectedTotal"]


@pytest.mark.parametrize(("actual_cost", "expected_total"), [("3800", "960.00"), ("2600", "-400.00")])
async def test_cost_drafts_adjustment(sales_client, save_cost, actual_cost, expected_total):
    await save_cost(actual_cost)

    assert await list_outcomes(sales_client) == [("draft", expected_total)]


async def test_cost_equal_to_allowance_drafts_nothing(sales_client, save_cost):
    (await save_cost("3000")).raise_for_status()

    assert await list_outcomes(sales_client) == []


async def test_margin_is_a_company_setting(admin_client, save_cost):
    await admin_client.patch("/company", json={"allowanceMarginPercent": "12.5"})

    await save_cost("3800")

    assert await list_outcomes(admin_client) == [("draft", "900.00")]


async def test_correction_replaces_sent_variation(sales_client, save_cost, send_latest):
    await save_cost("3800")
    await send_latest()

    await save_cost("2600")

    assert await list_outcomes(sales_client) == [("withdrawn", "960.00"), ("draft", "-400.00")]


async def test_correction_subtracts_approved_total(sales_client, save_cost, approve_latest):
    await save_cost("3800")
    await approve_latest()

    await save_cost("3500")

    assert await list_outcomes(sales_client) == [("approved", "960.00"), ("draft", "-360.00")]


async def test_repeated_cost_keeps_sent_variation(sales_client, save_cost, send_latest):
    await save_cost("3800")
    await send_latest()

    (await save_cost("3800", expectedValues={"actualCost": None})).raise_for_status()

    assert await list_outcomes(sales_client) == [("sent", "960.00")]


async def test_allowances_are_adjusted_separately(factory, sales_client, job, save_cost):
    await save_cost("3800")

    await save_cost("2600", await insert_allowance(factory, job))

    assert await list_outcomes(sales_client) == [("draft", "960.00"), ("draft", "-400.00")]


async def test_two_different_first_costs_conflict(save_cost):
    await save_cost("3800", expectedValues={"actualCost": None})

    response = await save_cost("3900", expectedValues={"actualCost": None})

    assert get_error(response) == (409, "conflict")


async def test_standard_line_has_no_actual_cost(factory, job, save_cost):
    response = await save_cost("3800", await insert_allowance(factory, job, kind=LineKind.STANDARD))

    assert get_error(response) == (422, "item_not_allowance")


async def test_correction_keeps_the_margin_of_the_first_save(admin_client, save_cost):
    await save_cost("3800")
    await admin_client.patch("/company", json={"allowanceMarginPercent": "25"})

    await save_cost("3810")

    assert await list_outcomes(admin_client) == [("withdrawn", "960.00"), ("draft", "972.00")]


async def test_replacement_keeps_the_typed_reason_and_days(sales_client, save_cost):
    await save_cost("3800")
    [draft] = await list_variations(sales_client)
    await patch_variation(sales_client, draft, reason="Italian tiles", extraWorkingDays=4)

    await save_cost("4000")

    replacement = (await list_variations(sales_client))[-1]
    assert (replacement["number"], replacement["reason"], replacement["extraWorkingDays"]) == (
        2,
        "Italian tiles",
        4,
    )


async def test_approved_days_are_not_added_again(sales_client, save_cost, approve_latest):
    await save_cost("3800")
    [draft] = await list_variations(sales_client)
    await patch_variation(sales_client, draft, extraWorkingDays=4)
    await approve_latest()

    await save_cost("4000")

    assert [variation["extraWorkingDays"] for variation in await list_variations(sales_client)] == [4, 0]


async def test_customer_is_told_when_a_new_cost_withdraws_a_sent_variation(
    customer_client, save_cost, send_latest
):
    await save_cost("3800")
    await send_latest()

    await save_cost("4000")

    assert len(await list_events(customer_client, "variation_withdrawn")) == 1
