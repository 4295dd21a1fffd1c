"""Loading the records that a job's ledger is computed from."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy import select

from ridgecap.claims.ledger import Ledger, LedgerClaim, LedgerPayment, calculate_balances, calculate_totals
from ridgecap.claims.models import Claim, ClaimSchedule, ClaimStatus, ClaimVariation, Instalment
from ridgecap.claims.records import JobStatement
from ridgecap.claims.schedules import get_schedule
from ridgecap.claims.visibility import select_invoiced_claims
from ridgecap.payments.models import Payment
from ridgecap.transactions.context import Context
from ridgecap.variations.models import Variation, VariationStatus


@dataclass(frozen=True)
class JobAccount:
    schedule: ClaimSchedule
    approved_variations: Sequence[ClaimVariation]
    invoiced_claims: Sequence[Claim]
    payments: Sequence[Payment]

    def get_instalment(self, draft: Claim) -> Instalment:
        return next(item for item in self.schedule.instalments if item.stage_id == draft.stage_id)

    def build_ledger(self) -> Ledger:
        payments = [LedgerPayment(payment.claim_id, payment.signed_amount) for payment in self.payments]
        payments += [
            LedgerPayment(claim.id, claim.opening.paid_amount)
            for claim in self.invoiced_claims
            if claim.opening
        ]
        return Ledger(
            contract_price=self.schedule.contract_price,
            variation_totals={variation.id: variation.total for variation in self.approved_variations},
            claims=[build_ledger_claim(claim) for claim in self.invoiced_claims],
            payments=payments,
        )


def build_ledger_claim(claim: Claim) -> LedgerClaim:
    invoice = claim.get_invoice()
    return LedgerClaim(
        id=claim.id,
        is_void=claim.status is ClaimStatus.VOID,
        contract_amount=invoice.contract_amount,
        variation_ids=[variation.id for variation in claim.variations],
        amount=invoice.amount,
    )


async def load_job_account(context: Context, job_id: UUID) -> JobAccount:
    schedule = await get_schedule(context, job_id)
    variation_rows = await context.session.execute(
        select(Variation.id, Variation.number, Variation.reason, Variation.total)
        .where(Variation.job_id == job_id, Variation.status == VariationStatus.APPROVED)
        .order_by(Variation.number)
    )
    claims = await context.session.scalars(
        select_invoiced_claims(context.actor)
        .where(Claim.job_id == job_id)
        .order_by(Claim.number.nulls_first())
    )
    payments = await context.session.scalars(select(Payment).where(Payment.job_id == job_id))
    variations = [ClaimVariation.model_validate(row) for row in variation_rows]
    return JobAccount(schedule, variations, claims.all(), payments.all())


async def build_statement(context: Context, job_id: UUID) -> JobStatement:
    ledger = (await load_job_account(context, job_id)).build_ledger()
    return JobStatement(**asdict(calculate_totals(ledger)), balances=calculate_balances(ledger))
