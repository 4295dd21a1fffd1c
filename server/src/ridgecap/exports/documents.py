"""The PDFs of an export. A record type that has a PDF adds its loader to DOCUMENT_LOADERS."""

from collections.abc import Awaitable, Callable, Mapping
from dataclasses import asdict, dataclass
from typing import Any
from uuid import UUID

from obstore.store import ObjectStore
from sqlalchemy import Select

from ridgecap.claims.document import build_invoice_document
from ridgecap.claims.visibility import select_numbered_claims
from ridgecap.handover.visibility import select_signed_handovers
from ridgecap.members.models import Member
from ridgecap.paperwork.colour_schedule import build_colour_schedule, select_jobs_with_choices
from ridgecap.paperwork.handover_certificate import build_handover_certificate
from ridgecap.pdf.rendering import render_pdf
from ridgecap.quotes.document import build_quote_document
from ridgecap.quotes.visibility import select_visible_quotes
from ridgecap.transactions.context import Context
from ridgecap.variations.document import build_variation_document
from ridgecap.variations.visibility import select_approved_variations


@dataclass(frozen=True)
class DocumentSource:
    # Unique within the company. It is extracted as a path, so it must not contain users' text.
    archive_name: str
    template_name: str
    data: Mapping[str, object]


@dataclass(frozen=True)
class RenderedDocument:
    archive_name: str
    content: bytes


DocumentLoader = Callable[[Context, ObjectStore, UUID], Awaitable[DocumentSource]]


async def load_quote(context: Context, object_store: ObjectStore, quote_id: UUID) -> DocumentSource:
    quote = await build_quote_document(context, object_store, quote_id)
    return DocumentSource(f"quotes/{quote.reference}-v{quote.version}.pdf", "quote.typ", asdict(quote))


async def load_variation(context: Context, object_store: ObjectStore, variation_id: UUID) -> DocumentSource:
    variation = await build_variation_document(context, object_store, variation_id)
    return DocumentSource(f"variations/{variation.filename}", "variation.typ", asdict(variation))


async def load_invoice(context: Context, object_store: ObjectStore, claim_id: UUID) -> DocumentSource:
    invoice = await build_invoice_document(context, object_store, claim_id)
    return DocumentSource(f"invoices/{invoice.reference}.pdf", "invoice.typ", asdict(invoice))


async def load_colour_schedule(context: Context, object_store: ObjectStore, job_id: UUID) -> DocumentSource:
    schedule = await build_colour_schedule(context, object_store, job_id)
    return DocumentSource(f"paperwork/{schedule.filename}", "colour_schedule.typ", asdict(schedule))


async def load_certificate(context: Context, object_store: ObjectStore, handover_id: UUID) -> DocumentSource:
    certificate = await build_handover_certificate(context, object_store, handover_id)
    return DocumentSource(
        f"paperwork/{certificate.filename}", "handover_certificate.typ", asdict(certificate)
    )


# Each query selects the records that have a PDF.
DOCUMENT_LOADERS: list[tuple[Callable[[Member], Select[Any]], DocumentLoader]] = [
    (select_visible_quotes, load_quote),
    (select_approved_variations, load_variation),
    (select_numbered_claims, load_invoice),
    (select_jobs_with_choices, load_colour_schedule),
    (select_signed_handovers, load_certificate),
]


async def list_documents(context: Context) -> list[tuple[DocumentLoader, UUID]]:
    documents: list[tuple[DocumentLoader, UUID]] = []
    for select_records, load_document in DOCUMENT_LOADERS:
        query = select_records(context.actor)
        record_ids = await context.session.scalars(query.with_only_columns(query.selected_columns.id))
        documents.extend((load_document, record_id) for record_id in record_ids)
    return documents


async def render_document(source: DocumentSource) -> RenderedDocument:
    return RenderedDocument(source.archive_name, await render_pdf(source.template_name, source.data))
