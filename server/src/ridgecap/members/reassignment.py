"""Moving a member's current work to colleagues. Closed jobs and requests keep who did them."""

from uuid import UUID

from ridgecap.jobs.models import Job
from ridgecap.jobs.service import build_closed_condition, check_supervisor
from ridgecap.jobs.visibility import select_visible_jobs
from ridgecap.leads.models import Lead
from ridgecap.leads.service import check_lead_assignee
from ridgecap.leads.visibility import select_visible_leads
from ridgecap.maintenance.models import MaintenanceRequest, RequestStatus
from ridgecap.maintenance.service import get_assignee
from ridgecap.maintenance.visibility import select_visible_requests
from ridgecap.members.models import Member
from ridgecap.members.schemas import MemberReassign
from ridgecap.members.service import get_member
from ridgecap.transactions.context import WriteContext


async def reassign_work(context: WriteContext, member_id: UUID, body: MemberReassign) -> None:
    """Record no events, since each would notify and e-mail the colleague separately."""
    member = await get_member(context, member_id)
    if body.lead_assignee_id:
        await reassign_leads(context, member, body.lead_assignee_id)
    if body.job_supervisor_id:
        await reassign_jobs(context, member, body.job_supervisor_id)
    if body.request_assignee_id:
        await reassign_requests(context, member, body.request_assignee_id)


async def reassign_leads(context: WriteContext, member: Member, assignee_id: UUID) -> None:
    await check_lead_assignee(context, assignee_id)
    query = select_visible_leads(context.actor).where(Lead.assignee_id == member.id)
    for lead in await context.session.scalars(query):
        lead.assignee_id = assignee_id


async def reassign_jobs(context: WriteContext, member: Member, supervisor_id: UUID) -> None:
    await check_supervisor(context, supervisor_id)
    query = select_visible_jobs(context.actor).where(
        Job.supervisor_id == member.id, ~build_closed_condition(context.today)
    )
    for job in await context.session.scalars(query):
        job.supervisor_id = supervisor_id


async def reassign_requests(context: WriteContext, member: Member, assignee_id: UUID) -> None:
    assignee = await get_assignee(context, assignee_id)
    query = select_visible_requests(context.actor).where(
        MaintenanceRequest.assignee_id == member.id,
        MaintenanceRequest.status.not_in([RequestStatus.RESOLVED, RequestStatus.REJECTED]),
    )
    for request in await context.session.scalars(query):
        request.assignee_id = assignee.id
