from uuid import UUID

from sqlalchemy import Select

from ridgecap.common.errors import RuleError
from ridgecap.common.patching import apply_patch, get_sent_fields
from ridgecap.events.models import EventDetails, EventKind
from ridgecap.events.recording import record_event
from ridgecap.files.attachments import get_own_uploads
from ridgecap.jobs.models import Job
from ridgecap.jobs.service import get_job
from ridgecap.jobs.status import has_maintenance_ended
from ridgecap.maintenance.models import Comment, MaintenanceRequest, RequestStatus
from ridgecap.maintenance.schemas import (
    CommentCreate,
    CommentFields,
    CommentQuery,
    MaintenanceRequestCreate,
    MaintenanceRequestQuery,
    MaintenanceRequestUpdate,
)
from ridgecap.maintenance.status import check_request_status
from ridgecap.maintenance.visibility import select_visible_comments, select_visible_requests
from ridgecap.members.models import Member
from ridgecap.members.visibility import select_visible_members
from ridgecap.transactions.context import Context, WriteContext


def select_requests(context: Context, filters: MaintenanceRequestQuery) -> Select[MaintenanceRequest]:
    query = select_visible_requests(context.actor)
    if filters.job_id:
        query = query.where(MaintenanceRequest.job_id == filters.job_id)
    if filters.status:
        query = query.where(MaintenanceRequest.status == filters.status)
    return query.order_by(MaintenanceRequest.created_at.desc(), MaintenanceRequest.id.desc())


async def get_request(context: Context, request_id: UUID) -> MaintenanceRequest:
    return await context.fetch_by_id(select_visible_requests(context.actor), request_id)


async def create_request(context: WriteContext, body: MaintenanceRequestCreate) -> MaintenanceRequest:
    check_in_maintenance_period(context, await get_job(context, body.job_id))
    await get_own_uploads(context, body.photo_paths)
    request = MaintenanceRequest(
        **body.model_dump(),
        company_id=context.company.id,
        raised_by=context.actor.id,
        status=RequestStatus.OPEN,
        created_at=context.now,
    )
    context.session.add(request)
    await record_request_event(context, EventKind.REQUEST_RAISED, request)
    return request


async def update_request(
    context: WriteContext, request_id: UUID, body: MaintenanceRequestUpdate
) -> MaintenanceRequest:
    request = await get_request(context, request_id)
    previous_status = request.status
    previous_date = request.scheduled_date
    previous_assignee_id = request.assignee_id
    changes = get_sent_fields(body)
    changes.pop("comment", None)
    apply_patch(request, changes=changes, expected=get_sent_fields(body.expected_values))
    check_request_status(request, previous_status, has_comment=body.comment is not None)

    if request.assignee_id and request.assignee_id != previous_assignee_id:
        assignee = await get_assignee(context, request.assignee_id)
        details = EventDetails(assignee_name=assignee.name)
        await record_request_event(context, EventKind.REQUEST_ASSIGNED, request, details)
    is_rescheduled = request.status is RequestStatus.SCHEDULED and request.scheduled_date != previous_date
    if request.status is not previous_status or is_rescheduled:
        await record_status_change(context, request)
    if body.comment:
        await add_comment(context, request, body.comment)
    return request


async def record_status_change(context: WriteContext, request: MaintenanceRequest) -> None:
    """Call it after setting `request.status`. It updates `resolved_at` and records the event."""
    request.resolved_at = context.now if request.status is RequestStatus.RESOLVED else None
    due_date = request.scheduled_date if request.status is RequestStatus.SCHEDULED else None
    details = EventDetails(request_status=request.status, due_date=due_date)
    await record_request_event(context, EventKind.REQUEST_STATUS_CHANGED, request, details)


async def record_request_event(
    context: WriteContext, kind: EventKind, request: MaintenanceRequest, details: EventDetails | None = None
) -> None:
    await record_event(
        context, kind, subject=request, subject_name=request.title, job_id=request.job_id, details=details
    )


async def get_assignee(context: Context, member_id: UUID) -> Member:
    member = await context.fetch_by_id(select_visible_members(context.actor), member_id)
    if not member.active or member.is_customer:
        message = f"assigneeId={member_id} is not an active staff member"
        raise RuleError("invalid_assignee", message, field="assigneeId")
    return member


def check_in_maintenance_period(context: Context, job: Job) -> None:
    if job.maintenance_ends_on is None:
        raise RuleError(
            "maintenance_not_started", f"job {job.id} has status={job.status}, expected maintenance"
        )
    if has_maintenance_ended(job.maintenance_ends_on, context.today):
        message = f"Maintenance period has ended: maintenanceEndsOn={job.maintenance_ends_on}"
        raise RuleError("maintenance_ended", message)


def select_comments(context: Context, filters: CommentQuery) -> Select[Comment]:
    query = select_visible_comments(context.actor).order_by(Comment.created_at, Comment.id)
    return query.where(Comment.request_id == filters.request_id) if filters.request_id else query


async def get_comment(context: Context, comment_id: UUID) -> Comment:
    return await context.fetch_by_id(select_visible_comments(context.actor), comment_id)


async def create_comment(context: WriteContext, body: CommentCreate) -> Comment:
    return await add_comment(context, await get_request(context, body.request_id), body)


async def add_comment(context: WriteContext, request: MaintenanceRequest, fields: CommentFields) -> Comment:
    comment = Comment(
        id=fields.id,
        company_id=context.company.id,
        request_id=request.id,
        author_id=context.actor.id,
        text=fields.text,
        created_at=context.now,
    )
    context.session.add(comment)
    await record_request_event(context, EventKind.REQUEST_COMMENTED, request)
    return comment
