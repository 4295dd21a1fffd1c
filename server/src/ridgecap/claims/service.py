"""The transitions of a claim: draft to issued, and issued to void."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import Select, delete

from ridgecap.claims.invoicing import create_invoice
from ridgecap.claims.job_account import load_job_account
from ridgecap.claims.ledger import calculate_adjustment, calculate_progress_claim
from ridgecap.claims.models import BilledVariation, Claim, ClaimKind, ClaimSchedule, ClaimStatus
from ridgecap.claims.notifications import announce_issue, announce_void
from ridgecap.claims.schedules import list_claimable_instalments, list_instalment_claims, refresh_draft_claims
from ridgecap.claims.schemas import AdjustmentCreate, ClaimIssue, ClaimVoid
from ridgecap.claims.visibility import select_visible_claims
from ridgecap.common.errors import RuleError
from ridgecap.jobs.schemas import JobOwnedQuery
from ridgecap.transactions.context import Context, WriteContext

ADJUSTMENT_NAME = "Final adjustment"


def select_claims(context: Context, filters: JobOwnedQuery) -> Select[Claim]:
    query = select_visible_claims(context.actor).order_by(Claim.number, Claim.created_at, Claim.id)
    return query.where(Claim.job_id == filters.job_id) if filters.job_id else query


async def get_claim(context: Context, claim_id: UUID) -> Claim:
    return await context.fetch_by_id(select_visible_claims(context.actor), claim_id)


async def get_invoiced_claim(context: Context, claim_id: UUID) -> Claim:
    claim = await get_claim(context, claim_id)
    if claim.status is ClaimStatus.DRAFT:
        raise RuleError("claim_not_issued", f"claim {claim_id} has status=draft")
    return claim


async def issue_claim(context: WriteContext, claim_id: UUID, body: ClaimIssue) -> Claim:
    claim = await get_claim(context, claim_id)
    if claim.status is ClaimStatus.VOID:
        raise RuleError("claim_void", f"claim {claim_id} has status=void")
    if claim.status is ClaimStatus.ISSUED:
        check_expected_amount(claim.get_invoice().amount, body.expected_amount)
        return claim
    account = await load_job_account(context, claim.job_id)
    instalment = account.get_instalment(claim)
    amounts = calculate_progress_claim(account.build_ledger(), instalment.amount)
    check_expected_amount(amounts.amount, body.expected_amount)
    await create_invoice(context, claim, account, amounts, percent=instalment.percent)
    await announce_issue(context, claim)
    return claim


async def issue_adjustment(context: WriteContext, job_id: UUID, body: AdjustmentCreate) -> Claim:
    account = await load_job_account(context, job_id)
    for existing_claim in account.invoiced_claims:
        if existing_claim.id == body.id and existing_claim.kind is ClaimKind.ADJUSTMENT:
            return existing_claim
    await check_schedule_fully_issued(context, account.schedule)
    amounts = calculate_adjustment(account.build_ledger())
    if not amounts.amount:
        raise RuleError("nothing_to_adjust", f"job {job_id} is billed to its current price")
    check_expected_amount(amounts.amount, body.expected_amount)
    claim = Claim(
        id=body.id,
        company_id=context.company.id,
        job_id=job_id,
        kind=ClaimKind.ADJUSTMENT,
        name=ADJUSTMENT_NAME,
        status=ClaimStatus.DRAFT,
        created_at=context.now,
    )
    context.session.add(claim)
    await create_invoice(context, claim, account, amounts, percent=None)
    await announce_issue(context, claim)
    return claim


async def void_claim(context: WriteContext, claim_id: UUID, body: ClaimVoid) -> Claim:
    """Release the claim's variations and draft its reissue. Its payments move when that is issued."""
    claim = await get_invoiced_claim(context, claim_id)
    if claim.kind is ClaimKind.OPENING:
        raise RuleError("claim_is_opening", f"claim {claim_id} has kind=opening; correct it instead")
    check_expected_amount(claim.get_invoice().amount, body.expected_amount)
    if claim.status is ClaimStatus.VOID:
        return claim
    claim.status = ClaimStatus.VOID
    claim.voided_on = context.today
    claim.void_reason = body.reason
    await context.session.execute(delete(BilledVariation).where(BilledVariation.claim_id == claim.id))
    await refresh_draft_claims(context, claim.job_id)
    await announce_void(context, claim)
    return claim


def check_expected_amount(amount: Decimal, expected_amount: Decimal) -> None:
    if amount != expected_amount:
        raise RuleError(
            "claim_amount_changed", f"the amount is {amount}, not expectedAmount={expected_amount}"
        )


async def check_schedule_fully_issued(context: Context, schedule: ClaimSchedule) -> None:
    claims = await list_instalment_claims(context, schedule.job_id)
    issued_count = sum(claim.status is ClaimStatus.ISSUED for claim in claims)
    instalment_count = len(await list_claimable_instalments(context, schedule))
    if not schedule.instalments or issued_count < instalment_count:
        message = f"job {schedule.job_id} has issued {issued_count} of {instalment_count} instalments"
        raise RuleError("instalments_unissued", message)
