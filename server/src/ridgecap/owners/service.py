"""A home's second owner.

The lead holds `joint_owner_id`. Its sent quotes and its job hold a copy beside `customer_member_id`, so
that a customer's visibility queries and socket topics need no join.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from ridgecap.common.errors import NotFoundError, RuleError
from ridgecap.events.models import EventDetails, EventKind
from ridgecap.events.recording import record_event
from ridgecap.jobs.models import Job
from ridgecap.leads.models import Lead
from ridgecap.leads.service import get_lead, list_lead_quotes
from ridgecap.members.invitations import (
    get_or_create_customer,
    invite_pending_customer,
    revoke_invite_without_quote,
)
from ridgecap.members.models import Member
from ridgecap.messages.service import mark_thread_read
from ridgecap.owners.names import fetch_buyer_name
from ridgecap.owners.schemas import JointOwnerCreate
from ridgecap.quotes.models import Quote
from ridgecap.quotes.workflow import find_recipient
from ridgecap.transactions.context import WriteContext


async def add_joint_owner(context: WriteContext, lead_id: UUID, body: JointOwnerCreate) -> Lead:
    lead = await get_lead(context, lead_id)
    sent_quotes = await list_sent_quotes(context, lead)
    first_owner = await find_recipient(context, sent_quotes)
    if body.email == (first_owner.email if first_owner else lead.email):
        raise RuleError("already_owner", f"email belongs to an owner of lead {lead_id}", field="email")
    joint_owner = await get_or_create_customer(context, email=body.email, name=body.name, phone=None)
    if joint_owner.id == lead.joint_owner_id:
        raise RuleError("already_owner", f"email belongs to an owner of lead {lead_id}", field="email")
    if lead.joint_owner_id:
        raise RuleError("owner_limit_reached", f"lead {lead_id} has jointOwnerId={lead.joint_owner_id}")

    lead.joint_owner_id = joint_owner.id
    lead.updated_at = context.now
    # Until a quote is sent, the portal would be empty. Sending it invites both owners.
    if first_owner:
        await copy_owners(context, lead, sent_quotes, first_owner)
        await invite_pending_customer(context, joint_owner)
        await record_owner_event(context, EventKind.OWNER_ADDED, sent_quotes[-1], joint_owner)
    if job := await find_job(context, lead.id):
        await mark_thread_read(context, joint_owner, job.id)
    return lead


async def remove_owner(context: WriteContext, lead_id: UUID, member_id: UUID) -> None:
    lead = await get_lead(context, lead_id)
    sent_quotes = await list_sent_quotes(context, lead)
    remaining_owner = await find_recipient(context, sent_quotes)
    is_first_owner = remaining_owner is not None and remaining_owner.id == member_id
    if not is_first_owner and member_id != lead.joint_owner_id:
        raise NotFoundError(f"member {member_id} is not an owner of lead {lead_id}")
    if is_first_owner:
        remaining_owner = await promote_joint_owner(context, lead)

    lead.joint_owner_id = None
    lead.updated_at = context.now
    if remaining_owner:
        check_can_own_alone(remaining_owner)
        await copy_owners(context, lead, sent_quotes, remaining_owner)
        removed_owner = await context.session.get_one(Member, member_id)
        await record_owner_event(context, EventKind.OWNER_REMOVED, sent_quotes[-1], removed_owner)
    await revoke_invite_without_quote(context, member_id)


async def promote_joint_owner(context: WriteContext, lead: Lead) -> Member:
    """Make the joint owner the lead's contact, so that no call or invoice goes to the removed owner."""
    if lead.joint_owner_id is None:
        raise RuleError("last_owner", f"lead {lead.id} has jointOwnerId=null")
    joint_owner = await context.session.get_one(Member, lead.joint_owner_id)
    # The lead can be the only record of these details, and `joint_owner` often has no phone.
    previous_contact = ", ".join(filter(None, [lead.name, lead.phone, lead.email]))
    lead.notes = f"{lead.notes}\n\nPrevious contact: {previous_contact}".strip()
    lead.name = joint_owner.name
    lead.email = joint_owner.email
    lead.phone = joint_owner.phone
    return joint_owner


def check_can_own_alone(owner: Member) -> None:
    if owner.is_deleted:
        raise RuleError("last_owner", f"the other owner, member {owner.id}, has deleted their account")


async def copy_owners(
    context: WriteContext, lead: Lead, sent_quotes: Sequence[Quote], first_owner: Member
) -> None:
    addressee = {"customer_name": await fetch_buyer_name(context, lead), "customer_email": first_owner.email}
    for quote in sent_quotes:
        quote.customer_member_id = first_owner.id
        quote.joint_owner_id = lead.joint_owner_id
        # An accepted or declined quote keeps the parties who answered it.
        if quote.snapshot and quote.responded_at is None:
            quote.snapshot = quote.snapshot.model_copy(update=addressee)
    if job := await find_job(context, lead.id):
        job.customer_member_id = first_owner.id
        job.joint_owner_id = lead.joint_owner_id


async def record_owner_event(context: WriteContext, kind: EventKind, quote: Quote, owner: Member) -> None:
    details = EventDetails(owner_name=owner.name)
    if job := await find_job(context, quote.lead_id):
        await record_event(
            context, kind, subject=job, subject_name=job.address, job_id=job.id, details=details
        )
    else:
        await record_event(context, kind, subject=quote, subject_name=quote.reference, details=details)


async def list_sent_quotes(context: WriteContext, lead: Lead) -> list[Quote]:
    return [quote for quote in await list_lead_quotes(context, lead) if quote.sent_at]


async def find_job(context: WriteContext, lead_id: UUID) -> Job | None:
    return await context.session.scalar(select(Job).where(Job.lead_id == lead_id))
