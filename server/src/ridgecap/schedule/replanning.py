"""Storing the planner's dates on jobs and stages. Replanning unchanged inputs changes no row."""

from collections import defaultdict
from datetime import date
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from ridgecap.calendars.non_working_dates import fetch_working_days
from ridgecap.companies.models import Company
from ridgecap.delays.models import Delay
from ridgecap.jobs.models import Job, JobStatus
from ridgecap.schedule.planner import JobInput, JobPlan, StageInput, plan_job
from ridgecap.stages.models import JobStage, StageState
from ridgecap.transactions.context import WriteContext
from ridgecap.variations.models import Variation, VariationStatus


async def replan_job(context: WriteContext, job_id: UUID, *, is_start_changed: bool = False) -> JobPlan:
    """Call it after changing a start date, duration, pin, delay, actual date or approved variation."""
    job_query = select(Job).where(Job.id == job_id)
    plans = await replan_jobs(
        context.session, context.company, job_query, context.today, is_start_changed=is_start_changed
    )
    return plans[job_id]


async def replan_active_jobs(session: AsyncSession, company: Company, today: date) -> None:
    """Call it after changing the company's non-working dates."""
    job_query = select(Job).where(Job.company_id == company.id, Job.handover_date.is_(None))
    await replan_jobs(session, company, job_query, today)


def reset_original_finish(job: Job) -> None:
    """Until work starts, a new start date, duration or shutdown is a new original plan."""
    if job.status is JobStatus.PRE_CONSTRUCTION:
        job.original_finish = None


async def replan_jobs(
    session: AsyncSession,
    company: Company,
    job_query: Select[Job],
    today: date,
    *,
    is_start_changed: bool = False,
) -> dict[UUID, JobPlan]:
    job_ids = job_query.with_only_columns(Job.id)
    working_days = await fetch_working_days(session, company, today)
    stages_by_job_id = await fetch_stages(session, job_ids)
    variation_days_by_job_id = await fetch_variation_days(session, job_ids)

    plans = {}
    for job in await session.scalars(job_query):
        stages = stages_by_job_id[job.id]
        job_input = JobInput(
            start_date=job.start_date,
            stages=[build_stage_input(stage, delay_days) for stage, delay_days in stages],
            variation_days=variation_days_by_job_id.get(job.id, 0),
            original_finish=job.original_finish,
            original_day_count=job.original_day_count,
            is_start_changed=is_start_changed,
        )
        plan = plans[job.id] = plan_job(job_input, working_days)
        job.original_finish, job.due_finish = plan.original_finish, plan.due_finish
        job.original_day_count = plan.original_day_count
        for (stage, _), stage_plan in zip(stages, plan.stages, strict=True):
            stage.planned_start, stage.planned_end = stage_plan.start, stage_plan.end
    return plans


async def fetch_stages(
    session: AsyncSession, job_ids: Select[UUID]
) -> defaultdict[UUID, list[tuple[JobStage, int]]]:
    """Return each job's stages in order, with the days of their delays."""
    delay_days = select(func.sum(Delay.day_count)).where(Delay.stage_id == JobStage.id).scalar_subquery()
    query = select(JobStage, delay_days).where(JobStage.job_id.in_(job_ids)).order_by(JobStage.order)
    stages_by_job_id = defaultdict(list)
    # Parsing the checklists would be half the cost of loading a stage. A later query still loads them.
    for stage, day_count in await session.execute(query.options(defer(JobStage.checklist))):
        stages_by_job_id[stage.job_id].append((stage, day_count or 0))
    return stages_by_job_id


async def fetch_variation_days(session: AsyncSession, job_ids: Select[UUID]) -> dict[UUID, int]:
    query = (
        select(Variation.job_id, func.sum(Variation.extra_working_days))
        .where(Variation.job_id.in_(job_ids), Variation.status == VariationStatus.APPROVED)
        .group_by(Variation.job_id)
    )
    return {row[0]: row[1] for row in await session.execute(query)}


def build_stage_input(stage: JobStage, delay_days: int = 0) -> StageInput:
    return StageInput(
        duration_days=stage.duration_days,
        delay_days=delay_days,
        is_complete=stage.state is StageState.COMPLETE,
        actual_start=stage.actual_start,
        actual_end=stage.actual_end,
        pinned_start=stage.pinned_start,
        pinned_end=stage.pinned_end,
        pinned_previous_end=stage.pinned_previous_end,
        pinned_delay_days=stage.pinned_delay_days,
    )
