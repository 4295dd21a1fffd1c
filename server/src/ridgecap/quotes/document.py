"""The content of a quote's PDF. `pdf/templates/quote.typ` lays it out."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from obstore.store import ObjectStore

from ridgecap.common.money import calculate_included_tax
from ridgecap.companies.models import Company
from ridgecap.leads.models import Lead
from ridgecap.members.models import Member
from ridgecap.pdf.formatting import format_amount, format_date, format_instant, format_number, get_tax_name
from ridgecap.pdf.letterhead import LabelledValue, Letterhead, build_letterhead
from ridgecap.quotes.line_table import LineTable, build_line_table
from ridgecap.quotes.models import Quote, QuoteSnapshot, QuoteStatus
from ridgecap.quotes.service import get_quote
from ridgecap.quotes.workflow import build_snapshot
from ridgecap.transactions.context import Context


@dataclass(frozen=True)
class QuoteDocument:
    letterhead: Letterhead
    reference: str
    version: int
    status: QuoteStatus
    customer_name: str
    customer_email: str
    site_address: str | None
    dates: list[LabelledValue]
    lines: LineTable
    currency: str
    subtotal: str
    discount: str | None
    total: str
    tax_rows: list[LabelledValue]
    inclusions: list[str]
    exclusions: list[str]
    terms: list[str]
    acceptance: str | None


async def build_quote_document(context: Context, object_store: ObjectStore, quote_id: UUID) -> QuoteDocument:
    """Staff get the same document as the customer, hidden prices included, because they forward it."""
    quote = await get_quote(context, quote_id)
    company = context.company
    snapshot = await get_snapshot(context, quote)
    return QuoteDocument(
        letterhead=await build_letterhead(
            context,
            object_store,
            name=snapshot.company_name,
            tax_number=snapshot.tax_number,
            licence_number=snapshot.licence_number,
        ),
        reference=quote.reference,
        version=quote.version,
        status=quote.status,
        customer_name=snapshot.customer_name,
        customer_email=snapshot.customer_email,
        site_address=snapshot.site_address,
        dates=list_dates(company, quote),
        lines=build_line_table(quote.items, has_prices=not quote.hide_line_prices),
        currency=snapshot.currency,
        subtotal=format_amount(quote.subtotal),
        discount=format_amount(-quote.discount) if quote.discount else None,
        total=format_amount(quote.total),
        tax_rows=list_tax_rows(quote.total, snapshot.tax_rate, company.country),
        inclusions=split_paragraphs(quote.inclusions),
        exclusions=split_paragraphs(quote.exclusions),
        terms=split_paragraphs(quote.terms),
        acceptance=await describe_acceptance(context, quote),
    )


async def get_snapshot(context: Context, quote: Quote) -> QuoteSnapshot:
    """A quote that was never sent has no snapshot, and shows the current company and lead."""
    if quote.snapshot:
        actor = context.actor
        return quote.snapshot.redact_for_customer(actor.email) if actor.is_customer else quote.snapshot
    lead = await context.session.get_one(Lead, quote.lead_id)
    return await build_snapshot(context, lead, lead.email or "")


def list_dates(company: Company, quote: Quote) -> list[LabelledValue]:
    dates = {
        "Issued" if quote.sent_at else "Drafted": company.to_business_date(quote.sent_at or quote.created_at)
    }
    if quote.responded_at:
        label = "Accepted" if quote.status is QuoteStatus.ACCEPTED else "Declined"
        dates[label] = quote.paper_signed_on or company.to_business_date(quote.responded_at)
    elif quote.valid_until and quote.status is not QuoteStatus.SUPERSEDED:
        dates["Valid until"] = quote.valid_until
    return [LabelledValue(label, format_date(date)) for label, date in dates.items()]


def split_paragraphs(text: str) -> list[str]:
    return [line.strip() for line in text.splitlines() if line.strip()]


def list_tax_rows(total: Decimal, tax_rate: Decimal, country: str) -> list[LabelledValue]:
    if not tax_rate:
        return []
    tax = calculate_included_tax(total, tax_rate)
    tax_name = get_tax_name(country)
    return [
        LabelledValue(f"Includes {tax_name} ({format_number(tax_rate)}%)", format_amount(tax)),
        LabelledValue(f"Total before {tax_name}", format_amount(total - tax)),
    ]


async def describe_acceptance(context: Context, quote: Quote) -> str | None:
    if quote.accepted_by_name is None or quote.responded_at is None:
        return None
    if quote.is_backfilled:
        contract_date = format_date(context.company.to_business_date(quote.responded_at))
        return f"This is the builder's record of a contract that was signed on {contract_date}."
    responded_at = format_instant(quote.responded_at, context.company.timezone)
    if quote.paper_signed_on is None:
        return f"Accepted in the Ridgecap app by {quote.accepted_by_name} on {responded_at}."
    recorder = await context.session.get_one(Member, quote.paper_recorded_by)
    return (
        f"Accepted on paper, signed by {quote.accepted_by_name} on {format_date(quote.paper_signed_on)}.\n"
        f"Recorded by {recorder.name} on {responded_at}."
    )
