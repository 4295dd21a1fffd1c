"""Issues each claim two days after it is drafted, and records its payment as `JobSpec.claims` says."""

from decimal import Decimal
from uuid import UUID

from dev.server.seed.context import SeedContext, SeededJob
from dev.server.seed.timeline import Process
from ridgecap.claims.job_account import load_job_account
from ridgecap.claims.ledger import calculate_progress_claim
from ridgecap.claims.models import Claim
from ridgecap.claims.schedules import list_instalment_claims
from ridgecap.claims.schemas import ClaimIssue
from ridgecap.claims.service import issue_claim

ISSUE_DELAY_DAYS = 2
PAYMENT_DELAY_DAYS = 4


async def simulate_claim(context: SeedContext, job: SeededJob, name: str, draft_day: int) -> Process:
    timeline = context.timeline
    admin = context.staff["admin"]
    outcome = job.spec.claims.get(name, "paid")
    issue_day = draft_day + ISSUE_DELAY_DAYS
    payment_day = issue_day + PAYMENT_DELAY_DAYS
    if outcome == "draft" or issue_day >= 0:
        return

    yield timeline.to_time(issue_day, 9)
    claim = await issue_draft(context, job, name)
    if claim and outcome == "reissued":
        yield timeline.to_time(issue_day + 1, 9)
        reason = "Your lender asked for a new invoice dated after their inspection."
        body = {"expectedAmount": str(claim.get_invoice().amount), "reason": reason}
        await admin.send_request("POST", f"/claims/{claim.id}/void", body)
        claim = await issue_draft(context, job, name)
    if claim is None or outcome == "unpaid" or payment_day >= 0:
        return

    yield timeline.to_time(payment_day, 15)
    invoice = claim.get_invoice()
    amount = Decimal(round(int(invoice.amount) * 2 // 3, -3)) if outcome == "part_paid" else invoice.amount
    payment = {
        "claimId": claim.id,
        "amount": str(amount),
        "paidOn": timeline.to_date(payment_day),
        "reference": "Loan drawdown" if claim.stage_id else "Bank transfer",
    }
    await admin.send_request("POST", "/payments", payment)


async def issue_draft(context: SeedContext, job: SeededJob, name: str) -> Claim | None:
    """Return None for a stage that has no instalment."""
    async with context.staff["admin"].open_batch() as batch:
        claims = await list_instalment_claims(batch, UUID(job.id))
        draft = next((claim for claim in claims if claim.name == name), None)
        if draft is None:
            return None
        account = await load_job_account(batch, draft.job_id)
        instalment = account.get_instalment(draft)
        amount = calculate_progress_claim(account.build_ledger(), instalment.amount).amount
        return await issue_claim(batch, draft.id, ClaimIssue(expected_amount=amount))
