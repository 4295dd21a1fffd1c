import email.policy
from unittest.mock import patch

import pytest
from pypdfium2 import PdfDocument

from ridgecap.mail.tasks import deliver_email
from tests.exports.support import export_company
from tests.mail.support import find_outbox_email, pop_emails, pop_subjects

BANK_DETAILS = {"accountName": "Banksia Homes Pty Ltd", "bankCode": "000-123", "accountNumber": "00456789"}


def extract_text(content):
    return " ".join(" ".join(page.get_textpage().get_text_bounded() for page in PdfDocument(content)).split())


async def fetch_text(client, claim):
    return extract_text((await client.get(f"/claims/{claim['id']}/pdf")).raise_for_status().content)


async def test_tax_invoice_names_the_parties_tax_and_bank(job, factory, company, admin_client):
    await factory.update_row(company, tax_number="11123456780")
    await admin_client.patch("/billing-settings", json=BANK_DETAILS)
    await job.add_variation("10.00", reason="Đường #strong[25 m²] <b>&")

    text = await fetch_text(admin_client, await job.issue_claim("Deposit", "110.00"))

    expected_phrases = [
        "Tax invoice",
        "INV-0001",
        "ABN 11 123 456 780",
        "Test Buyer",
        "Due 15 March 2027",
        "Đường #strong[25 m²] <b>&",
        "Total AUD 110.00",
        "Includes GST (10%) 10.00",
        "BSB 000-123",
        "Account number 00456789",
    ]
    assert [phrase for phrase in expected_phrases if phrase not in text] == []


async def test_later_changes_leave_the_invoice_unchanged(job, deposit, factory, company, admin_client):
    original_text = await fetch_text(admin_client, deposit)

    await factory.update_row(company, name="Renamed", address="9 New Road", tax_rate=15)
    await admin_client.patch("/billing-settings", json=BANK_DETAILS)
    await job.add_variation("64.00")
    await job.record_payment(deposit, "60.00")

    assert await fetch_text(admin_client, deposit) == original_text


async def test_void_invoice_gives_its_reason(job, deposit, customer_client):
    await job.void_claim(deposit)

    assert "Voided on 1 March 2027: Wrong name" in await fetch_text(customer_client, deposit)


async def test_void_invoice_does_not_say_how_to_pay(job, admin_client):
    await admin_client.patch("/billing-settings", json=BANK_DETAILS)
    claim = await job.issue_claim("Deposit", "100.00")

    await job.void_claim(claim)

    assert "00456789" not in await fetch_text(admin_client, claim)


async def test_negative_adjustment_is_a_credit_note(create_job, admin_client):
    job = await create_job(percents=["100"])
    await job.issue_claim("Deposit", "1000.00")
    await job.add_variation("-64.00")

    credit_note = (await job.post_adjustment("-64.00")).json()

    assert "Credit note INV-0002" in await fetch_text(admin_client, credit_note)


async def capture_delivered_message(resources, recipient):
    outbox_email = await find_outbox_email(resources, recipient)
    with patch("aiosmtplib.SMTP", autospec=True) as smtp_class:
        await deliver_email(resources, outbox_email.id)
    [message] = smtp_class.return_value.send_message.call_args.args
    return email.message_from_bytes(message.as_bytes(), policy=email.policy.default)


@pytest.mark.parametrize("subtype", ["plain", "html"])
async def test_invoice_email_has_a_body_of_each_subtype(deposit, resources, customer, subtype):
    message = await capture_delivered_message(resources, customer.email)

    assert "Your tax invoice from Banksia Homes is attached." in message.get_body([subtype]).get_content()


async def test_invoice_email_is_valid_multipart_mixed(deposit, resources, customer):
    message = await capture_delivered_message(resources, customer.email)

    assert (message.get_content_type(), message.defects) == ("multipart/mixed", [])


async def test_invoice_is_attached_to_the_email(deposit, resources, customer):
    message = await capture_delivered_message(resources, customer.email)

    [attachment] = message.iter_attachments()
    assert (attachment.get_filename(), attachment.get_content_type()) == ("INV-0001.pdf", "application/pdf")
    assert "Total AUD 100.00" in extract_text(attachment.get_content())


async def test_invoice_is_emailed_with_email_updates_off(job, factory, resources, customer):
    await factory.update_row(customer, email_notifications=False)

    await job.issue_claim("Deposit", "100.00")

    assert await pop_subjects(resources, customer.email) == ["Tax invoice INV-0001 from Banksia Homes"]


async def test_email_of_a_part_paid_reissue_gives_the_balance(job, deposit, resources, customer):
    await job.record_payment(deposit, "60.00")
    await job.void_claim(deposit)
    await pop_emails(resources, customer.email)

    await job.issue_claim("Deposit", "100.00")

    assert "Left to pay: AUD 40.00" in (await find_outbox_email(resources, customer.email)).text_body


async def test_company_export_has_each_invoice_and_no_draft(job, deposit, resources, admin_client):
    await job.complete_stage(0)

    archive = await export_company(resources, admin_client)

    assert [name for name in archive.namelist() if name.startswith("invoices/")] == ["invoices/INV-0001.pdf"]
