import csv
from io import StringIO

from tests.exports.support import export_company


async def fetch_rows(client, *columns, **params):
    response = (await client.get("/accounting.csv", params=params)).raise_for_status()
    rows = csv.DictReader(StringIO(response.content.decode("utf-8-sig"), newline=""))
    return [tuple(row[column] for column in columns) for row in rows]


async def test_csv_lists_invoices_payments_and_refunds(job, deposit, admin_client):
    await job.record_payment(deposit, "130.00", paidOn="2027-02-27")
    await job.record_payment(deposit, "30.00", isRefund=True)

    rows = await fetch_rows(admin_client, "Type", "Invoice number", "Net", "Tax", "Total", "Received")

    assert rows == [
        ("Payment", "INV-0001", "", "", "", "130.00"),
        ("Invoice", "INV-0001", "90.91", "9.09", "100.00", ""),
        ("Refund", "INV-0001", "", "", "", "-30.00"),
    ]


async def test_void_reverses_the_invoice_on_its_own_date(job, deposit, clock, admin_client):
    clock.advance_time(days=3)
    await job.void_claim(deposit)

    rows = await fetch_rows(admin_client, "Transaction date", "Type", "Total")

    assert rows == [("2027-03-01", "Invoice", "100.00"), ("2027-03-04", "Void", "-100.00")]


async def test_period_includes_both_of_its_dates(job, deposit, admin_client):
    for day in (24, 25, 26, 27):
        await job.record_payment(deposit, "1.00", paidOn=f"2027-02-{day}")

    rows = await fetch_rows(admin_client, "Transaction date", startDate="2027-02-25", endDate="2027-02-26")

    assert rows == [("2027-02-25",), ("2027-02-26",)]


async def test_period_includes_an_unpaid_invoice(deposit, admin_client):
    rows = await fetch_rows(admin_client, "Type", startDate="2027-03-01", endDate="2027-03-01")

    assert rows == [("Invoice",)]


async def test_period_includes_the_void_of_an_earlier_invoice(job, deposit, clock, admin_client):
    clock.advance_time(days=3)
    await job.void_claim(deposit)

    assert await fetch_rows(admin_client, "Type", startDate="2027-03-02") == [("Void",)]


async def test_formula_stays_text(job, deposit, admin_client):
    await job.record_payment(deposit, "1.00", reference="=1+1")

    assert ("'=1+1",) in await fetch_rows(admin_client, "Note")


async def test_reissue_names_the_invoice_that_it_replaces(job, deposit, admin_client):
    await job.void_claim(deposit)
    await job.issue_claim("Deposit", "100.00")

    assert ("INV-0002", "Replaces INV-0001") in await fetch_rows(admin_client, "Invoice number", "Note")


async def test_untaxed_credit_note_has_no_negative_zero(create_job, factory, company, admin_client):
    await factory.update_row(company, tax_rate=0)
    job = await create_job(percents=["100"])
    await job.issue_claim("Deposit", "1000.00")
    await job.add_variation("-64.00")
    await job.post_adjustment("-64.00")

    assert ("Credit note", "0.00") in await fetch_rows(admin_client, "Type", "Tax")


async def test_deleted_payment_is_reversed_on_its_own_date(job, deposit, clock, admin_client):
    payment = await job.record_payment(deposit, "60.00")
    clock.advance_time(days=3)
    await admin_client.delete(f"/payments/{payment['id']}")

    rows = await fetch_rows(admin_client, "Transaction date", "Type", "Received")

    assert rows[1:] == [("2027-03-01", "Payment", "60.00"), ("2027-03-04", "Payment reversal", "-60.00")]


async def test_each_correction_reverses_the_entry_before_it(job, deposit, clock, admin_client):
    payment = await job.record_payment(deposit, "60.00")
    for amount in ("70.00", "80.00"):
        clock.advance_time(days=1)
        await admin_client.patch(f"/payments/{payment['id']}", json={"amount": amount})

    rows = await fetch_rows(admin_client, "Transaction date", "Received")

    assert rows[1:] == [
        ("2027-03-01", "60.00"),
        ("2027-03-02", "-60.00"),
        ("2027-03-02", "70.00"),
        ("2027-03-03", "-70.00"),
        ("2027-03-03", "80.00"),
    ]


async def test_corrected_date_is_in_the_note(job, deposit, clock, admin_client):
    payment = await job.record_payment(deposit, "60.00", reference="EFT 12")
    clock.advance_time(days=1)
    await admin_client.patch(f"/payments/{payment['id']}", json={"paidOn": "2027-02-20"})

    rows = await fetch_rows(admin_client, "Note", startDate="2027-03-02")

    assert rows == [
        ("Reverses the entry paid on 2027-03-01. EFT 12",),
        ("Corrected: paid on 2027-02-20. EFT 12",),
    ]


async def test_deleted_refund_is_reversed_as_money_received(job, deposit, admin_client):
    refund = await job.record_payment(deposit, "5.00", isRefund=True)
    await admin_client.delete(f"/payments/{refund['id']}")

    assert ("Refund reversal", "5.00") in await fetch_rows(admin_client, "Type", "Received")


async def test_edited_reference_is_not_reversed(job, deposit, admin_client):
    payment = await job.record_payment(deposit, "60.00")
    await admin_client.patch(f"/payments/{payment['id']}", json={"reference": "EFT 12"})

    assert await fetch_rows(admin_client, "Type") == [("Invoice",), ("Payment",)]


async def test_company_export_keeps_a_deleted_payment(resources, job, deposit, admin_client):
    payment = await job.record_payment(deposit, "60.00")
    await admin_client.delete(f"/payments/{payment['id']}")

    archive = await export_company(resources, admin_client)

    assert b"Payment reversal" in archive.read("accounting.csv")
