"""Turning a draft claim into a numbered, immutable invoice."""

from datetime import timedelta
from decimal import Decimal

from sqlalchemy import func, select

from ridgecap.claims.billing_settings import get_billing_settings
from ridgecap.claims.job_account import JobAccount
from ridgecap.claims.ledger import ClaimAmounts, calculate_totals
from ridgecap.claims.models import BankDetails, BilledVariation, Claim, ClaimStatus, Invoice
from ridgecap.common.money import calculate_included_tax
from ridgecap.jobs.models import Job
from ridgecap.leads.models import Lead
from ridgecap.owners.names import fetch_buyer_name
from ridgecap.pdf.letterhead import list_detail_lines
from ridgecap.transactions.context import WriteContext


async def create_invoice(
    context: WriteContext,
    claim: Claim,
    account: JobAccount,
    amounts: ClaimAmounts,
    *,
    percent: Decimal | None,
) -> None:
    company = context.company
    settings = await get_billing_settings(context)
    job = await context.session.get_one(Job, claim.job_id)
    buyer_name = await fetch_buyer_name(context, await context.session.get_one(Lead, job.lead_id))
    number = await get_next_claim_number(context)
    totals = calculate_totals(account.build_ledger())
    replaced_claims = replace_void_claims(account, claim)

    claim.status = ClaimStatus.ISSUED
    claim.number = number
    claim.variations = [item for item in account.approved_variations if item.id in amounts.variation_ids]
    claim.invoice = Invoice(
        reference=f"INV-{number:04}",
        replaced_references=[void_claim.get_invoice().reference for void_claim in replaced_claims],
        issued_on=context.today,
        due_on=context.today + timedelta(days=settings.payment_terms_days),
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
        buyer_name=buyer_name,
        site_address=job.address,
        bank_details=BankDetails.model_validate(settings),
    )
    context.session.add_all(
        BilledVariation(variation_id=variation_id, company_id=company.id, claim_id=claim.id)
        for variation_id in amounts.variation_ids
    )


async def get_next_claim_number(context: WriteContext) -> int:
    """Numbers have no gaps: the company lock serializes callers, and a numbered claim is never deleted."""
    query = select(func.max(Claim.number)).where(Claim.company_id == context.company.id)
    return (await context.session.scalar(query) or 0) + 1


def replace_void_claims(account: JobAccount, reissue: Claim) -> list[Claim]:
    """Link the void claims that `reissue` replaces, move their payments to it, and return them."""
    void_claims = [
        claim
        for claim in account.invoiced_claims
        if claim.status is ClaimStatus.VOID
        and claim.reissue_id is None
        and (claim.kind, claim.stage_id) == (reissue.kind, reissue.stage_id)
    ]
    for claim in void_claims:
        claim.reissue_id = reissue.id
        for payment in account.payments:
            if payment.claim_id == claim.id:
                payment.claim_id = reissue.id
    return void_claims
