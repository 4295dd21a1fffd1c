from dataclasses import asdict
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from ridgecap.accounts.access_tokens import Claims
from ridgecap.common.pagination import Page
from ridgecap.members.models import ALL_ROLES
from ridgecap.pdf.rendering import PDF_RESPONSES, create_pdf_response, render_pdf
from ridgecap.quotes import acceptance, service, workflow
from ridgecap.quotes.document import build_quote_document
from ridgecap.quotes.records import PortalQuote, QuoteRecord
from ridgecap.quotes.schemas import (
    MAX_QUOTE_BODY_BYTES,
    QuoteCreate,
    QuoteDecline,
    QuoteExtend,
    QuotePaperAcceptance,
    QuoteQuery,
    QuoteRecipientUpdate,
    QuoteSend,
    QuoteUpdate,
)
from ridgecap.resources import AppResources
from ridgecap.transactions.authorization import open_read_context
from ridgecap.transactions.dependencies import CustomerWrite, MemberRead, SalesWrite

router = APIRouter(tags=["quotes"])


@router.get("/quotes")
async def list_quotes(
    context: MemberRead, query: Annotated[QuoteQuery, Query()]
) -> Page[QuoteRecord] | Page[PortalQuote]:
    quotes = service.select_quotes(context, query)
    if context.actor.is_customer:
        return await context.fetch_page(Page[PortalQuote], quotes, query)
    return await context.fetch_page(Page[QuoteRecord], quotes, query)


@router.get("/quotes/{quote_id}")
async def get_quote(context: MemberRead, quote_id: UUID) -> QuoteRecord | PortalQuote:
    quote = await service.get_quote(context, quote_id)
    if context.actor.is_customer:
        return context.serialize(PortalQuote, quote)
    return context.serialize(QuoteRecord, quote)


@router.get("/quotes/{quote_id}/pdf", response_class=Response, responses=PDF_RESPONSES)
async def get_quote_pdf(resources: AppResources, claims: Claims, quote_id: UUID) -> Response:
    # A context dependency would hold its database connection during rendering.
    async with open_read_context(resources, claims, ALL_ROLES, is_snapshot=True) as context:
        document = await build_quote_document(context, resources.object_store, quote_id)
    content = await render_pdf("quote.typ", asdict(document))
    return create_pdf_response(content, filename=f"{document.reference}-v{document.version}.pdf")


@router.post("/quotes", status_code=201, max_body_size=MAX_QUOTE_BODY_BYTES)
async def create_quote(context: SalesWrite, body: QuoteCreate) -> QuoteRecord:
    """Create a draft as the next version of the lead's quote."""
    return await context.build_response(QuoteRecord, await service.create_quote(context, body))


@router.patch("/quotes/{quote_id}", max_body_size=MAX_QUOTE_BODY_BYTES)
async def update_quote(context: SalesWrite, quote_id: UUID, body: QuoteUpdate) -> QuoteRecord:
    return await context.build_response(QuoteRecord, await service.update_quote(context, quote_id, body))


@router.delete("/quotes/{quote_id}", status_code=204)
async def delete_quote(context: SalesWrite, quote_id: UUID) -> None:
    await service.delete_quote(context, quote_id)


@router.post("/quotes/{quote_id}/send")
async def send_quote(context: SalesWrite, quote_id: UUID, body: QuoteSend | None = None) -> QuoteRecord:
    quote = await workflow.send_quote(context, quote_id, body or QuoteSend())
    return await context.build_response(QuoteRecord, quote)


@router.post("/quotes/{quote_id}/accept")
async def accept_quote(context: CustomerWrite, quote_id: UUID) -> PortalQuote:
    return await context.build_response(PortalQuote, await acceptance.accept_quote(context, quote_id))


@router.post("/quotes/{quote_id}/accept-on-paper")
async def accept_quote_on_paper(
    context: SalesWrite, quote_id: UUID, body: QuotePaperAcceptance
) -> QuoteRecord:
    """Record a signed page. `validUntil` is compared with `signedOn`, not with the date of the request."""
    quote = await acceptance.accept_quote_on_paper(context, quote_id, body)
    return await context.build_response(QuoteRecord, quote)


@router.post("/quotes/{quote_id}/extend")
async def extend_quote(context: SalesWrite, quote_id: UUID, body: QuoteExtend) -> QuoteRecord:
    quote = await acceptance.extend_quote(context, quote_id, body.valid_until)
    return await context.build_response(QuoteRecord, quote)


@router.post("/quotes/{quote_id}/decline")
async def decline_quote(context: CustomerWrite, quote_id: UUID, body: QuoteDecline) -> PortalQuote:
    quote = await acceptance.decline_quote(context, quote_id, body.reason)
    return await context.build_response(PortalQuote, quote)


@router.post("/quotes/{quote_id}/recipient")
async def change_quote_recipient(
    context: SalesWrite, quote_id: UUID, body: QuoteRecipientUpdate
) -> QuoteRecord:
    """Move the first owner's access to every version of the quote, and to its job, to `email`."""
    quote = await workflow.change_recipient(context, quote_id, body.email)
    return await context.build_response(QuoteRecord, quote)
