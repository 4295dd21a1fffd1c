import asyncio
from uuid import UUID

import pytest
from sqlalchemy.exc import IntegrityError

from ridgecap.claims.models import BilledVariation
from tests.support.responses import get_error, list_ids


async def test_issuing_fixes_number_due_date_and_tax(job, admin_client):
    await admin_client.patch("/billing-settings", json={"paymentTermsDays": 7})

    invoice = (await job.issue_claim("Deposit", "100.00"))["invoice"]

    assert (invoice["reference"], invoice["dueOn"], invoice["tax"]) == ("INV-0001", "2027-03-08", "9.09")


async def test_issuing_attaches_only_approved_variations(job):
    variation = await job.add_variation("64.00")
    await job.add_variation("999.00", status="sent")

    claim = await job.issue_claim("Deposit", "164.00")

    assert list_ids(claim["variations"]) == [str(variation.id)]


async def test_amount_that_the_admin_did_not_see_is_refused(job):
    await job.add_variation("64.00")

    response = await job.post_issue("Deposit", "100.00")

    assert get_error(response) == (422, "claim_amount_changed")


async def test_database_refuses_to_bill_a_variation_twice(job, factory, company):
    variation = await job.add_variation("64.00")
    await job.issue_claim("Deposit", "164.00")
    await job.complete_stage(0)
    claim_id = UUID((await job.issue_claim("Stage 1", "400.00"))["id"])

    with pytest.raises(IntegrityError, match="pk_billed_variation"):
        await factory.insert_row(
            BilledVariation, {}, variation_id=variation.id, company_id=company.id, claim_id=claim_id
        )


async def test_credit_larger_than_a_claim_carries_forward(job):
    await job.add_variation("-150.00")
    await job.issue_claim("Deposit", "0.00")
    await job.complete_stage(0)

    claim = await job.issue_claim("Stage 1", "350.00")

    assert claim["invoice"]["broughtForward"] == "-50.00"


async def test_concurrent_issuing_neither_repeats_nor_skips_a_number(create_job, admin_client):
    drafts = [await (await create_job()).get_draft("Deposit") for _ in range(5)]

    # Each draft gets a refused request and two valid ones.
    await asyncio.gather(
        *(
            admin_client.post(f"/claims/{draft['id']}/issue", json={"expectedAmount": amount})
            for amount in ("99.00", "100.00", "100.00")
            for draft in drafts
        )
    )

    claims = (await admin_client.get("/claims")).json()["items"]
    assert [claim["number"] for claim in claims] == [1, 2, 3, 4, 5]


async def test_customer_pull_has_no_draft(job, deposit, customer_client):
    await job.complete_stage(0)

    portal = (await customer_client.get("/portal")).json()

    assert list_ids(portal["claim"]) == [deposit["id"]]


async def test_issuing_is_an_update_for_the_customer(deposit, customer_client):
    [event] = (await customer_client.get("/portal")).json()["event"]

    assert (event["kind"], event["details"]["amount"], event["isRecipient"]) == (
        "claim_issued",
        "100.00",
        True,
    )


async def test_voiding_drafts_one_reissue(job, deposit):
    await job.void_claim(deposit)
    await job.void_claim(deposit)

    assert await job.list_statuses() == [("Deposit", "draft"), ("Deposit", "void")]


async def test_reissue_gets_the_next_number_and_names_the_void_claim(job, deposit):
    await job.void_claim(deposit)

    invoice = (await job.issue_claim("Deposit", "100.00"))["invoice"]

    assert (invoice["reference"], invoice["replacedReferences"]) == ("INV-0002", ["INV-0001"])


async def test_voiding_releases_the_variations(job):
    variation = await job.add_variation("64.00")
    await job.void_claim(await job.issue_claim("Deposit", "164.00"))

    reissue = await job.issue_claim("Deposit", "164.00")

    assert list_ids(reissue["variations"]) == [str(variation.id)]


async def test_voiding_with_another_amount_is_refused(deposit, admin_client):
    body = {"expectedAmount": "99.00", "reason": "Wrong name"}

    response = await admin_client.post(f"/claims/{deposit['id']}/void", json=body)

    assert get_error(response) == (422, "claim_amount_changed")


async def test_void_claim_cannot_be_issued(job, deposit, admin_client):
    await job.void_claim(deposit)

    response = await admin_client.post(f"/claims/{deposit['id']}/issue", json={"expectedAmount": "100.00"})

    assert get_error(response) == (422, "claim_void")


async def test_adjustment_waits_for_the_last_instalment(job, deposit):
    await job.add_variation("64.00")

    assert get_error(await job.post_adjustment("64.00")) == (422, "instalments_unissued")


@pytest.mark.parametrize("total", ["64.00", "-64.00"])
async def test_adjustment_settles_a_late_variation(create_job, total):
    job = await create_job(percents=["100"])
    await job.issue_claim("Deposit", "1000.00")
    await job.add_variation(total)

    await job.post_adjustment(total)

    assert (await job.get_statement())["unbilled"] == "0.00"


async def test_fully_billed_job_has_no_adjustment(create_job):
    job = await create_job(percents=["100"])
    await job.issue_claim("Deposit", "1000.00")

    assert get_error(await job.post_adjustment("0.00")) == (422, "nothing_to_adjust")
