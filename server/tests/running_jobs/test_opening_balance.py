import pytest

from tests.claims.test_accounting import fetch_rows
from tests.support.responses import get_error


async def test_deposit_and_finished_stages_have_no_draft(create_job):
    job = await create_job()

    await job.complete_stage(1)

    assert await job.list_statuses() == [("Earlier invoices", "issued"), ("Frame", "draft")]


async def test_recompleted_stage_has_no_draft(create_job):
    job = await create_job()
    await job.reopen_stage(0)

    await job.complete_stage(0)

    assert await job.list_statuses() == [("Earlier invoices", "issued")]


@pytest.mark.parametrize(
    ("billed_amount", "frame_amount", "fixing_amount"),
    [
        ("300.00", "300.00", "400.00"),
        ("250.00", "350.00", "400.00"),
        ("320.00", "280.00", "400.00"),
        ("700.00", "0.00", "300.00"),
        ("0.00", "600.00", "400.00"),
    ],
)
async def test_later_claims_bring_billing_to_the_contract_price(
    create_job, billed_amount, frame_amount, fixing_amount
):
    job = await create_job(billedAmount=billed_amount)
    await job.complete_stage(1)
    await job.complete_stage(2)

    await job.issue_claim("Frame", frame_amount)
    await job.issue_claim("Fixing", fixing_amount)

    assert (await job.get_statement())["billed"] == "1000.00"


async def test_finished_job_bills_its_difference_as_an_adjustment(create_job):
    job = await create_job(completed_count=3, billedAmount="900.00")

    (await job.post_adjustment("100.00")).raise_for_status()

    assert (await job.get_statement())["billed"] == "1000.00"


async def test_first_claim_takes_the_first_number(create_job):
    job = await create_job()
    await job.complete_stage(1)

    claim = await job.issue_claim("Frame", "300.00")

    assert claim["invoice"]["reference"] == "INV-0001"


async def test_unpaid_part_is_owing(create_job):
    job = await create_job(paidAmount="100.00")

    statement = await job.get_statement()

    assert (statement["owing"], list(statement["balances"].values())) == ("200.00", ["200.00"])


async def test_unpaid_part_can_be_paid(create_job):
    job = await create_job(paidAmount="100.00")

    await job.record_payment(await job.get_opening_claim(), "200.00")

    assert (await job.get_statement())["owing"] == "0.00"


async def test_csv_lists_only_later_payments(create_job, admin_client):
    job = await create_job(paidAmount="100.00")
    await job.record_payment(await job.get_opening_claim(), "200.00")

    rows = await fetch_rows(admin_client, "Type", "Invoice number", "Received")

    assert rows == [("Payment", "Opening balance", "200.00")]


async def test_opening_claim_has_no_pdf(create_job, admin_client):
    claim = await (await create_job()).get_opening_claim()

    assert (await admin_client.get(f"/claims/{claim['id']}/pdf")).status_code == 404


async def test_opening_claim_cannot_be_voided(create_job, admin_client):
    claim = await (await create_job()).get_opening_claim()

    body = {"expectedAmount": "300.00", "reason": "Wrong amount"}
    response = await admin_client.post(f"/claims/{claim['id']}/void", json=body)

    assert get_error(response) == (422, "claim_is_opening")


async def test_edited_schedule_changes_what_the_opening_balance_covers(create_job, admin_client):
    job = await create_job()
    shares = [{"stageId": job.stages[1].id, "percent": "50"}]
    body = {"depositPercent": "50", "stageShares": shares}

    await admin_client.put(f"/claim-schedules/{job.id}", json=body)

    await job.complete_stage(1)
    assert (await job.issue_claim("Frame", "700.00"))["invoice"]["broughtForward"] == "200.00"


async def test_corrected_amounts_change_the_statement(create_job):
    job = await create_job()

    await job.patch_opening(billedAmount="280.00", paidAmount="30.00")

    statement = await job.get_statement()
    assert (statement["billed"], statement["paid"]) == ("280.00", "30.00")


async def test_correction_after_a_claim_goes_on_the_next_claim(create_job):
    job = await create_job(billedAmount="30.00")
    await job.complete_stage(1)
    await job.issue_claim("Frame", "570.00")

    await job.patch_opening(billedAmount="300.00")

    await job.complete_stage(2)
    await job.issue_claim("Fixing", "130.00")
    assert (await job.get_statement())["billed"] == "1000.00"


async def test_corrected_price_changes_the_quote(create_job, admin_client):
    job = await create_job()

    await job.patch_opening(contractPrice="2000.00")

    assert (await admin_client.get(f"/quotes/{job.record['quoteId']}")).json()["total"] == "2000.00"


async def test_pull_includes_the_corrected_item(create_job, admin_client):
    job = await create_job()
    cursor = (await admin_client.get("/sync")).json()["latestCursor"]

    await job.patch_opening(contractPrice="2000.00")

    page = (await admin_client.get("/sync", params={"cursor": cursor, "omitUnchangedItems": True})).json()
    assert page["records"]["quote"][0]["items"][0]["unitPrice"] == "2000.00"


async def test_corrected_price_changes_the_next_claim(create_job):
    job = await create_job()

    await job.patch_opening(contractPrice="2000.00")

    await job.complete_stage(1)
    assert (await job.issue_claim("Frame", "900.00"))["invoice"]["broughtForward"] == "300.00"


async def test_price_is_fixed_once_a_claim_is_issued(create_job):
    job = await create_job()
    await job.complete_stage(1)
    await job.issue_claim("Frame", "300.00")

    assert get_error(await job.patch_opening(contractPrice="2000.00")) == (422, "schedule_locked")


async def test_uncovered_complete_stage_gets_a_draft(create_job):
    job = await create_job()

    await job.patch_opening(stageIds=[])

    assert ("Base", "draft") in await job.list_statuses()


async def test_correction_of_a_changed_amount_conflicts(create_job):
    job = await create_job()
    await job.patch_opening(paidAmount="200.00")

    response = await job.patch_opening(paidAmount="100.00", expectedValues={"paidAmount": "300.00"})

    assert response.status_code == 409


async def test_reissue_after_a_correction_bills_the_new_difference(create_job):
    job = await create_job(billedAmount="250.00", paidAmount="250.00")
    await job.complete_stage(1)
    claim = await job.issue_claim("Frame", "350.00")
    await job.record_payment(claim, "350.00")
    await job.void_claim(claim)
    (await job.patch_opening(billedAmount="280.00", paidAmount="280.00")).raise_for_status()

    await job.issue_claim("Frame", "320.00")

    statement = await job.get_statement()
    assert (statement["billed"], statement["owing"]) == ("600.00", "-30.00")
