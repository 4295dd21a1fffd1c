import csv
from io import StringIO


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
