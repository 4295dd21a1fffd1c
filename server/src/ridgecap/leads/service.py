from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from ridgecap.common.errors import RuleError
from ridgecap.common.patching import apply_patch, get_sent_fields
from ridgecap.common.phones import normalize_phone_field
from ridgecap.leads.history import record_call, record_status_change
from ridgecap.leads.models import Lead, LeadStatus
from ridgecap.leads.schemas import LeadCallCreate, LeadCreate, LeadUpdate
from ridgecap.leads.visibility import select_visible_leads
from ridgecap.members.invitations import revoke_invite_without_quote
from ridgecap.members.models import Role
from ridgecap.members.visibility import select_visible_members
from ridgecap.quotes.models import Quote, QuoteStatus
from ridgecap.transactions.context import Context, WriteContext

SALES_ROLES = (Role.ADMIN, Role.SALES)

# The changes that staff make by hand. Sending a quote sets QUOTED, and only acceptance sets WON.
MANUAL_STATUS_TRANSITIONS: dict[LeadStatus, set[LeadStatus]] = {
    LeadStatus.NEW: {LeadStatus.CONTACTED, LeadStatus.LOST},
    LeadStatus.CONTACTED: {LeadStatus.NEW, LeadStatus.LOST},
    LeadStatus.QUOTED: {LeadStatus.CONTACTED, LeadStatus.LOST},
    LeadStatus.LOST: {LeadStatus.NEW, LeadStatus.CONTACTED},
    LeadStatus.WON: set(),
}


async def get_lead(context: Context, lead_id: UUID) -> Lead:
    return await context.fetch_by_id(select_visible_leads(context.actor), lead_id)


async def create_lead(context: WriteContext, body: LeadCreate) -> Lead:
    assignee_id = body.assignee_id or context.actor.id
    if assignee_id != context.actor.id:
        await check_lead_assignee(context, assignee_id)
    lead = Lead(
        **normalize_phone_field(body.model_dump(exclude={"assignee_id"}), context.company.country),
        company_id=context.company.id,
        status=LeadStatus.NEW,
        assignee_id=assignee_id,
        created_by=context.actor.id,
        created_at=context.now,
        updated_at=context.now,
    )
    check_has_contact(lead)
    context.session.add(lead)
    return lead


async def update_lead(context: WriteContext, lead_id: UUID, body: LeadUpdate) -> Lead:
    lead = await get_lead(context, lead_id)
    if body.assignee_id and body.assignee_id != lead.assignee_id:
        await check_lead_assignee(context, body.assignee_id)
    previous_status = lead.status
    country = context.company.country
    changes = get_sent_fields(body)
    changes.pop("occurred_at", None)
    apply_patch(
        lead,
        changes=normalize_phone_field(changes, country),
        expected=normalize_phone_field(get_sent_fields(body.expected_values), country),
    )
    lead.updated_at = context.now
    check_has_contact(lead)
    check_status_transition(previous_status, lead.status)
    if lead.status is not previous_status:
        record_status_change(context, lead, body.occurred_at)
    if lead.status is LeadStatus.LOST:
        await supersede_sent_quote(context, lead)
    else:
        lead.lost_reason = None
    return lead


async def log_call(context: WriteContext, lead_id: UUID, body: LeadCallCreate) -> Lead:
    lead = await get_lead(context, lead_id)
    record_call(context, lead, body)
    return lead


async def delete_lead(context: WriteContext, lead_id: UUID) -> None:
    lead = await get_lead(context, lead_id)
    quotes = await list_lead_quotes(context, lead)
    if any(quote.status is QuoteStatus.ACCEPTED for quote in quotes):
        raise RuleError("lead_has_accepted_quote", f"lead {lead_id} has a quote with status=accepted")
    for quote in quotes:
        await context.session.delete(quote)
    await context.session.delete(lead)
    for customer_id in filter(None, {lead.joint_owner_id, *(quote.customer_member_id for quote in quotes)}):
        await revoke_invite_without_quote(context, customer_id)


async def list_lead_quotes(context: Context, lead: Lead) -> Sequence[Quote]:
    """Return the quotes of `lead`, oldest version first, without their items."""
    query = select(Quote).where(Quote.lead_id == lead.id).order_by(Quote.version)
    return (await context.session.scalars(query)).all()


async def supersede_sent_quote(context: WriteContext, lead: Lead) -> None:
    for quote in await list_lead_quotes(context, lead):
        if quote.status is QuoteStatus.SENT:
            quote.status = QuoteStatus.SUPERSEDED


async def check_lead_assignee(context: Context, member_id: UUID) -> None:
    member = await context.fetch_by_id(select_visible_members(context.actor), member_id)
    if not member.active or member.role not in SALES_ROLES:
        message = f"assigneeId={member_id} is not an active sales member or admin"
        raise RuleError("invalid_lead_assignee", message, field="assigneeId")


def check_has_contact(lead: Lead) -> None:
    if not lead.phone and not lead.email:
        raise RuleError("contact_required", "a lead requires phone or email", field="phone")


def check_status_transition(previous_status: LeadStatus, new_status: LeadStatus) -> None:
    if new_status is not previous_status and new_status not in MANUAL_STATUS_TRANSITIONS[previous_status]:
        message = f"status cannot be changed from {previous_status} to {new_status}"
        raise RuleError("lead_status_not_allowed", message, field="status")
