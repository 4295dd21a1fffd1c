"""The PDFs of an export. A record type that has a PDF adds its renderer to DOCUMENT_RENDERERS."""

from collections.abc import Awaitable, Callable
from dataclasses import asdict, dataclass
from uuid import UUID

from obstore.store import ObjectStore

from ridgecap.common.record_type import RecordType
from ridgecap.pdf.rendering import render_pdf
from ridgecap.quotes.document import build_quote_document
from ridgecap.sync.visibility import VISIBILITY_QUERIES
from ridgecap.transactions.context import Context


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


DOCUMENT_RENDERERS: list[tuple[RecordType, DocumentRenderer]] = [
    (RecordType.QUOTE, render_quote),
]


async def list_documents(context: Context) -> list[tuple[DocumentRenderer, UUID]]:
    documents: list[tuple[DocumentRenderer, UUID]] = []
    for record_type, renderer in DOCUMENT_RENDERERS:
        query = VISIBILITY_QUERIES[record_type](context.actor)
        record_ids = await context.session.scalars(query.with_only_columns(query.selected_columns.id))
        documents.extend((renderer, record_id) for record_id in record_ids)
    return documents
