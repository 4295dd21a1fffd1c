"""Copying the company's, the buyer's and the site's current details into an invoice."""

from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from ridgecap.claims.billing_settings import get_billing_settings
from ridgecap.claims.ledger import ClaimAmounts, Ledger, calculate_totals
from ridgecap.claims.models import BankDetails, Invoice
from ridgecap.common.money import calculate_included_tax
from ridgecap.jobs.models import Job
from ridgecap.leads.models import Lead
from ridgecap.owners.names import fetch_buyer_name
from ridgecap.pdf.letterhead import list_detail_lines
from ridgecap.transactions.context import Context


async def build_invoice(
    context: Context,
    job_id: UUID,
    *,
    reference: str,
    ledger: Ledger,
    amounts: ClaimAmounts,
    percent: Decimal | None = None,
    replaced_references: Sequence[str] = (),
    due_on: date | None = None,
) -> Invoice:
    """`ledger` does not include this invoice. `due_on` defaults to the company's payment terms."""
    company = context.company
    settings = await get_billing_settings(context)
    job = await context.session.get_one(Job, job_id)
    lead = await context.session.get_one(Lead, job.lead_id)
    totals = calculate_totals(ledger)
    return Invoice(
        reference=reference,
        replaced_references=list(replaced_references),
        issued_on=context.today,
        due_on=due_on or context.today + timedelta(days=settings.payment_terms_days),
        percent=percent,
        contract_price=totals.contract_price,
        contract_amount=amounts.contract_amount,
        brought_forward=amounts.brought_forward,
        carried_forward=amounts.carried_forward,
        amount=amounts.amount,
        tax=calculate_included_tax(amounts.amount, company.tax_rate),
        tax_rate=company.tax_rate,
        current_price=totals.current_price,
        previously_billed=totals.billed,
        currency=company.currency,
        country=company.country,
        seller_name=company.name,
        seller_details=list_detail_lines(company, company.tax_number, company.licence_number),
        buyer_name=await fetch_buyer_name(context, lead),
        site_address=job.address,
        bank_details=BankDetails.model_validate(settings),
    )
