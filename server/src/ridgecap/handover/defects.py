"""Defects found at inspection, and the maintenance requests that they become once the handover is signed."""

from uuid import UUID, uuid4

from sqlalchemy import Select, select

from ridgecap.common.patching import apply_patch, get_sent_fields
from ridgecap.events.models import EventKind
from ridgecap.files.attachments import get_own_uploads
from ridgecap.handover.models import Defect
from ridgecap.handover.schemas import DefectCreate, DefectUpdate
from ridgecap.handover.visibility import select_visible_defects
from ridgecap.jobs.models import Job
from ridgecap.jobs.schemas import JobOwnedQuery
from ridgecap.jobs.service import check_handover_unsigned, get_job
from ridgecap.maintenance.models import MaintenanceRequest, RequestPriority, RequestStatus
from ridgecap.maintenance.service import (
    check_in_maintenance_period,
    get_request,
    record_request_event,
    record_status_change,
)
from ridgecap.maintenance.status import STATUS_TRANSITIONS
from ridgecap.transactions.context import Context, WriteContext

MAX_GENERATED_TITLE_LENGTH = 80


def select_defects(context: Context, filters: JobOwnedQuery) -> Select[Defect]:
    query = select_visible_defects(context.actor).order_by(Defect.created_at, Defect.id)
    return query.where(Defect.job_id == filters.job_id) if filters.job_id else query


async def get_defect(context: Context, defect_id: UUID) -> Defect:
    return await context.fetch_by_id(select_visible_defects(context.actor), defect_id)


async def create_defect(context: WriteContext, body: DefectCreate) -> Defect:
    job = await get_job(context, body.job_id)
    await get_own_uploads(context, body.photo_paths)
    defect = Defect(
        **body.model_dump(),
        company_id=context.company.id,
        created_by=context.actor.id,
        created_at=context.now,
    )
    context.session.add(defect)
    if job.handover_date:
        await convert_late_defect(context, job, defect)
    return defect


async def update_defect(context: WriteContext, defect_id: UUID, body: DefectUpdate) -> Defect:
    """Signing freezes what the customer saw. `fixed` stays writable: a tick can sync late."""
    defect = await get_defect(context, defect_id)
    job = await get_job(context, defect.job_id)
    previous_text = (defect.description, defect.area)
    previous_photo_paths = defect.photo_paths
    was_fixed = defect.fixed
    apply_patch(defect, changes=get_sent_fields(body), expected=get_sent_fields(body.expected_values))
    if (defect.description, defect.area) != previous_text or defect.photo_paths != previous_photo_paths:
        check_handover_unsigned(job)
    await get_own_uploads(context, set(defect.photo_paths) - set(previous_photo_paths))
    if job.handover_date and defect.fixed != was_fixed:
        if defect.request_id:
            await update_linked_request(context, defect.request_id, is_fixed=defect.fixed)
        elif not defect.fixed:
            await convert_late_defect(context, job, defect)
    return defect


async def delete_defect(context: WriteContext, defect_id: UUID) -> None:
    defect = await get_defect(context, defect_id)
    check_handover_unsigned(await get_job(context, defect.job_id))
    await context.session.delete(defect)


async def convert_open_defects(context: WriteContext, job: Job) -> None:
    """Record no event per request: HANDOVER_SIGNED covers them with one notification."""
    for defect in await context.session.scalars(select(Defect).where(Defect.job_id == job.id, ~Defect.fixed)):
        convert_defect(context, defect)


async def convert_late_defect(context: WriteContext, job: Job, defect: Defect) -> None:
    check_in_maintenance_period(context, job)
    await record_request_event(context, EventKind.REQUEST_RAISED, convert_defect(context, defect))


def convert_defect(context: WriteContext, defect: Defect) -> MaintenanceRequest:
    request = MaintenanceRequest(
        id=uuid4(),
        company_id=defect.company_id,
        job_id=defect.job_id,
        raised_by=defect.created_by,
        title=build_request_title(defect.description),
        description=defect.description,
        area=defect.area,
        photo_paths=defect.photo_paths,
        priority=RequestPriority.NORMAL,
        status=RequestStatus.OPEN,
        created_at=context.now,
    )
    context.session.add(request)
    defect.request_id = request.id
    return request


def build_request_title(description: str) -> str:
    first_line = description.partition("\n")[0].rstrip()
    if len(first_line) <= MAX_GENERATED_TITLE_LENGTH:
        return first_line
    return first_line[: MAX_GENERATED_TITLE_LENGTH - 1].rstrip() + "…"


async def update_linked_request(context: WriteContext, request_id: UUID, *, is_fixed: bool) -> None:
    """Resolve or reopen the request of a defect. A rejected request stays rejected."""
    request = await get_request(context, request_id)
    if is_fixed and RequestStatus.RESOLVED in STATUS_TRANSITIONS[request.status]:
        request.status = RequestStatus.RESOLVED
        await record_status_change(context, request)
    elif not is_fixed and request.status is RequestStatus.RESOLVED:
        request.status = RequestStatus.OPEN
        await record_status_change(context, request)
