import pytest

from tests.support.responses import get_error


async def test_part_payments_reduce_the_balance(job, deposit):
    await job.record_payment(deposit, "60.00")
    await job.record_payment(deposit, "15.50")

    assert (await job.get_statement())["balances"] == {deposit["id"]: "24.50"}


async def test_overpayment_counts_towards_the_next_claim(job, deposit):
    await job.record_payment(deposit, "130.00")
    await job.complete_stage(0)

    claim = await job.issue_claim("Stage 1", "400.00")

    assert (await job.get_statement())["balances"][claim["id"]] == "370.00"


async def test_customer_gets_the_same_statement_as_staff(job, deposit, customer_client):
    await job.record_payment(deposit, "60.00")
    await job.void_claim(deposit)
    await job.add_variation("64.00")

    response = await customer_client.get(f"/jobs/{job.id}/statement")

    assert response.json() == await job.get_statement()


async def test_payments_move_to_the_reissue(job, deposit, admin_client):
    payment = await job.record_payment(deposit, "60.00")
    await job.void_claim(deposit)

    reissue = await job.issue_claim("Deposit", "100.00")

    assert (await admin_client.get(f"/payments/{payment['id']}")).json()["claimId"] == reissue["id"]


async def test_payment_queued_before_two_voids_reaches_the_latest_reissue(job, deposit):
    await job.void_claim(deposit)
    await job.void_claim(await job.issue_claim("Deposit", "100.00"))
    latest_reissue = await job.issue_claim("Deposit", "100.00")

    payment = await job.record_payment(deposit, "60.00")

    assert payment["claimId"] == latest_reissue["id"]


async def test_draft_takes_no_payment(job):
    response = await job.post_payment(await job.get_draft("Deposit"), amount="60.00")

    assert get_error(response) == (422, "claim_not_issued")


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"amount": "0"}, {"amount": "payment_amount_zero"}),
        ({"amount": "1", "paidOn": "2027-03-02"}, {"paidOn": "payment_in_future"}),
    ],
)
async def test_invalid_payment_is_refused_at_its_field(job, deposit, fields, expected):
    assert (await job.post_payment(deposit, **fields)).json()["fields"] == expected


async def test_correcting_a_payment_changes_what_is_owing(job, deposit, admin_client):
    payment = await job.record_payment(deposit, "600.00")

    await admin_client.patch(f"/payments/{payment['id']}", json={"amount": "60.00"})

    assert (await job.get_statement())["owing"] == "40.00"


async def test_deleting_a_payment_restores_what_is_owing(job, deposit, admin_client):
    payment = await job.record_payment(deposit, "60.00")

    await admin_client.delete(f"/payments/{payment['id']}")

    assert (await job.get_statement())["owing"] == "100.00"


async def test_history_keeps_the_amount_of_a_deleted_payment(job, deposit, admin_client, customer_client):
    payment = await job.record_payment(deposit, "60.00")

    await admin_client.delete(f"/payments/{payment['id']}")

    events = (await customer_client.get("/portal")).json()["event"]
    assert ("payment_deleted", "60.00") in [(event["kind"], event["details"]["amount"]) for event in events]
