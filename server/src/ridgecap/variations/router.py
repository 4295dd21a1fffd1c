from dataclasses import asdict
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from ridgecap.accounts.access_tokens import Claims
from ridgecap.common.pagination import Page
from ridgecap.jobs.schemas import JobOwnedQuery
from ridgecap.members.models import ALL_ROLES
from ridgecap.pdf.rendering import PDF_RESPONSES, create_pdf_response, render_pdf
from ridgecap.quotes.schemas import MAX_QUOTE_BODY_BYTES
from ridgecap.resources import AppResources
from ridgecap.transactions.authorization import open_read_context
from ridgecap.transactions.dependencies import CustomerWrite, MemberRead, StaffRead, StaffWrite
from ridgecap.variations import allowances, service, workflow
from ridgecap.variations.document import build_variation_document
from ridgecap.variations.records import AllowanceCostRecord, VariationRecord
from ridgecap.variations.schemas import (
    AllowanceCostSave,
    VariationApprove,
    VariationCreate,
    VariationDecline,
    VariationSend,
    VariationUpdate,
)

router = APIRouter(tags=["variations"])


@router.get("/variations")
async def list_variations(
    context: MemberRead, query: Annotated[JobOwnedQuery, Query()]
) -> Page[VariationRecord]:
    return await context.fetch_page(Page[VariationRecord], service.select_variations(context, query), query)


@router.get("/variations/{variation_id}")
async def get_variation(context: MemberRead, variation_id: UUID) -> VariationRecord:
    return context.serialize(VariationRecord, await service.get_variation(context, variation_id))


@router.get("/variations/{variation_id}/pdf", response_class=Response, responses=PDF_RESPONSES)
async def get_variation_pdf(resources: AppResources, claims: Claims, variation_id: UUID) -> Response:
    """Only an approved variation has a PDF."""
    # A context dependency would hold its database connection during rendering.
    async with open_read_context(resources, claims, ALL_ROLES, is_snapshot=True) as context:
        document = await build_variation_document(context, resources.object_store, variation_id)
    content = await render_pdf("variation.typ", asdict(document))
    return create_pdf_response(content, filename=document.filename)


@router.post("/variations", status_code=201, max_body_size=MAX_QUOTE_BODY_BYTES)
async def create_variation(context: StaffWrite, body: VariationCreate) -> VariationRecord:
    return await context.build_response(VariationRecord, await service.create_variation(context, body))


@router.patch("/variations/{variation_id}", max_body_size=MAX_QUOTE_BODY_BYTES)
async def update_variation(context: StaffWrite, variation_id: UUID, body: VariationUpdate) -> VariationRecord:
    variation = await service.update_variation(context, variation_id, body)
    return await context.build_response(VariationRecord, variation)


@router.post("/variations/{variation_id}/send")
async def send_variation(
    context: StaffWrite, variation_id: UUID, body: VariationSend | None = None
) -> VariationRecord:
    variation = await workflow.send_variation(context, variation_id, body.expected_total if body else None)
    return await context.build_response(VariationRecord, variation)


@router.post("/variations/{variation_id}/withdraw")
async def withdraw_variation(context: StaffWrite, variation_id: UUID) -> VariationRecord:
    variation = await workflow.withdraw_variation(context, variation_id)
    return await context.build_response(VariationRecord, variation)


@router.post("/variations/{variation_id}/approve")
async def approve_variation(
    context: CustomerWrite, variation_id: UUID, body: VariationApprove
) -> VariationRecord:
    variation = await workflow.approve_variation(context, variation_id, body)
    return await context.build_response(VariationRecord, variation)


@router.post("/variations/{variation_id}/decline")
async def decline_variation(
    context: CustomerWrite, variation_id: UUID, body: VariationDecline
) -> VariationRecord:
    variation = await workflow.decline_variation(context, variation_id, body.reason)
    return await context.build_response(VariationRecord, variation)


@router.get("/allowance-costs")
async def list_allowance_costs(
    context: StaffRead, query: Annotated[JobOwnedQuery, Query()]
) -> Page[AllowanceCostRecord]:
    costs = allowances.select_allowance_costs(context, query)
    return await context.fetch_page(Page[AllowanceCostRecord], costs, query)


@router.get("/allowance-costs/{allowance_cost_id}")
async def get_allowance_cost(context: StaffRead, allowance_cost_id: UUID) -> AllowanceCostRecord:
    cost = await allowances.get_allowance_cost(context, allowance_cost_id)
    return context.serialize(AllowanceCostRecord, cost)


@router.post("/allowance-costs")
async def save_allowance_cost(context: StaffWrite, body: AllowanceCostSave) -> AllowanceCostRecord:
    """Record or correct an allowance's actual cost, and draft the variation that adjusts the price."""
    cost = await allowances.save_allowance_cost(context, body)
    return await context.build_response(AllowanceCostRecord, cost)
