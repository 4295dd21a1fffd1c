from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from ridgecap.common.errors import RuleError
from ridgecap.common.patching import apply_patch, get_sent_fields
from ridgecap.jobs.models import Job, JobStatus
from ridgecap.jobs.schemas import JobQuery, JobUpdate
from ridgecap.jobs.status import derive_job_status
from ridgecap.jobs.visibility import select_visible_jobs
from ridgecap.members.models import Role
from ridgecap.members.visibility import select_visible_members
from ridgecap.schedule.replanning import replan_job, reset_original_finish
from ridgecap.stages.models import JobStage
from ridgecap.transactions.context import Context, WriteContext

SUPERVISOR_ROLES = (Role.SUPERVISOR, Role.ADMIN)


def build_closed_condition(today: date) -> ColumnElement[bool]:
    """The SQL form of `has_maintenance_ended`. It is never NULL, so it can be negated."""
    return Job.maintenance_ends_on.is_not(None) & (Job.maintenance_ends_on < today)


def select_jobs(context: Context, filters: JobQuery) -> Select[Job]:
    query = select_visible_jobs(context.actor).order_by(Job.number.desc())
    is_closed = build_closed_condition(context.today)
    if filters.mine:
        query = query.where((Job.supervisor_id == context.actor.id) | (Job.sold_by == context.actor.id))
    if filters.status is JobStatus.CLOSED:
        query = query.where(is_closed)
    elif filters.status:
        query = query.where(Job.status == filters.status, ~is_closed)
    return query


async def get_job(context: Context, job_id: UUID) -> Job:
    return await context.fetch_by_id(select_visible_jobs(context.actor), job_id)


async def update_job(context: WriteContext, job_id: UUID, body: JobUpdate) -> Job:
    job = await get_job(context, job_id)
    if body.supervisor_id and body.supervisor_id != job.supervisor_id:
        await check_supervisor(context, body.supervisor_id)
    previous_start_date = job.start_date
    apply_patch(job, changes=get_sent_fields(body), expected=get_sent_fields(body.expected_values))
    if job.start_date != previous_start_date:
        reset_original_finish(job)
        await replan_job(context, job.id, is_start_changed=True)
    return job


async def refresh_job_status(context: WriteContext, job: Job) -> None:
    """Call it after changing the state of one of the job's stages, or `job.maintenance_ends_on`."""
    stage_states = await context.session.scalars(select(JobStage.state).where(JobStage.job_id == job.id))
    job.status = derive_job_status(stage_states.all(), job.maintenance_ends_on, context.today)


async def check_supervisor(context: Context, member_id: UUID) -> None:
    member = await context.fetch_by_id(select_visible_members(context.actor), member_id)
    if not member.active or member.role not in SUPERVISOR_ROLES:
        message = f"supervisorId={member_id} is not an active supervisor or admin"
        raise RuleError("invalid_supervisor", message, field="supervisorId")


def check_handover_unsigned(job: Job) -> None:
    if job.handover_date:
        raise RuleError("handover_signed", f"the handover of job {job.id} was signed on {job.handover_date}")
