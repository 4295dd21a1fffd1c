from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from ridgecap.common.pagination import Page
from ridgecap.leads import service
from ridgecap.leads.listing import fetch_lead_page
from ridgecap.leads.records import LeadRecord, LeadSummary
from ridgecap.leads.schemas import LeadCallCreate, LeadCreate, LeadQuery, LeadUpdate
from ridgecap.transactions.dependencies import SalesWrite, StaffRead

router = APIRouter(tags=["leads"])


@router.get("/leads", response_model=Page[LeadSummary])
async def list_leads(context: StaffRead, query: Annotated[LeadQuery, Query()]) -> Response:
    return await fetch_lead_page(context, query)


@router.get("/leads/{lead_id}")
async def get_lead(context: StaffRead, lead_id: UUID) -> LeadRecord:
    return context.serialize(LeadRecord, await service.get_lead(context, lead_id))


@router.post("/leads", status_code=201)
async def create_lead(context: SalesWrite, body: LeadCreate) -> LeadRecord:
    return await context.build_response(LeadRecord, await service.create_lead(context, body))


@router.patch("/leads/{lead_id}")
async def update_lead(context: SalesWrite, lead_id: UUID, body: LeadUpdate) -> LeadRecord:
    return await context.build_response(LeadRecord, await service.update_lead(context, lead_id, body))


@router.post("/leads/{lead_id}/calls")
async def log_lead_call(context: SalesWrite, lead_id: UUID, body: LeadCallCreate) -> LeadRecord:
    """Add a call to the lead's history. Speaking to a new lead sets its status to contacted."""
    return await context.build_response(LeadRecord, await service.log_call(context, lead_id, body))


@router.delete("/leads/{lead_id}", status_code=204)
async def delete_lead(context: SalesWrite, lead_id: UUID) -> None:
    await service.delete_lead(context, lead_id)
