"""Turning a draft claim into a numbered, immutable invoice."""

from decimal import Decimal

from sqlalchemy import func, select

from ridgecap.claims.invoice_snapshot import build_invoice
from ridgecap.claims.job_account import JobAccount
from ridgecap.claims.ledger import ClaimAmounts
from ridgecap.claims.models import BilledVariation, Claim, ClaimStatus
from ridgecap.transactions.context import WriteContext


async def create_invoice(
    context: WriteContext,
    claim: Claim,
    account: JobAccount,
    amounts: ClaimAmounts,
    *,
    percent: Decimal | None,
) -> None:
    number = await get_next_claim_number(context)
    ledger = account.build_ledger()
    replaced_claims = replace_void_claims(account, claim)
    claim.invoice = await build_invoice(
        context,
        claim.job_id,
        reference=f"INV-{number:04}",
        ledger=ledger,
        amounts=amounts,
        percent=percent,
        replaced_references=[void_claim.get_invoice().reference for void_claim in replaced_claims],
    )
    claim.status = ClaimStatus.ISSUED
    claim.number = number
    claim.variations = [item for item in account.approved_variations if item.id in amounts.variation_ids]
    context.session.add_all(
        BilledVariation(variation_id=variation_id, company_id=claim.company_id, claim_id=claim.id)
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
