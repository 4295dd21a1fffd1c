"""The opening claim of a backfilled job: what was billed and paid before the job was added.

The ledger treats it as an issued claim that covers the deposit and some stages. The difference between
those instalments and what it billed is therefore brought forward to the next claim.
"""

from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from ridgecap.claims.billing_settings import get_billing_settings
from ridgecap.claims.ledger import ZERO, sum_amounts
from ridgecap.claims.models import (
    BankDetails,
    Claim,
    ClaimKind,
    ClaimSchedule,
    ClaimStatus,
    Invoice,
    OpeningBalance,
)
from ridgecap.common.errors import NotFoundError, RuleError
from ridgecap.common.money import calculate_included_tax
from ridgecap.jobs.models import Job
from ridgecap.leads.models import Lead
from ridgecap.transactions.context import Context, WriteContext

OPENING_NAME = "Earlier invoices"
OPENING_REFERENCE = "Opening balance"


async def find_opening_claim(context: Context, job_id: UUID) -> Claim | None:
    query = select(Claim).where(Claim.job_id == job_id, Claim.kind == ClaimKind.OPENING)
    return await context.session.scalar(query)


async def get_opening_claim(context: Context, job_id: UUID) -> Claim:
    claim = await find_opening_claim(context, job_id)
    if claim is None:
        raise NotFoundError(f"job {job_id} has no opening balance")
    return claim


async def create_opening_claim(
    context: WriteContext,
    schedule: ClaimSchedule,
    opening: OpeningBalance,
    *,
    billed_amount: Decimal,
    due_on: date | None,
) -> None:
    company = context.company
    settings = await get_billing_settings(context)
    job = await context.session.get_one(Job, schedule.job_id)
    lead = await context.session.get_one(Lead, job.lead_id)
    invoice = Invoice(
        reference=OPENING_REFERENCE,
        replaced_references=[],
        issued_on=context.today,
        due_on=due_on or context.today + timedelta(days=settings.payment_terms_days),
        percent=None,
        contract_price=schedule.contract_price,
        contract_amount=sum_covered_instalments(opening, schedule),
        brought_forward=ZERO,
        carried_forward=ZERO,
        amount=billed_amount,
        tax=calculate_included_tax(billed_amount, company.tax_rate),
        tax_rate=company.tax_rate,
        current_price=schedule.contract_price,
        previously_billed=ZERO,
        currency=company.currency,
        country=company.country,
        seller_name=company.name,
        seller_details=[],
        buyer_name=lead.name,
        site_address=job.address,
        bank_details=BankDetails.model_validate(settings),
    )
    context.session.add(
        Claim(
            company_id=company.id,
            job_id=job.id,
            kind=ClaimKind.OPENING,
            name=OPENING_NAME,
            status=ClaimStatus.ISSUED,
            invoice=invoice,
            opening=opening,
            created_at=context.now,
        )
    )


def sum_covered_instalments(opening: OpeningBalance, schedule: ClaimSchedule) -> Decimal:
    return sum_amounts(instalment.amount for instalment in schedule.instalments if opening.covers(instalment))


def update_opening_coverage(claim: Claim, schedule: ClaimSchedule) -> None:
    changes = {
        "contract_price": schedule.contract_price,
        "current_price": schedule.contract_price,
        "contract_amount": sum_covered_instalments(claim.get_opening(), schedule),
    }
    claim.invoice = claim.get_invoice().model_copy(update=changes)


def check_opening_amounts(*, contract_price: Decimal, billed_amount: Decimal, paid_amount: Decimal) -> None:
    """`paid_amount` may exceed `billed_amount`, which leaves the customer in credit."""
    if not contract_price:
        raise RuleError("contract_price_zero", "contractPrice must be greater than 0", field="contractPrice")
    for field, amount in {"billedAmount": billed_amount, "paidAmount": paid_amount}.items():
        if amount > contract_price:
            message = f"{field}={amount} exceeds contractPrice={contract_price}"
            raise RuleError("exceeds_contract_price", message, field=field)
