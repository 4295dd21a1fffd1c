from contextlib import asynccontextmanager
from decimal import Decimal
from uuid import uuid4

from ridgecap.claims.models import ClaimSchedule
from ridgecap.claims.schedules import build_instalments, refresh_draft_claims
from ridgecap.stages.models import StageState
from ridgecap.transactions.context import WriteContext
from ridgecap.transactions.transaction import lock_company, open_transaction
from ridgecap.variations.models import Variation, VariationStatus


@asynccontextmanager
async def open_context(resources, actor):
    async with open_transaction(resources) as session:
        company = await lock_company(session, actor.company_id)
        yield WriteContext(session, resources.settings, company, actor, resources.clock())


def build_variation(job, number, total, status="approved", reason="Extra power points"):
    return Variation(
        id=uuid4(),
        company_id=job.company_id,
        job_id=job.id,
        number=number,
        reason=reason,
        status=VariationStatus(status),
        total=Decimal(total),
        sent_at=job.created_at,
        created_at=job.created_at,
    )


async def create_scheduled_job(
    factory, seller, customer, price, percents, stage_state=StageState.NOT_STARTED
):
    """`percents` are the shares of the deposit and then of each stage. Return the job and its stages."""
    job = await factory.create_job(seller, customer)
    stages = [
        await factory.create_stage(job, name=f"Stage {order}", order=order, state=stage_state, checklist=[])
        for order in range(1, len(percents))
    ]
    shares = dict(zip([None, *(stage.id for stage in stages)], map(Decimal, percents), strict=True))
    schedule = ClaimSchedule(
        id=job.id,
        company_id=job.company_id,
        job_id=job.id,
        contract_price=Decimal(price),
        instalments=build_instalments(Decimal(price), shares, stages),
    )
    async with open_context(factory.resources, seller) as context:
        context.session.add(schedule)
        await refresh_draft_claims(context, job.id)
    return job, stages


async def create_billed_job(factory, seller, customer, client, percents=("10", "40", "50")):
    return BilledJob(
        factory, client, *await create_scheduled_job(factory, seller, customer, "1000.00", percents)
    )


class BilledJob:
    """Calls the API for one job. `post_*` methods return the response; the others raise on a refusal."""

    def __init__(self, factory, client, job, stages):
        self.factory = factory
        self.client = client
        self.job = job
        self.id = job.id
        self.stages = stages

    async def add_variation(self, total, **fields):
        variation = build_variation(self.job, next(self.factory.numbers), total, **fields)
        async with open_transaction(self.factory.resources) as session:
            session.add(variation)
        return variation

    async def complete_stage(self, index):
        (await self.client.post(f"/stages/{self.stages[index].id}/complete")).raise_for_status()

    async def reopen_stage(self, index):
        body = {"reason": "Failed inspection"}
        (await self.client.post(f"/stages/{self.stages[index].id}/reopen", json=body)).raise_for_status()

    async def list_claims(self):
        return (await self.client.get(f"/claims?jobId={self.id}")).json()["items"]

    async def list_statuses(self):
        return sorted((claim["name"], claim["status"]) for claim in await self.list_claims())

    async def get_draft(self, name):
        [draft] = [
            item for item in await self.list_claims() if (item["name"], item["status"]) == (name, "draft")
        ]
        return draft

    async def get_statement(self):
        return (await self.client.get(f"/jobs/{self.id}/statement")).raise_for_status().json()

    async def post_issue(self, name, expected_amount):
        draft = await self.get_draft(name)
        return await self.client.post(
            f"/claims/{draft['id']}/issue", json={"expectedAmount": expected_amount}
        )

    async def issue_claim(self, name, expected_amount):
        return (await self.post_issue(name, expected_amount)).raise_for_status().json()

    async def void_claim(self, claim):
        body = {"expectedAmount": claim["invoice"]["amount"], "reason": "Wrong name"}
        (await self.client.post(f"/claims/{claim['id']}/void", json=body)).raise_for_status()

    async def post_adjustment(self, expected_amount):
        return await self.client.post(
            f"/jobs/{self.id}/adjustments", json={"expectedAmount": expected_amount}
        )

    async def post_payment(self, claim, **fields):
        return await self.client.post(
            "/payments", json={"claimId": claim["id"], "paidOn": "2027-03-01"} | fields
        )

    async def record_payment(self, claim, amount, **fields):
        return (await self.post_payment(claim, amount=amount, **fields)).raise_for_status().json()
