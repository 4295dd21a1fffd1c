"""Sending a quote, and changing who receives it."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import select

from ridgecap.common.errors import RuleError
from ridgecap.events.models import EventDetails, EventKind
from ridgecap.events.recording import record_event
from ridgecap.jobs.models import Job
from ridgecap.leads.history import set_lead_status
from ridgecap.leads.models import Lead, LeadStatus
from ridgecap.leads.service import get_lead, list_lead_quotes
from ridgecap.members.invitations import (
    get_or_create_customer,
    invite_pending_customer,
    revoke_invite_without_quote,
)
from ridgecap.members.models import Member
from ridgecap.owners.names import fetch_buyer_name
from ridgecap.quotes.lines import dump_stored_fields
from ridgecap.quotes.models import Quote, QuoteSnapshot, QuoteStatus
from ridgecap.quotes.schemas import QuoteSend
from ridgecap.quotes.service import check_is_draft, check_none_accepted, get_quote
from ridgecap.transactions.context import Context, WriteContext


async def send_quote(context: WriteContext, quote_id: UUID, body: QuoteSend) -> Quote:
    quote = await get_quote(context, quote_id)
    check_expected_values(quote, body)
    if quote.status in (QuoteStatus.SENT, QuoteStatus.ACCEPTED):
        return quote
    lead = await get_lead(context, quote.lead_id)
    versions = await list_lead_quotes(context, lead)
    check_can_send(quote, versions)
    check_not_past(quote.valid_until, context.today)

    # Editing the lead's e-mail never moves portal access. Only change_recipient does.
    previous_recipient = await find_recipient(context, versions)
    email = previous_recipient.email if previous_recipient else lead.email
    if email is None:
        raise RuleError("lead_email_required", f"lead {lead.id} has email=null", field="email")
    recipient = await get_or_create_customer(context, email=email, name=lead.name, phone=lead.phone)
    # The lead's e-mail was edited to the joint owner's before the first send, so there is one owner.
    if lead.joint_owner_id == recipient.id:
        lead.joint_owner_id = None

    await supersede_other_versions(context, quote, versions)
    quote.status = QuoteStatus.SENT
    quote.sent_at = context.now
    quote.customer_member_id = recipient.id
    quote.joint_owner_id = lead.joint_owner_id
    quote.snapshot = await build_snapshot(context, lead, recipient.email)
    for owner_id in filter(None, [recipient.id, lead.joint_owner_id]):
        await invite_pending_customer(context, await context.session.get_one(Member, owner_id))
    set_lead_status(context, lead, LeadStatus.QUOTED)
    await record_quote_event(context, EventKind.QUOTE_SENT, quote)
    return quote


async def change_recipient(context: WriteContext, quote_id: UUID, email: str) -> Quote:
    quote = await get_quote(context, quote_id)
    lead = await get_lead(context, quote.lead_id)
    sent_versions = [version for version in await list_lead_quotes(context, lead) if version.sent_at]
    previous_recipient = await find_recipient(context, sent_versions)
    if previous_recipient is None:
        raise RuleError("quote_not_sent", f"no version of quote {quote_id} has been sent")
    recipient = await get_or_create_customer(context, email=email, name=lead.name, phone=lead.phone)
    if recipient.id == lead.joint_owner_id:
        raise RuleError("already_owner", f"email belongs to the joint owner of lead {lead.id}", field="email")
    lead.email = email
    lead.updated_at = context.now
    for version in sent_versions:
        version.customer_member_id = recipient.id
    await invite_pending_customer(context, recipient)
    if recipient.id == previous_recipient.id:
        return quote

    for version in sent_versions:
        await readdress_quote(context, version, recipient)
    if job := await context.session.scalar(select(Job).where(Job.lead_id == lead.id)):
        job.customer_member_id = recipient.id
    await revoke_invite_without_quote(context, previous_recipient.id)
    return quote


async def readdress_quote(context: WriteContext, quote: Quote, recipient: Member) -> None:
    # An accepted or declined quote keeps the e-mail of the person who responded.
    if quote.snapshot and quote.responded_at is None:
        quote.snapshot = quote.snapshot.model_copy(update={"customer_email": recipient.email})
    if quote.status is QuoteStatus.SENT:
        await record_quote_event(context, EventKind.QUOTE_SENT, quote)


async def find_recipient(context: WriteContext, versions: Sequence[Quote]) -> Member | None:
    """Return the member that the sent versions share, or None if no version has been sent."""
    for version in versions:
        if version.customer_member_id:
            return await context.session.get_one(Member, version.customer_member_id)
    return None


async def supersede_other_versions(context: WriteContext, quote: Quote, versions: Sequence[Quote]) -> None:
    for version in versions:
        if version.id != quote.id and version.status in (QuoteStatus.DRAFT, QuoteStatus.SENT):
            version.status = QuoteStatus.SUPERSEDED
    # uq_quote_sent_per_lead is checked per row, so these updates must precede the update of `quote`.
    await context.session.flush()


async def record_quote_event(context: WriteContext, kind: EventKind, quote: Quote) -> None:
    details = EventDetails(reason=quote.decline_reason)
    await record_event(context, kind, subject=quote, subject_name=quote.reference, details=details)


async def build_snapshot(context: Context, lead: Lead, customer_email: str) -> QuoteSnapshot:
    company = context.company
    return QuoteSnapshot(
        company_name=company.name,
        tax_number=company.tax_number,
        licence_number=company.licence_number,
        tax_rate=company.tax_rate,
        currency=company.currency,
        customer_name=await fetch_buyer_name(context, lead),
        customer_email=customer_email,
        site_address=lead.site_address,
    )


def check_expected_values(quote: Quote, body: QuoteSend) -> None:
    if body.expected_total is not None and body.expected_total != quote.total:
        message = f"quote {quote.id} has total={quote.total}, expected {body.expected_total}"
        raise RuleError("quote_total_changed", message, field="expectedTotal")
    if body.expected_hide_line_prices not in (None, quote.hide_line_prices):
        message = (
            f"quote {quote.id} has hideLinePrices={quote.hide_line_prices}, "
            f"expected {body.expected_hide_line_prices}"
        )
        raise RuleError("quote_price_visibility_changed", message, field="expectedHideLinePrices")
    expected_terms = body.expected_terms.model_dump() if body.expected_terms else {}
    if dump_stored_fields(quote, expected_terms) != expected_terms:
        message = f"the {', '.join(expected_terms)} of quote {quote.id} differ from expectedTerms"
        raise RuleError("quote_terms_changed", message, field="expectedTerms")


def check_can_send(quote: Quote, versions: Sequence[Quote]) -> None:
    check_none_accepted(versions)
    latest_version = versions[-1].version
    if quote.version != latest_version:
        message = f"quote {quote.id} has version={quote.version}, expected {latest_version}"
        raise RuleError("quote_not_latest", message)
    check_is_draft(quote)
    if not quote.items:
        raise RuleError("quote_empty", f"quote {quote.id} has no items", field="items")
    if quote.subtotal < 0:
        message = f"quote {quote.id} has subtotal={quote.subtotal}, expected at least 0"
        raise RuleError("quote_subtotal_negative", message, field="items")


def check_not_past(valid_until: date | None, today: date) -> None:
    if valid_until and valid_until < today:
        message = f"validUntil={valid_until} is before today={today}"
        raise RuleError("valid_until_past", message, field="validUntil")
