from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, select

from ridgecap.checklists.schemas import ChecklistItemCreate, ChecklistItemUpdate
from ridgecap.checklists.service import (
    append_item,
    apply_item_update,
    check_checklist_complete,
    find_item,
    remove_item,
)
from ridgecap.common.errors import RuleError
from ridgecap.events.models import EventDetails, EventKind
from ridgecap.events.recording import record_event
from ridgecap.files.attachments import check_signature
from ridgecap.handover.defects import convert_open_defects
from ridgecap.handover.models import Handover
from ridgecap.handover.schemas import HandoverSign
from ridgecap.handover.visibility import select_visible_handovers
from ridgecap.jobs.models import Job, JobStatus
from ridgecap.jobs.schemas import JobOwnedQuery
from ridgecap.jobs.service import check_handover_unsigned, get_job, refresh_job_status
from ridgecap.transactions.context import Context, WriteContext


def select_handovers(context: Context, filters: JobOwnedQuery) -> Select[Handover]:
    query = select_visible_handovers(context.actor).order_by(Handover.job_id)
    return query.where(Handover.job_id == filters.job_id) if filters.job_id else query


async def get_handover(context: Context, handover_id: UUID) -> Handover:
    return await context.fetch_by_id(select_visible_handovers(context.actor), handover_id)


async def update_checklist_item(
    context: WriteContext, handover_id: UUID, item_id: UUID, body: ChecklistItemUpdate
) -> Handover:
    handover = await get_handover(context, handover_id)
    if not body.done:
        check_handover_unsigned(await get_job(context, handover.job_id))
    checklist = apply_item_update(context, handover.checklist, item_id, body)
    # Every item of a signed handover is done, so a late update succeeds and keeps the signed state.
    if handover.signed_at is None:
        handover.checklist = checklist
    return handover


async def add_checklist_item(context: WriteContext, handover_id: UUID, body: ChecklistItemCreate) -> Handover:
    handover = await get_handover(context, handover_id)
    if not find_item(handover.checklist, body.id):
        check_handover_unsigned(await get_job(context, handover.job_id))
        handover.checklist = append_item(context, handover.checklist, body)
    return handover


async def delete_checklist_item(context: WriteContext, handover_id: UUID, item_id: UUID) -> Handover:
    handover = await get_handover(context, handover_id)
    if item := find_item(handover.checklist, item_id):
        check_handover_unsigned(await get_job(context, handover.job_id))
        handover.checklist = remove_item(handover.checklist, item)
    return handover


async def sign_handover(context: WriteContext, body: HandoverSign) -> Handover:
    job = await get_job(context, body.job_id)
    handover = (await context.session.scalars(select(Handover).where(Handover.job_id == job.id))).one()
    if (handover.signer_name, handover.signature_path) == (body.signer_name, body.signature_path):
        return handover
    check_ready_to_sign(job, handover)
    await check_signature(context, body.signature_path)

    handover.signer_name = body.signer_name
    handover.signature_path = body.signature_path
    handover.signed_at = context.now
    handover.signed_by = context.actor.id if context.actor.is_customer else None
    job.handover_date = context.today
    job.maintenance_ends_on = context.today + timedelta(days=context.company.maintenance_period_days)
    await refresh_job_status(context, job)
    await convert_open_defects(context, job)
    await record_event(
        context,
        EventKind.HANDOVER_SIGNED,
        subject=job,
        subject_name=job.address,
        job_id=job.id,
        details=EventDetails(due_date=job.maintenance_ends_on),
    )
    return handover


def check_ready_to_sign(job: Job, handover: Handover) -> None:
    check_handover_unsigned(job)
    if job.status is not JobStatus.HANDOVER:
        raise RuleError("job_not_at_handover", f"job {job.id} has status={job.status}, expected handover")
    check_checklist_complete(handover.checklist)
