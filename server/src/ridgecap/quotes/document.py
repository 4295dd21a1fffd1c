"""The content of a quote's PDF. `pdf/templates/quote.typ` lays it out."""

from dataclasses import dataclass
from uuid import UUID

from ridgecap.common.money import calculate_included_tax
from ridgecap.companies.models import Company
from ridgecap.leads.models import Lead
from ridgecap.pdf.formatting import format_amount, format_date, format_number, get_tax_name
from ridgecap.pdf.letterhead import LabelledValue, Letterhead, build_letterhead
from ridgecap.quotes.models import Quote, QuoteItem, QuoteSnapshot, QuoteStatus
from ridgecap.quotes.service import get_quote
from ridgecap.quotes.totals import calculate_subtotal
from ridgecap.quotes.workflow import build_snapshot
from ridgecap.transactions.context import Context


@dataclass(frozen=True)
class ItemRow:
    description: str
    qty: str
    unit: str
    unit_price: str
    amount: str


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
    items: list[ItemRow]
    currency: str
    subtotal: str
    discount: str | None
    total: str
    included_tax: LabelledValue | None
    has_rounding_difference: bool


async def build_quote_document(context: Context, quote_id: UUID) -> QuoteDocument:
    quote = await get_quote(context, quote_id)
    company = context.company
    snapshot = await get_snapshot(context, quote)
    return QuoteDocument(
        letterhead=build_letterhead(company, name=snapshot.company_name, tax_number=snapshot.tax_number),
        reference=quote.reference,
        version=quote.version,
        status=quote.status,
        customer_name=snapshot.customer_name,
        customer_email=snapshot.customer_email,
        site_address=snapshot.site_address,
        dates=list_dates(company, quote),
        items=[build_item_row(item) for item in quote.items],
        currency=snapshot.currency,
        subtotal=format_amount(quote.subtotal),
        discount=format_amount(quote.discount) if quote.discount else None,
        total=format_amount(quote.total),
        included_tax=describe_included_tax(company, quote, snapshot) if snapshot.tax_rate else None,
        has_rounding_difference=sum(calculate_subtotal([item]) for item in quote.items) != quote.subtotal,
    )


async def get_snapshot(context: Context, quote: Quote) -> QuoteSnapshot:
    """A quote that was never sent has no snapshot, and shows the current company and lead."""
    if quote.snapshot:
        return quote.snapshot
    lead = await context.session.get_one(Lead, quote.lead_id)
    return build_snapshot(context.company, lead, lead.email or "")


def list_dates(company: Company, quote: Quote) -> list[LabelledValue]:
    instants = {"Issued": quote.sent_at} if quote.sent_at else {"Drafted": quote.created_at}
    if quote.responded_at:
        instants["Accepted" if quote.status is QuoteStatus.ACCEPTED else "Declined"] = quote.responded_at
    return [
        LabelledValue(label, format_date(company.to_business_date(instant)))
        for label, instant in instants.items()
    ]


def build_item_row(item: QuoteItem) -> ItemRow:
    return ItemRow(
        description=item.description,
        qty=format_number(item.qty),
        unit=item.unit,
        unit_price=format_amount(item.unit_price),
        amount=format_amount(item.qty * item.unit_price),
    )


def describe_included_tax(company: Company, quote: Quote, snapshot: QuoteSnapshot) -> LabelledValue:
    return LabelledValue(
        f"Includes {get_tax_name(company.country)} ({format_number(snapshot.tax_rate)}%)",
        format_amount(calculate_included_tax(quote.total, snapshot.tax_rate)),
    )
