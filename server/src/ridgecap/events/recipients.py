"""Who is told about an event."""

from enum import Enum, auto
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.common.models import Record
from ridgecap.events.models import EventKind
from ridgecap.jobs.models import Job
from ridgecap.leads.models import Lead
from ridgecap.maintenance.models import MaintenanceRequest
from ridgecap.members.models import Member, Role
from ridgecap.quotes.models import Quote


class Party(Enum):
    # Both owners of a home.
    CUSTOMER = auto()
    SELLER = auto()
    SUPERVISOR = auto()
    ASSIGNEE = auto()
    ADMINS = auto()


PARTIES_BY_KIND: dict[EventKind, set[Party]] = {
    EventKind.QUOTE_SENT: {Party.CUSTOMER, Party.SELLER},
    EventKind.QUOTE_ACCEPTED: {Party.CUSTOMER, Party.SELLER, Party.ADMINS},
    EventKind.QUOTE_DECLINED: {Party.CUSTOMER, Party.SELLER, Party.ADMINS},
    EventKind.JOB_CREATED: {Party.CUSTOMER, Party.SUPERVISOR},
    EventKind.OWNER_ADDED: {Party.CUSTOMER, Party.SELLER, Party.SUPERVISOR},
    EventKind.OWNER_REMOVED: {Party.SELLER, Party.SUPERVISOR},
    EventKind.STAGE_STARTED: {Party.CUSTOMER, Party.SUPERVISOR},
    EventKind.STAGE_COMPLETED: {Party.CUSTOMER, Party.SUPERVISOR, Party.ADMINS},
    EventKind.STAGE_REOPENED: {Party.SUPERVISOR, Party.ADMINS},
    EventKind.DELAY_SHARED: {Party.CUSTOMER, Party.SUPERVISOR},
    EventKind.NOTE_SHARED: {Party.CUSTOMER, Party.SUPERVISOR},
    EventKind.DOCUMENT_SHARED: {Party.CUSTOMER, Party.SUPERVISOR},
    EventKind.DOCUMENT_REVISED: {Party.CUSTOMER, Party.SUPERVISOR},
    EventKind.COLOURS_DUE: {Party.CUSTOMER},
    EventKind.COLOURS_OVERDUE: {Party.CUSTOMER, Party.SELLER, Party.SUPERVISOR},
    EventKind.COLOURS_SUBMITTED: {Party.CUSTOMER, Party.SELLER, Party.SUPERVISOR, Party.ADMINS},
    EventKind.COLOURS_UNLOCKED: {Party.CUSTOMER, Party.SUPERVISOR},
    EventKind.VARIATION_SENT: {Party.CUSTOMER, Party.SUPERVISOR},
    EventKind.VARIATION_APPROVED: {Party.CUSTOMER, Party.SELLER, Party.SUPERVISOR, Party.ADMINS},
    EventKind.VARIATION_DECLINED: {Party.CUSTOMER, Party.SELLER, Party.SUPERVISOR, Party.ADMINS},
    EventKind.VARIATION_WITHDRAWN: {Party.CUSTOMER, Party.SUPERVISOR},
    EventKind.CLAIM_ISSUED: {Party.CUSTOMER, Party.ADMINS},
    EventKind.CLAIM_VOIDED: {Party.CUSTOMER, Party.ADMINS},
    EventKind.OPENING_BALANCE_CORRECTED: {Party.CUSTOMER, Party.ADMINS},
    EventKind.PAYMENT_RECORDED: {Party.CUSTOMER, Party.ADMINS},
    EventKind.PAYMENT_CORRECTED: {Party.CUSTOMER, Party.ADMINS},
    EventKind.PAYMENT_DELETED: {Party.CUSTOMER, Party.ADMINS},
    EventKind.HANDOVER_READY: {Party.CUSTOMER, Party.SUPERVISOR, Party.ADMINS},
    EventKind.HANDOVER_SIGNED: {Party.CUSTOMER, Party.SELLER, Party.SUPERVISOR, Party.ADMINS},
    EventKind.REQUEST_RAISED: {Party.CUSTOMER, Party.SUPERVISOR, Party.ADMINS},
    EventKind.REQUEST_ASSIGNED: {Party.CUSTOMER, Party.ASSIGNEE},
    EventKind.REQUEST_STATUS_CHANGED: {Party.CUSTOMER, Party.ASSIGNEE},
    EventKind.REQUEST_COMMENTED: {Party.CUSTOMER, Party.ASSIGNEE, Party.SUPERVISOR, Party.ADMINS},
}


async def get_current_seller_id(session: AsyncSession, seller_id: UUID, lead_id: UUID) -> UUID:
    """The lead's assignee replaces a deactivated seller."""
    seller = await session.get_one(Member, seller_id)
    return seller.id if seller.active else (await session.get_one(Lead, lead_id)).assignee_id


async def get_party_member_ids(
    session: AsyncSession, subject: Record, job_id: UUID | None
) -> dict[Party, list[UUID | None]]:
    if isinstance(subject, Quote):
        seller_id = await get_current_seller_id(session, subject.created_by, subject.lead_id)
        return {
            Party.CUSTOMER: [subject.customer_member_id, subject.joint_owner_id],
            Party.SELLER: [seller_id],
        }
    job = await session.get_one(Job, job_id)
    return {
        Party.CUSTOMER: [*job.owner_ids],
        Party.SELLER: [await get_current_seller_id(session, job.sold_by, job.lead_id)],
        Party.SUPERVISOR: [job.supervisor_id],
        Party.ASSIGNEE: [subject.assignee_id] if isinstance(subject, MaintenanceRequest) else [],
    }


async def list_party_members(
    session: AsyncSession, subject: Record, parties: set[Party], *, job_id: UUID | None, actor_id: UUID | None
) -> list[Member]:
    """Return the active members who are one of `parties` to `subject`, except `actor_id`."""
    member_ids = await get_party_member_ids(session, subject, job_id)
    is_concerned = Member.id.in_([member_id for party in parties for member_id in member_ids.get(party, [])])
    query = select(Member).where(
        Member.company_id == subject.get_company_id(),
        Member.active,
        Member.id.is_distinct_from(actor_id),
        is_concerned | (Member.role == Role.ADMIN) if Party.ADMINS in parties else is_concerned,
    )
    return list(await session.scalars(query))
