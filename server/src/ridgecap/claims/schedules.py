"""A job's claim schedule, and the drafts that follow from it."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from ridgecap.claims.billing_settings import get_billing_settings
from ridgecap.claims.ledger import ZERO, split_price, sum_amounts
from ridgecap.claims.models import Claim, ClaimKind, ClaimSchedule, ClaimStatus, Instalment
from ridgecap.claims.opening import find_opening_claim, update_opening_coverage
from ridgecap.claims.schemas import ScheduleUpdate
from ridgecap.claims.shares import Shares, read_shares, validate_shares
from ridgecap.claims.visibility import select_visible_schedules
from ridgecap.common.errors import RuleError
from ridgecap.jobs.models import Job
from ridgecap.stages.listing import list_job_stages
from ridgecap.stages.models import JobStage, StageState
from ridgecap.transactions.context import Context, WriteContext

DEPOSIT_NAME = "Deposit"


async def get_schedule(context: Context, job_id: UUID) -> ClaimSchedule:
    return await context.fetch_by_id(select_visible_schedules(context.actor), job_id)


async def create_claim_schedule(context: WriteContext, job: Job, contract_price: Decimal) -> None:
    """Copy the company's schedule to a new job that already has its stages, and draft the deposit."""
    context.session.add(await build_claim_schedule(context, job, contract_price))
    await refresh_draft_claims(context, job.id)


async def build_claim_schedule(context: Context, job: Job, contract_price: Decimal) -> ClaimSchedule:
    stages = await list_job_stages(context, job.id)
    shares = copy_shares(read_shares(await get_billing_settings(context)), stages)
    return ClaimSchedule(
        id=job.id,
        company_id=job.company_id,
        job_id=job.id,
        contract_price=contract_price,
        instalments=build_instalments(contract_price, shares, stages),
    )


def copy_shares(template_shares: Shares, stages: Sequence[JobStage]) -> Shares:
    """The share of an archived or deleted template goes to the last stage, so nothing is claimed early."""
    if not template_shares:
        return {}
    shares: Shares = {stage.id: template_shares.get(stage.template_id, ZERO) for stage in stages}
    shares[None] = template_shares.get(None, ZERO)
    shares[stages[-1].id] += 100 - sum_amounts(shares.values())
    return shares


def build_instalments(
    contract_price: Decimal, shares: Shares, stages: Sequence[JobStage]
) -> list[Instalment]:
    names: dict[UUID | None, str] = {None: DEPOSIT_NAME}
    names.update((stage.id, stage.name) for stage in stages)
    stage_ids = [stage_id for stage_id in names if shares.get(stage_id)]
    amounts = split_price(contract_price, [shares[stage_id] for stage_id in stage_ids])
    return [
        Instalment(stage_id=stage_id, name=names[stage_id], percent=shares[stage_id], amount=amount)
        for stage_id, amount in zip(stage_ids, amounts, strict=True)
    ]


async def update_schedule(context: WriteContext, job_id: UUID, body: ScheduleUpdate) -> ClaimSchedule:
    schedule = await get_schedule(context, job_id)
    stages = await list_job_stages(context, job_id)
    current_shares = read_schedule_shares(schedule)
    shares = validate_shares(body, current_shares=current_shares, stage_ids={stage.id for stage in stages})
    if shares == current_shares:
        return schedule
    await replace_instalments(context, schedule, shares)
    return schedule


def read_schedule_shares(schedule: ClaimSchedule) -> Shares:
    return {instalment.stage_id: instalment.percent for instalment in schedule.instalments}


async def replace_instalments(context: WriteContext, schedule: ClaimSchedule, shares: Shares) -> None:
    """Split `schedule.contract_price` again, and update the opening claim and the drafts to match."""
    job_id = schedule.job_id
    if any(claim.status is ClaimStatus.ISSUED for claim in await list_instalment_claims(context, job_id)):
        raise RuleError("schedule_locked", f"job {job_id} has a claim with status=issued")
    stages = await list_job_stages(context, job_id)
    schedule.instalments = build_instalments(schedule.contract_price, shares, stages)
    if opening_claim := await find_opening_claim(context, job_id):
        update_opening_coverage(opening_claim, schedule)
    await refresh_draft_claims(context, job_id)


async def list_claimable_instalments(context: Context, schedule: ClaimSchedule) -> list[Instalment]:
    """Return the instalments that the job's opening balance, if it has one, does not cover."""
    opening_claim = await find_opening_claim(context, schedule.job_id)
    if opening_claim is None:
        return schedule.instalments
    return [item for item in schedule.instalments if not opening_claim.get_opening().covers(item)]


async def refresh_draft_claims(context: WriteContext, job_id: UUID) -> None:
    """Give the deposit and each complete stage one claim, and delete drafts that left the schedule."""
    schedule = await context.session.scalar(select(ClaimSchedule).where(ClaimSchedule.id == job_id))
    if schedule is None:
        return
    claims_by_stage_id = {claim.stage_id: claim for claim in await list_instalment_claims(context, job_id)}
    stages = await list_job_stages(context, job_id)
    claimable_ids = {None, *(stage.id for stage in stages if stage.state is StageState.COMPLETE)}
    for instalment in await list_claimable_instalments(context, schedule):
        claim = claims_by_stage_id.pop(instalment.stage_id, None)
        if claim is None and instalment.stage_id in claimable_ids:
            context.session.add(build_draft(context, job_id, instalment))
    for unscheduled_draft in claims_by_stage_id.values():
        await context.session.delete(unscheduled_draft)


def build_draft(context: Context, job_id: UUID, instalment: Instalment) -> Claim:
    return Claim(
        company_id=context.company.id,
        job_id=job_id,
        kind=ClaimKind.STAGE if instalment.stage_id else ClaimKind.DEPOSIT,
        stage_id=instalment.stage_id,
        name=instalment.name,
        status=ClaimStatus.DRAFT,
        created_at=context.now,
    )


async def list_instalment_claims(context: Context, job_id: UUID) -> Sequence[Claim]:
    """Return the draft or issued claim of each instalment that has one."""
    query = select(Claim).where(
        Claim.job_id == job_id,
        Claim.kind.in_([ClaimKind.DEPOSIT, ClaimKind.STAGE]),
        Claim.status != ClaimStatus.VOID,
    )
    return (await context.session.scalars(query)).all()
