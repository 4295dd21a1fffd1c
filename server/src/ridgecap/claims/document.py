"""The content of an invoice's PDF. `pdf/templates/invoice.typ` lays it out."""

from dataclasses import dataclass
from uuid import UUID

from obstore.store import ObjectStore

from ridgecap.claims.models import Claim, Invoice
from ridgecap.claims.visibility import select_numbered_claims
from ridgecap.pdf.formatting import format_amount, format_date, format_number
from ridgecap.pdf.letterhead import LabelledValue, Letterhead, read_logo
from ridgecap.quotes.document import list_tax_rows
from ridgecap.transactions.context import Context

BANK_CODE_NAME_BY_COUNTRY = {"AU": "BSB", "GB": "Sort code", "US": "Routing number"}
# A variation's own PDF has its whole reason.
MAX_REASON_LENGTH = 300


@dataclass(frozen=True)
class InvoiceLine:
    title: str
    description: str
    amount: str


@dataclass(frozen=True)
class InvoiceDocument:
    letterhead: Letterhead
    title: str
    reference: str
    void_notice: str | None
    replaced_references: list[str]
    buyer_name: str
    site_address: str
    dates: list[LabelledValue]
    lines: list[InvoiceLine]
    currency: str
    total: str
    tax_rows: list[LabelledValue]
    bank_rows: list[LabelledValue]
    payment_instructions: str
    contract_rows: list[LabelledValue]


async def build_invoice_document(
    context: Context, object_store: ObjectStore, claim_id: UUID
) -> InvoiceDocument:
    """Every text and amount is the one stored at issue. Only the logo is current."""
    claim = await context.fetch_by_id(select_numbered_claims(context.actor), claim_id)
    invoice = claim.get_invoice()
    is_payable = invoice.amount > 0
    dates = {"Issued": invoice.issued_on, "Due": invoice.due_on if is_payable else None}
    return InvoiceDocument(
        letterhead=Letterhead(
            invoice.seller_name, invoice.seller_details, await read_logo(context, object_store)
        ),
        title=get_invoice_title(invoice),
        reference=invoice.reference,
        void_notice=describe_void(claim),
        replaced_references=invoice.replaced_references,
        buyer_name=invoice.buyer_name,
        site_address=invoice.site_address,
        dates=[LabelledValue(label, format_date(date)) for label, date in dates.items() if date],
        lines=list_lines(claim),
        currency=invoice.currency,
        total=format_amount(invoice.amount),
        tax_rows=list_tax_rows(invoice.amount, invoice.tax_rate, invoice.country),
        bank_rows=list_bank_rows(invoice) if is_payable else [],
        payment_instructions=invoice.bank_details.payment_instructions,
        contract_rows=list_contract_rows(invoice),
    )


def get_invoice_title(invoice: Invoice) -> str:
    if invoice.amount < 0:
        return "Credit note"
    return "Tax invoice" if invoice.tax_rate else "Invoice"


def describe_void(claim: Claim) -> str | None:
    return f"Voided on {format_date(claim.voided_on)}: {claim.void_reason}" if claim.voided_on else None


def truncate_reason(reason: str) -> str:
    return f"{reason[:MAX_REASON_LENGTH]}…" if len(reason) > MAX_REASON_LENGTH else reason


def list_lines(claim: Claim) -> list[InvoiceLine]:
    invoice = claim.get_invoice()
    lines = []
    if invoice.percent:
        title = f"Progress claim: {claim.name}" if claim.stage_id else claim.name
        price = format_amount(invoice.contract_price)
        description = f"Building work, {format_number(invoice.percent)}% of the contract price of {price}"
        lines.append(InvoiceLine(title, description, format_amount(invoice.contract_amount)))
    for variation in claim.variations:
        reason = truncate_reason(variation.reason)
        lines.append(InvoiceLine(f"Variation {variation.number}", reason, format_amount(variation.total)))
    if invoice.brought_forward:
        amount = format_amount(invoice.brought_forward)
        lines.append(InvoiceLine("Brought forward", "From earlier claims", amount))
    if invoice.carried_forward:
        amount = format_amount(-invoice.carried_forward)
        lines.append(InvoiceLine("Credit carried forward", "Comes off what is billed next", amount))
    return lines


def list_bank_rows(invoice: Invoice) -> list[LabelledValue]:
    values = {
        "Account name": invoice.bank_details.account_name,
        BANK_CODE_NAME_BY_COUNTRY.get(invoice.country, "Bank code"): invoice.bank_details.bank_code,
        "Account number": invoice.bank_details.account_number,
        "Reference": invoice.reference,
    }
    return [LabelledValue(label, value) for label, value in values.items() if value]


def list_contract_rows(invoice: Invoice) -> list[LabelledValue]:
    amounts = {
        "Contract price": invoice.contract_price,
        "Approved variations": invoice.current_price - invoice.contract_price,
        "Current price": invoice.current_price,
        "Billed before": invoice.previously_billed,
        "Billed here": invoice.amount,
        "Still to be billed": invoice.current_price - invoice.previously_billed - invoice.amount,
    }
    return [LabelledValue(label, format_amount(amount)) for label, amount in amounts.items()]
