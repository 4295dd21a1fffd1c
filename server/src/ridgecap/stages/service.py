from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Select

from ridgecap.checklists.schemas import ChecklistItemCreate, ChecklistItemUpdate
from ridgecap.checklists.service import (
    append_item,
    apply_item_update,
    check_checklist_complete,
    find_item,
    remove_item,
)
from ridgecap.claims.schedules import refresh_draft_claims
from ridgecap.common.errors import RuleError
from ridgecap.events.models import EventDetails, EventKind
from ridgecap.events.recording import record_event
from ridgecap.jobs.models import Job, JobStatus
from ridgecap.jobs.schemas import JobOwnedQuery
from ridgecap.jobs.service import check_handover_unsigned, get_job, refresh_job_status
from ridgecap.schedule.planner import is_complete_before
from ridgecap.schedule.replanning import build_stage_input, replan_job
from ridgecap.stages.models import JobStage, StageState
from ridgecap.stages.planning import update_stage_plan
from ridgecap.stages.schemas import StageReopen, StageUpdate
from ridgecap.stages.visibility import select_visible_stages
from ridgecap.transactions.context import Context, WriteContext

# Every transition of a stage's state, with the event that it records.
TRANSITION_EVENT_KINDS = {
    (StageState.NOT_STARTED, StageState.IN_PROGRESS): EventKind.STAGE_STARTED,
    (StageState.NOT_STARTED, StageState.COMPLETE): EventKind.STAGE_COMPLETED,
    (StageState.IN_PROGRESS, StageState.COMPLETE): EventKind.STAGE_COMPLETED,
    (StageState.COMPLETE, StageState.IN_PROGRESS): EventKind.STAGE_REOPENED,
}


def select_stages(context: Context, filters: JobOwnedQuery) -> Select[JobStage]:
    query = select_visible_stages(context.actor).order_by(JobStage.job_id, JobStage.order)
    return query.where(JobStage.job_id == filters.job_id) if filters.job_id else query


async def get_stage(context: Context, stage_id: UUID) -> JobStage:
    return await context.fetch_by_id(select_visible_stages(context.actor), stage_id)


async def update_stage(context: WriteContext, stage_id: UUID, body: StageUpdate) -> JobStage:
    stage = await get_stage(context, stage_id)
    await update_stage_plan(context, stage, body)
    return stage


async def update_checklist_item(
    context: WriteContext, stage_id: UUID, item_id: UUID, body: ChecklistItemUpdate
) -> JobStage:
    stage = await get_stage(context, stage_id)
    if not body.done:
        check_stage_incomplete(stage)
    checklist = apply_item_update(context, stage.checklist, item_id, body)
    # Every item of a complete stage is done, so a late update succeeds and keeps the recorded state.
    if stage.state is not StageState.COMPLETE:
        stage.checklist = checklist
    # An item can be marked not applicable long before work on its stage begins.
    if body.done and not body.not_applicable_reason:
        await start_stage(context, stage, body.occurred_at)
    return stage


async def add_checklist_item(context: WriteContext, stage_id: UUID, body: ChecklistItemCreate) -> JobStage:
    stage = await get_stage(context, stage_id)
    if not find_item(stage.checklist, body.id):
        check_stage_incomplete(stage)
        stage.checklist = append_item(context, stage.checklist, body)
    return stage


async def delete_checklist_item(context: WriteContext, stage_id: UUID, item_id: UUID) -> JobStage:
    stage = await get_stage(context, stage_id)
    if item := find_item(stage.checklist, item_id):
        check_stage_incomplete(stage)
        stage.checklist = remove_item(stage.checklist, item)
    return stage


def check_stage_incomplete(stage: JobStage) -> None:
    if stage.state is StageState.COMPLETE:
        message = f"stage {stage.id} has state=complete; reopen it to change its checklist"
        raise RuleError("stage_complete", message)


async def start_stage(context: WriteContext, stage: JobStage, occurred_at: datetime | None) -> None:
    """Call it for every tick and note. A stage that has already started keeps its state."""
    if stage.state is StageState.COMPLETE and stage.actual_end is None:
        # It was complete when its job was added, so its dates are unknown.
        return
    previous_start = stage.actual_start
    update_actual_start(stage, get_work_date(context, occurred_at))
    if stage.actual_start != previous_start:
        await replan_job(context, stage.job_id)
    if stage.state is StageState.NOT_STARTED:
        job = await get_job(context, stage.job_id)
        await transition_stage(context, job, stage, StageState.IN_PROGRESS, occurred_at=occurred_at)


async def complete_stage(context: WriteContext, stage_id: UUID, occurred_at: datetime | None) -> JobStage:
    stage = await get_stage(context, stage_id)
    if stage.state is StageState.COMPLETE:
        return stage
    check_checklist_complete(stage.checklist)
    stage.actual_end = get_work_date(context, occurred_at)
    update_actual_start(stage, stage.actual_end)
    job = await get_job(context, stage.job_id)
    await transition_stage(context, job, stage, StageState.COMPLETE, occurred_at=occurred_at)
    await replan_job(context, job.id)
    await refresh_draft_claims(context, job.id)
    if job.status is JobStatus.HANDOVER:
        await record_event(
            context,
            EventKind.HANDOVER_READY,
            subject=job,
            subject_name=job.address,
            job_id=job.id,
            occurred_at=occurred_at,
        )
    return stage


async def reopen_stage(context: WriteContext, stage_id: UUID, body: StageReopen) -> JobStage:
    stage = await get_stage(context, stage_id)
    if stage.state is not StageState.COMPLETE:
        return stage
    job = await get_job(context, stage.job_id)
    check_handover_unsigned(job)
    if is_complete_before(build_stage_input(stage), job.start_date):
        stage.duration_days = 0
    stage.actual_end = None
    await transition_stage(context, job, stage, StageState.IN_PROGRESS, reason=body.reason)
    await replan_job(context, job.id)
    return stage


async def transition_stage(
    context: WriteContext,
    job: Job,
    stage: JobStage,
    new_state: StageState,
    *,
    occurred_at: datetime | None = None,
    reason: str | None = None,
) -> None:
    event_kind = TRANSITION_EVENT_KINDS[stage.state, new_state]
    stage.state = new_state
    await refresh_job_status(context, job)
    await record_event(
        context,
        event_kind,
        subject=stage,
        subject_name=stage.name,
        job_id=job.id,
        details=EventDetails(reason=reason),
        occurred_at=occurred_at,
    )


def get_work_date(context: Context, occurred_at: datetime | None) -> date:
    return context.company.to_business_date(context.cap_timestamp(occurred_at))


def update_actual_start(stage: JobStage, work_date: date) -> None:
    # Phones sync in any order, so the earliest work can arrive last.
    if stage.actual_start is None or work_date < stage.actual_start:
        stage.actual_start = work_date
