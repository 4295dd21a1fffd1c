"""The opening claim of a backfilled job: what was billed and paid before the job was added.

The ledger treats it as an issued claim that covers the deposit and some stages. The difference between
those instalments and what it billed is therefore brought forward to the next claim.
"""

from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from ridgecap.claims.invoice_snapshot import build_invoice
from ridgecap.claims.ledger import ZERO, ClaimAmounts, Ledger, sum_amounts
from ridgecap.claims.models import Claim, ClaimKind, ClaimSchedule, ClaimStatus, OpeningBalance
from ridgecap.common.errors import NotFoundError, RuleError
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
    amounts = ClaimAmounts(
        contract_amount=sum_covered_instalments(opening, schedule),
        variation_ids=[],
        brought_forward=ZERO,
        carried_forward=ZERO,
        amount=billed_amount,
    )
    ledger = Ledger(schedule.contract_price, variation_totals={}, claims=[], payments=[])
    invoice = await build_invoice(
        context, schedule.job_id, reference=OPENING_REFERENCE, ledger=ledger, amounts=amounts, due_on=due_on
    )
    context.session.add(
        Claim(
            company_id=schedule.company_id,
            job_id=schedule.job_id,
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
