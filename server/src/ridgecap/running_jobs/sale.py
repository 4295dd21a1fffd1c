"""The won lead and accepted quote of a contract that was signed outside the app."""

from datetime import datetime, time
from decimal import Decimal
from uuid import uuid4
from zoneinfo import ZoneInfo

from ridgecap.leads.history import set_lead_status
from ridgecap.leads.models import Lead, LeadStatus
from ridgecap.leads.schemas import LeadCreate
from ridgecap.leads.service import create_lead
from ridgecap.members.invitations import get_or_create_customer
from ridgecap.quotes.models import Quote, QuoteStatus
from ridgecap.quotes.schemas import QuoteItemCreate
from ridgecap.quotes.service import allocate_quote_number, insert_items, update_totals
from ridgecap.quotes.workflow import build_snapshot
from ridgecap.running_jobs.schemas import RunningJobCreate
from ridgecap.transactions.context import WriteContext

CONTRACT_ITEM_DESCRIPTION = "Building work, as set out in the signed contract"


async def create_won_lead(context: WriteContext, body: RunningJobCreate) -> Lead:
    noon = datetime.combine(body.contract_date, time(12), ZoneInfo(context.company.timezone))
    fields = LeadCreate(name=body.name, email=body.email, phone=body.phone, site_address=body.address)
    lead = await create_lead(context, fields)
    lead.is_backfilled = True
    lead.created_at = context.cap_timestamp(noon)
    # The flush gives `history` its default.
    await context.session.flush()
    set_lead_status(context, lead, LeadStatus.WON, lead.created_at)
    return lead


async def create_accepted_quote(context: WriteContext, lead: Lead, body: RunningJobCreate) -> Quote:
    customer = await get_or_create_customer(context, email=body.email, name=lead.name, phone=lead.phone)
    item = QuoteItemCreate(
        description=CONTRACT_ITEM_DESCRIPTION, qty=Decimal(1), unit="", unit_price=body.contract_price
    )
    quote = Quote(
        id=uuid4(),
        company_id=context.company.id,
        lead_id=lead.id,
        number=await allocate_quote_number(context),
        version=1,
        status=QuoteStatus.ACCEPTED,
        discount=Decimal("0.00"),
        snapshot=await build_snapshot(context, lead, customer.email),
        sent_at=lead.created_at,
        responded_at=lead.created_at,
        accepted_by_name=lead.name,
        customer_member_id=customer.id,
        is_backfilled=True,
        created_by=context.actor.id,
        created_at=lead.created_at,
    )
    update_totals(quote, [item])
    context.session.add(quote)
    await insert_items(context, quote, [item])
    return quote


def update_quote_price(quote: Quote, contract_price: Decimal) -> None:
    [item] = quote.items
    item.unit_price = contract_price
    update_totals(quote, [item])
