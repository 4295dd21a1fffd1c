"""The PDFs of an export. A record type that has a PDF adds its renderer to DOCUMENT_RENDERERS."""

from collections.abc import Awaitable, Callable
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
class RenderedDocument:
    # Unique within the company. It is extracted as a path, so it must not contain users' text.
    archive_name: str
    content: bytes


DocumentRenderer = Callable[[Context, ObjectStore, UUID], Awaitable[RenderedDocument]]


async def render_quote(context: Context, object_store: ObjectStore, quote_id: UUID) -> RenderedDocument:
    quote = await build_quote_document(context, object_store, quote_id)
    content = await render_pdf("quote.typ", asdict(quote))
    return RenderedDocument(f"quotes/{quote.reference}-v{quote.version}.pdf", content)


async def render_variation(
    context: Context, object_store: ObjectStore, variation_id: UUID
) -> RenderedDocument:
    variation = await build_variation_document(context, object_store, variation_id)
    content = await render_pdf("variation.typ", asdict(variation))
    return RenderedDocument(f"variations/{variation.filename}", content)


async def render_invoice(context: Context, object_store: ObjectStore, claim_id: UUID) -> RenderedDocument:
    invoice = await build_invoice_document(context, object_store, claim_id)
    content = await render_pdf("invoice.typ", asdict(invoice))
    return RenderedDocument(f"invoices/{invoice.reference}.pdf", content)


async def render_colour_schedule(
    context: Context, object_store: ObjectStore, job_id: UUID
) -> RenderedDocument:
    schedule = await build_colour_schedule(context, object_store, job_id)
    content = await render_pdf("colour_schedule.typ", asdict(schedule))
    return RenderedDocument(f"paperwork/{schedule.filename}", content)


async def render_certificate(
    context: Context, object_store: ObjectStore, handover_id: UUID
) -> RenderedDocument:
    certificate = await build_handover_certificate(context, object_store, handover_id)
    content = await render_pdf("handover_certificate.typ", asdict(certificate))
    return RenderedDocument(f"paperwork/{certificate.filename}", content)


# Each query selects the records that have a PDF.
DOCUMENT_RENDERERS: list[tuple[Callable[[Member], Select[Any]], DocumentRenderer]] = [
    (select_visible_quotes, render_quote),
    (select_approved_variations, render_variation),
    (select_numbered_claims, render_invoice),
    (select_jobs_with_choices, render_colour_schedule),
    (select_signed_handovers, render_certificate),
]


async def list_documents(context: Context) -> list[tuple[DocumentRenderer, UUID]]:
    documents: list[tuple[DocumentRenderer, UUID]] = []
    for select_records, renderer in DOCUMENT_RENDERERS:
        query = select_records(context.actor)
        record_ids = await context.session.scalars(query.with_only_columns(query.selected_columns.id))
        documents.extend((renderer, record_id) for record_id in record_ids)
    return documents
