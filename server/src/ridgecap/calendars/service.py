from uuid import UUID

from sqlalchemy import Select, select

from ridgecap.calendars.models import Shutdown
from ridgecap.calendars.schemas import ShutdownCreate, ShutdownUpdate
from ridgecap.calendars.visibility import select_visible_shutdowns
from ridgecap.common.errors import RuleError
from ridgecap.common.patching import apply_patch, get_sent_fields
from ridgecap.jobs.models import Job, JobStatus
from ridgecap.schedule.replanning import replan_active_jobs, reset_original_finish
from ridgecap.transactions.context import Context, WriteContext

MAX_SHUTDOWN_DAY_COUNT = 365


def select_shutdowns(context: Context) -> Select[Shutdown]:
    return select_visible_shutdowns(context.actor).order_by(Shutdown.start_date, Shutdown.id)


async def get_shutdown(context: Context, shutdown_id: UUID) -> Shutdown:
    return await context.fetch_by_id(select_visible_shutdowns(context.actor), shutdown_id)


async def create_shutdown(context: WriteContext, body: ShutdownCreate) -> Shutdown:
    shutdown = Shutdown(**body.model_dump(), company_id=context.company.id)
    check_period(shutdown)
    context.session.add(shutdown)
    await replan_around_shutdowns(context)
    return shutdown


async def update_shutdown(context: WriteContext, shutdown_id: UUID, body: ShutdownUpdate) -> Shutdown:
    shutdown = await get_shutdown(context, shutdown_id)
    previous_period = (shutdown.start_date, shutdown.end_date)
    apply_patch(shutdown, changes=get_sent_fields(body), expected=get_sent_fields(body.expected_values))
    if (shutdown.start_date, shutdown.end_date) != previous_period:
        check_period(shutdown)
        await replan_around_shutdowns(context)
    return shutdown


async def delete_shutdown(context: WriteContext, shutdown_id: UUID) -> None:
    await context.session.delete(await get_shutdown(context, shutdown_id))
    await replan_around_shutdowns(context)


async def replan_around_shutdowns(context: WriteContext) -> None:
    unstarted_jobs = select(Job).where(
        Job.company_id == context.company.id, Job.status == JobStatus.PRE_CONSTRUCTION
    )
    for job in await context.session.scalars(unstarted_jobs):
        reset_original_finish(job)
    await replan_active_jobs(context.session, context.company, context.today)


def check_period(shutdown: Shutdown) -> None:
    day_count = (shutdown.end_date - shutdown.start_date).days + 1
    if day_count < 1:
        message = f"endDate={shutdown.end_date} is before startDate={shutdown.start_date}"
        raise RuleError("end_before_start", message, field="endDate")
    if day_count > MAX_SHUTDOWN_DAY_COUNT:
        message = f"the shutdown lasts {day_count} days, expected at most {MAX_SHUTDOWN_DAY_COUNT}"
        raise RuleError("shutdown_too_long", message, field="endDate")
