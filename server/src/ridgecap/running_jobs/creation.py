"""Adding a home that is already under way."""

from collections.abc import Collection
from uuid import UUID

from ridgecap.claims.models import OpeningBalance
from ridgecap.claims.opening import check_opening_amounts, create_opening_claim, get_opening_claim
from ridgecap.claims.schedules import build_claim_schedule
from ridgecap.common.errors import NotFoundError, RuleError
from ridgecap.events.models import EventKind
from ridgecap.events.recording import record_event
from ridgecap.jobs.conversion import create_job, open_selections
from ridgecap.jobs.models import Job
from ridgecap.jobs.schemas import LeadConvert
from ridgecap.jobs.service import refresh_job_status
from ridgecap.jobs.visibility import select_visible_jobs
from ridgecap.members.models import Member
from ridgecap.running_jobs.correction import read_opening_values
from ridgecap.running_jobs.sale import create_accepted_quote, create_won_lead
from ridgecap.running_jobs.schemas import RunningJobCreate
from ridgecap.schedule.replanning import replan_job
from ridgecap.stages.listing import list_job_stages
from ridgecap.stages.models import StageState
from ridgecap.transactions.context import WriteContext


async def create_running_job(context: WriteContext, body: RunningJobCreate) -> Job:
    same_job = select_visible_jobs(context.actor).where(Job.id == body.id, Job.is_backfilled)
    if existing_job := await context.session.scalar(same_job):
        await check_is_same_home(context, existing_job, body)
        return existing_job
    if body.contract_date > context.today:
        message = f"contractDate={body.contract_date} is after today={context.today}"
        raise RuleError("contract_date_in_future", message, field="contractDate")
    check_opening_amounts(
        contract_price=body.contract_price, billed_amount=body.billed_amount, paid_amount=body.paid_amount
    )

    lead = await create_won_lead(context, body)
    quote = await create_accepted_quote(context, lead, body)
    job_fields = LeadConvert(**body.model_dump(include=set(LeadConvert.model_fields)))
    job = await create_job(context, quote, job_fields)
    job.is_backfilled = True
    job.is_email_held = True
    stage_ids = await mark_stages_complete(context, job, body.completed_template_ids)
    await replan_job(context, job.id)
    if body.are_colours_chosen:
        # It also stops a category that is added later from opening a selection on this job.
        job.colours_submitted_at = context.now
    else:
        await open_selections(context, job)

    schedule = await build_claim_schedule(context, job, body.contract_price)
    context.session.add(schedule)
    opening = OpeningBalance(stage_ids=stage_ids, paid_amount=body.paid_amount)
    await create_opening_claim(
        context, schedule, opening, billed_amount=body.billed_amount, due_on=body.due_on
    )
    await record_event(context, EventKind.JOB_CREATED, subject=job, subject_name=job.address, job_id=job.id)
    return job


async def check_is_same_home(context: WriteContext, job: Job, body: RunningJobCreate) -> None:
    """A form keeps its `id` after a lost response, and its values can be edited before the retry."""
    customer = await context.session.get_one(Member, job.customer_member_id)
    opening = read_opening_values(await get_opening_claim(context, job.id))
    stages = await list_job_stages(context, job.id)
    stored_values = {
        "email": customer.email,
        "address": job.address,
        "contract_date": job.contract_date,
        "contract_price": opening.contract_price,
        "billed_amount": opening.billed_amount,
        "paid_amount": opening.paid_amount,
    }
    template_ids = {stage.template_id for stage in stages if stage.id in opening.stage_ids}
    has_same_values = body.model_dump(include=set(stored_values)) == stored_values
    if not has_same_values or template_ids != set(body.completed_template_ids):
        raise RuleError("running_job_differs", f"job {job.id} was already added with other values")


async def mark_stages_complete(context: WriteContext, job: Job, template_ids: Collection[UUID]) -> list[UUID]:
    """Return the ids of the stages. Who did the work and when is unknown, so neither is recorded."""
    stages = [stage for stage in await list_job_stages(context, job.id) if stage.template_id in template_ids]
    if len(stages) < len(set(template_ids)):
        raise NotFoundError("completedTemplateIds has an id that is not an active stage template")
    for stage in stages:
        stage.state = StageState.COMPLETE
        stage.checklist = [item.model_copy(update={"done": True}) for item in stage.checklist]
    await refresh_job_status(context, job)
    return [stage.id for stage in stages]
