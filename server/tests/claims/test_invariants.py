"""Random histories of one job, run through the services on PostgreSQL."""

from decimal import Decimal
from itertools import pairwise

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from ridgecap.claims.job_account import build_statement, load_job_account
from ridgecap.claims.ledger import calculate_adjustment, calculate_progress_claim
from ridgecap.claims.models import Claim, ClaimKind, ClaimStatus
from ridgecap.claims.schedules import get_schedule
from ridgecap.claims.schemas import AdjustmentCreate, ClaimIssue, ClaimVoid
from ridgecap.claims.service import issue_adjustment, issue_claim, void_claim
from ridgecap.payments.schemas import PaymentCreate
from ridgecap.payments.service import create_payment
from ridgecap.stages.models import StageState
from tests.claims.support import build_variation, create_scheduled_job, open_context


def to_decimal(hundredths):
    return Decimal(hundredths).scaleb(-2)


def to_percents(boundaries):
    return [to_decimal(end - start) for start, end in pairwise([0, *sorted(boundaries), 10_000])]


PRICES = st.integers(0, 100_000_000).map(to_decimal)
PERCENTS = st.lists(st.integers(0, 10_000), max_size=4).map(to_percents)
INDEXES = st.integers(0, 9)
ACTIONS = st.one_of(
    st.tuples(st.just("approve_variation"), st.integers(-50_000_000, 50_000_000).map(to_decimal)),
    st.tuples(st.just("issue_next_claim"), INDEXES),
    st.tuples(st.just("void_issued_claim"), INDEXES),
    st.tuples(st.just("record_payment"), INDEXES, st.integers(1, 50_000_000).map(to_decimal), st.booleans()),
    st.tuples(st.just("issue_remaining_claims")),
)


class JobHistory:
    """Applies actions to a job, and keeps `current_price` and `paid` independently of the ledger."""

    def __init__(self, context, job, contract_price):
        self.context = context
        self.job = job
        self.current_price = contract_price
        self.paid = 0
        self.variation_count = 0

    async def list_claims(self, *statuses):
        query = select(Claim).where(Claim.job_id == self.job.id, Claim.status.in_(statuses))
        return (await self.context.session.scalars(query.order_by(Claim.number, Claim.name))).all()

    async def load_ledger(self):
        return (await load_job_account(self.context, self.job.id)).build_ledger()

    async def get_instalment_amounts(self):
        schedule = await get_schedule(self.context, self.job.id)
        return {instalment.stage_id: instalment.amount for instalment in schedule.instalments}

    async def approve_variation(self, total):
        self.variation_count += 1
        self.current_price += total
        self.context.session.add(build_variation(self.job, self.variation_count, total))

    async def issue_next_claim(self, index):
        ledger = await self.load_ledger()
        if drafts := await self.list_claims(ClaimStatus.DRAFT):
            draft = drafts[index % len(drafts)]
            contract_amount = (await self.get_instalment_amounts())[draft.stage_id]
            amount = calculate_progress_claim(ledger, contract_amount).amount
            await issue_claim(self.context, draft.id, ClaimIssue(expected_amount=amount))
        elif amount := calculate_adjustment(ledger).amount:
            await issue_adjustment(self.context, self.job.id, AdjustmentCreate(expected_amount=amount))

    async def issue_remaining_claims(self):
        draft_count = len(await self.list_claims(ClaimStatus.DRAFT))
        for _ in range(draft_count + 1):
            await self.issue_next_claim(0)

    async def void_issued_claim(self, index):
        if claims := await self.list_claims(ClaimStatus.ISSUED):
            claim = claims[index % len(claims)]
            body = ClaimVoid(expected_amount=claim.invoice.amount, reason="Mistake")
            await void_claim(self.context, claim.id, body)

    async def record_payment(self, index, amount, is_refund):
        if claims := await self.list_claims(ClaimStatus.ISSUED, ClaimStatus.VOID):
            claim_id = claims[index % len(claims)].id
            body = PaymentCreate(
                claim_id=claim_id, amount=amount, is_refund=is_refund, paid_on=self.context.today
            )
            await create_payment(self.context, body)
            self.paid += -amount if is_refund else amount

    async def assert_invariants(self):
        claims = await self.list_claims(ClaimStatus.ISSUED)
        issued = sum(claim.invoice.amount for claim in claims)
        # Summed from its parts, because the statement derives `unbilled` by subtraction.
        unclaimed_instalments = await self.get_instalment_amounts()
        for claim in claims:
            if claim.kind is not ClaimKind.ADJUSTMENT:
                assert claim.invoice.amount >= 0
                del unclaimed_instalments[claim.stage_id]
        unbilled = sum(unclaimed_instalments.values()) + calculate_adjustment(await self.load_ledger()).amount
        assert issued + unbilled == self.current_price

        billed_variation_ids = [variation.id for claim in claims for variation in claim.variations]
        assert len(billed_variation_ids) == len(set(billed_variation_ids))

        statement = await build_statement(self.context, self.job.id)
        assert (statement.unbilled, statement.owing) == (unbilled, issued - self.paid)
        assert sum(statement.balances.values()) == max(0, statement.owing)


# Each example has a job of its own, so examples can share the function's fixtures.
@settings(max_examples=30, deadline=None, suppress_health_check=list(HealthCheck), derandomize=True)
@given(price=PRICES, percents=PERCENTS, actions=st.lists(ACTIONS, min_size=6, max_size=14))
async def test_issued_plus_unbilled_equals_the_current_price(
    factory, admin, customer, price, percents, actions
):
    job, _ = await create_scheduled_job(factory, admin, customer, price, percents, StageState.COMPLETE)
    async with open_context(factory.resources, admin) as context:
        history = JobHistory(context, job, price)

        for action_name, *arguments in [*actions, ("issue_remaining_claims",)]:
            await getattr(history, action_name)(*arguments)
            await history.assert_invariants()

        assert (await build_statement(context, job.id)).billed == history.current_price
