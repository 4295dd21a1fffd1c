from datetime import date
from uuid import UUID

from sqlalchemy import Select

from ridgecap.common.patching import apply_patch, get_sent_fields
from ridgecap.delays.models import CAUSE_LABELS, Delay
from ridgecap.delays.schemas import DelayCreate, DelayUpdate
from ridgecap.delays.visibility import select_visible_delays
from ridgecap.events.models import EventDetails, EventKind
from ridgecap.events.recording import record_event, withdraw_events
from ridgecap.jobs.schemas import JobOwnedQuery
from ridgecap.schedule.replanning import replan_job
from ridgecap.stages.models import JobStage
from ridgecap.stages.service import get_stage
from ridgecap.stages.visibility import select_visible_stages
from ridgecap.transactions.context import Context, WriteContext


def select_delays(context: Context, filters: JobOwnedQuery) -> Select[Delay]:
    query = select_visible_delays(context.actor).order_by(Delay.occurred_on.desc(), Delay.id.desc())
    return query.where(Delay.job_id == filters.job_id) if filters.job_id else query


async def get_delay(context: Context, delay_id: UUID) -> Delay:
    return await context.fetch_by_id(select_visible_delays(context.actor), delay_id)


async def create_delay(context: WriteContext, body: DelayCreate) -> Delay:
    stage = await get_stage(context, body.stage_id)
    delay = Delay(
        **body.model_dump(),
        company_id=context.company.id,
        job_id=stage.job_id,
        author_id=context.actor.id,
        created_at=context.now,
    )
    context.session.add(delay)
    plan = await replan_job(context, delay.job_id)
    if delay.shared_with_customer:
        await record_delay_shared(context, delay, plan.expected_finish)
    return delay


async def update_delay(context: WriteContext, delay_id: UUID, body: DelayUpdate) -> Delay:
    delay = await get_delay(context, delay_id)
    if body.stage_id:
        stage_query = select_visible_stages(context.actor).where(JobStage.job_id == delay.job_id)
        await context.fetch_by_id(stage_query, body.stage_id)
    was_shared, previous_day_count = delay.shared_with_customer, delay.day_count
    apply_patch(delay, changes=get_sent_fields(body), expected=get_sent_fields(body.expected_values))
    plan = await replan_job(context, delay.job_id)
    if not delay.shared_with_customer:
        await withdraw_events(context, delay)
    elif not was_shared or delay.day_count != previous_day_count:
        await record_delay_shared(context, delay, plan.expected_finish)
    return delay


async def delete_delay(context: WriteContext, delay_id: UUID) -> None:
    delay = await get_delay(context, delay_id)
    await context.session.delete(delay)
    await replan_job(context, delay.job_id)


async def record_delay_shared(context: WriteContext, delay: Delay, expected_finish: date | None) -> None:
    # Events are append-only, so they never copy the note, which can be edited.
    is_upcoming = expected_finish is not None and expected_finish >= context.today
    await record_event(
        context,
        EventKind.DELAY_SHARED,
        subject=delay,
        subject_name=CAUSE_LABELS[delay.cause],
        job_id=delay.job_id,
        details=EventDetails(due_date=expected_finish if is_upcoming else None),
    )
