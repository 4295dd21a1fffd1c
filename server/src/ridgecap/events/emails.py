"""E-mailing an event to the recipients who have to act on it."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.common.models import Record
from ridgecap.companies.models import Company
from ridgecap.events.email_content import build_email_content
from ridgecap.events.models import Event, EventKind
from ridgecap.events.recipients import Party, list_party_members
from ridgecap.jobs.email_hold import enqueue_job_email
from ridgecap.maintenance.models import MaintenanceRequest, RequestStatus
from ridgecap.members.models import Invite, Member

EMAILED_RECORDS_KEY = "emailed_records"

EMAIL_PARTIES_BY_KIND: dict[EventKind, set[Party]] = {
    EventKind.QUOTE_SENT: {Party.CUSTOMER},
    EventKind.QUOTE_ACCEPTED: {Party.SELLER, Party.ADMINS},
    EventKind.QUOTE_DECLINED: {Party.SELLER},
    EventKind.OWNER_ADDED: {Party.CUSTOMER},
    EventKind.DELAY_SHARED: {Party.CUSTOMER},
    EventKind.COLOURS_DUE: {Party.CUSTOMER},
    EventKind.COLOURS_OVERDUE: {Party.CUSTOMER, Party.SELLER},
    EventKind.COLOURS_UNLOCKED: {Party.CUSTOMER},
    EventKind.VARIATION_SENT: {Party.CUSTOMER},
    EventKind.VARIATION_APPROVED: {Party.SUPERVISOR, Party.ADMINS},
    EventKind.VARIATION_DECLINED: {Party.SELLER, Party.SUPERVISOR},
    EventKind.VARIATION_WITHDRAWN: {Party.CUSTOMER},
    EventKind.HANDOVER_READY: {Party.CUSTOMER, Party.SUPERVISOR},
    EventKind.REQUEST_RAISED: {Party.SUPERVISOR, Party.ADMINS},
    EventKind.REQUEST_ASSIGNED: {Party.ASSIGNEE},
    EventKind.REQUEST_COMMENTED: {Party.CUSTOMER, Party.ASSIGNEE},
}

EMAIL_PARTIES_BY_REQUEST_STATUS: dict[RequestStatus, set[Party]] = {
    RequestStatus.SCHEDULED: {Party.CUSTOMER, Party.ASSIGNEE},
    RequestStatus.REJECTED: {Party.CUSTOMER},
}


async def enqueue_event_emails(
    session: AsyncSession, company: Company, event: Event, subject: Record
) -> None:
    parties = await get_email_parties(session, event, subject)
    if not parties:
        return
    content = await build_email_content(session, company, event, subject)
    # One edit can record several events about a record. Each member is e-mailed only the first of them.
    emailed_records: set[tuple[UUID, UUID]] = session.info.setdefault(EMAILED_RECORDS_KEY, set())
    members = await list_party_members(
        session, subject, parties, job_id=event.job_id, actor_id=event.actor_id
    )
    for member in members:
        is_duplicate = (member.id, subject.id) in emailed_records or await has_new_invite(
            session, member, event
        )
        if member.email_notifications and not is_duplicate:
            emailed_records.add((member.id, subject.id))
            await enqueue_job_email(
                session,
                member,
                job_id=event.job_id,
                subject=content.wording.heading,
                template_name="event",
                variables={
                    "company": company,
                    "member": member,
                    "wording": content.wording,
                    "details": content.details,
                },
                now=event.created_at,
            )


async def get_email_parties(session: AsyncSession, event: Event, subject: Record) -> set[Party]:
    if isinstance(subject, MaintenanceRequest):
        if event.kind is EventKind.REQUEST_STATUS_CHANGED:
            return EMAIL_PARTIES_BY_REQUEST_STATUS.get(subject.status, set())
        is_unassigned_comment = event.kind is EventKind.REQUEST_COMMENTED and subject.assignee_id is None
        # Until a request has an assignee, those who assign it also answer the customer.
        if is_unassigned_comment and (await session.get_one(Member, event.actor_id)).is_customer:
            return EMAIL_PARTIES_BY_KIND[EventKind.REQUEST_RAISED]
    return EMAIL_PARTIES_BY_KIND.get(event.kind, set())


async def has_new_invite(session: AsyncSession, member: Member, event: Event) -> bool:
    """Whether the action that recorded `event` also invited `member`. That invite announces the quote."""
    if member.auth_uid is not None:
        return False
    is_invited = exists().where(
        Invite.company_id == member.company_id,
        Invite.email == member.email,
        Invite.created_at == event.created_at,
    )
    return bool(await session.scalar(select(is_invited)))
