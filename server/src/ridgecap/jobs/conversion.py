"""Converting a won lead into a job with its stages, selections and handover."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from ridgecap.catalogue.visibility import select_visible_categories
from ridgecap.checklists.service import build_checklist
from ridgecap.claims.schedules import create_claim_schedule
from ridgecap.common.errors import RuleError
from ridgecap.events.models import EventKind
from ridgecap.events.recording import record_event
from ridgecap.handover.models import Handover
from ridgecap.jobs.models import Job, JobStatus
from ridgecap.jobs.schemas import LeadConvert
from ridgecap.jobs.service import check_supervisor
from ridgecap.leads.models import Lead
from ridgecap.leads.service import get_lead
from ridgecap.quotes.models import Quote, QuoteStatus
from ridgecap.schedule.replanning import replan_job
from ridgecap.selections.models import Selection, SelectionStatus
from ridgecap.stage_templates.models import StageTemplate
from ridgecap.stage_templates.service import select_templates
from ridgecap.stages.models import JobStage, StageState
from ridgecap.transactions.context import Context, WriteContext


async def convert_lead(context: WriteContext, lead_id: UUID, body: LeadConvert) -> Job:
    lead = await get_lead(context, lead_id)
    existing_job = await context.session.scalar(select(Job).where(Job.lead_id == lead.id))
    if existing_job and existing_job.id == body.id:
        return existing_job
    if existing_job:
        raise RuleError("job_already_exists", f"lead {lead_id} was converted to job {existing_job.id}")
    quote = await get_accepted_quote(context, lead)
    job = await create_job(context, quote, body)
    await replan_job(context, job.id)
    await open_selections(context, job)
    await create_claim_schedule(context, job, quote.total)
    await record_event(context, EventKind.JOB_CREATED, subject=job, subject_name=job.address, job_id=job.id)
    return job


async def create_job(context: WriteContext, quote: Quote, body: LeadConvert) -> Job:
    """Add the job of an accepted `quote`, with its stages and handover."""
    templates = await list_active_templates(context)
    if not templates:
        raise RuleError("no_stage_template", "the company has no stage template with archived=false")
    if body.supervisor_id:
        await check_supervisor(context, body.supervisor_id)

    job = Job(
        **body.model_dump(),
        company_id=context.company.id,
        number=await get_next_job_number(context),
        lead_id=quote.lead_id,
        quote_id=quote.id,
        customer_member_id=quote.customer_member_id,
        joint_owner_id=quote.joint_owner_id,
        sold_by=quote.created_by,
        status=JobStatus.PRE_CONSTRUCTION,
        created_at=context.now,
    )
    context.session.add(job)
    context.session.add_all(build_stages(job, templates))
    context.session.add(build_handover(job, context.company.handover_checklist))
    return job


async def get_accepted_quote(context: Context, lead: Lead) -> Quote:
    query = select(Quote).where(Quote.lead_id == lead.id, Quote.status == QuoteStatus.ACCEPTED)
    quote = await context.session.scalar(query)
    if quote is None:
        raise RuleError("lead_not_won", f"lead {lead.id} has status={lead.status} and no accepted quote")
    return quote


async def list_active_templates(context: Context) -> Sequence[StageTemplate]:
    return (await context.session.scalars(select_templates(context).where(~StageTemplate.archived))).all()


async def get_next_job_number(context: WriteContext) -> int:
    query = select(func.max(Job.number)).where(Job.company_id == context.company.id)
    return (await context.session.scalar(query) or 0) + 1


def build_stages(job: Job, templates: Sequence[StageTemplate]) -> list[JobStage]:
    return [
        JobStage(
            company_id=job.company_id,
            job_id=job.id,
            template_id=template.id,
            name=template.name,
            order=index,
            duration_days=template.duration_days,
            state=StageState.NOT_STARTED,
            checklist=build_checklist(template.checklist),
        )
        for index, template in enumerate(templates)
    ]


def build_handover(job: Job, checklist_texts: list[str]) -> Handover:
    return Handover(company_id=job.company_id, job_id=job.id, checklist=build_checklist(checklist_texts))


async def open_selections(context: WriteContext, job: Job) -> None:
    categories = await context.session.scalars(select_visible_categories(context.actor))
    context.session.add_all(
        Selection(
            company_id=job.company_id, job_id=job.id, category_id=category.id, status=SelectionStatus.OPEN
        )
        for category in categories
    )
