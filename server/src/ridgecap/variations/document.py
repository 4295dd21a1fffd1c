"""The content of an approved variation's PDF. `pdf/templates/variation.typ` lays it out."""

from dataclasses import dataclass
from uuid import UUID

from obstore.store import ObjectStore

from ridgecap.common.errors import RuleError
from ridgecap.files.schemas import ImageSize
from ridgecap.jobs.service import get_job
from ridgecap.pdf.formatting import format_amount, format_instant, format_job_number
from ridgecap.pdf.letterhead import LabelledValue, Letterhead, build_letterhead, read_image
from ridgecap.quotes.document import get_snapshot, list_tax_rows, split_paragraphs
from ridgecap.quotes.line_table import LineTable, build_line_table
from ridgecap.quotes.models import Quote
from ridgecap.transactions.context import Context
from ridgecap.variations.service import get_variation


@dataclass(frozen=True)
class VariationDocument:
    letterhead: Letterhead
    filename: str
    reference: str
    quote_reference: str
    customer_name: str
    site_address: str
    reason: list[str]
    lines: LineTable
    currency: str
    total: str
    tax_rows: list[LabelledValue]
    price_before: str
    price_after: str
    extra_working_days: int
    signer_name: str | None
    signed_at: str
    signature: bytes | None


async def build_variation_document(
    context: Context, object_store: ObjectStore, variation_id: UUID
) -> VariationDocument:
    """The parties and the tax rate are those of the contract that the variation changes."""
    variation = await get_variation(context, variation_id)
    if not variation.signature_path or not variation.responded_at or variation.price_after_approval is None:
        message = f"variation {variation.id} has status={variation.status}, expected approved"
        raise RuleError("variation_not_approved", message)
    job = await get_job(context, variation.job_id)
    quote = await context.session.get_one(Quote, job.quote_id)
    contract = await get_snapshot(context, quote)
    return VariationDocument(
        letterhead=await build_letterhead(
            context,
            object_store,
            name=contract.company_name,
            tax_number=contract.tax_number,
            licence_number=contract.licence_number,
        ),
        filename=f"{format_job_number(job.number)}-variation-{variation.number}.pdf",
        reference=f"No. {variation.number} · Job {format_job_number(job.number)}",
        quote_reference=quote.reference,
        customer_name=contract.customer_name,
        site_address=job.address,
        reason=split_paragraphs(variation.reason),
        lines=build_line_table(variation.items),
        currency=contract.currency,
        total=format_amount(variation.total),
        tax_rows=list_tax_rows(variation.total, contract.tax_rate, context.company.country),
        price_before=format_amount(variation.price_after_approval - variation.total),
        price_after=format_amount(variation.price_after_approval),
        extra_working_days=variation.extra_working_days,
        signer_name=variation.signer_name,
        signed_at=format_instant(variation.responded_at, context.company.timezone),
        signature=await read_image(context, object_store, variation.signature_path, ImageSize.FULL),
    )
