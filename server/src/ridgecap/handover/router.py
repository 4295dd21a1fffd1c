from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ridgecap.checklists.schemas import ChecklistItemCreate, ChecklistItemUpdate
from ridgecap.common.pagination import Page
from ridgecap.handover import defects, service
from ridgecap.handover.records import DefectRecord, HandoverRecord
from ridgecap.handover.schemas import DefectCreate, DefectUpdate, HandoverSign
from ridgecap.jobs.schemas import JobOwnedQuery
from ridgecap.transactions.dependencies import MemberRead, SiteOrCustomerWrite, SiteWrite

router = APIRouter(tags=["handover"])


@router.get("/handovers")
async def list_handovers(
    context: MemberRead, query: Annotated[JobOwnedQuery, Query()]
) -> Page[HandoverRecord]:
    return await context.fetch_page(Page[HandoverRecord], service.select_handovers(context, query), query)


@router.get("/handovers/{handover_id}")
async def get_handover(context: MemberRead, handover_id: UUID) -> HandoverRecord:
    return context.serialize(HandoverRecord, await service.get_handover(context, handover_id))


@router.put("/handovers/{handover_id}/checklist/{item_id}")
async def update_handover_checklist_item(
    context: SiteWrite, handover_id: UUID, item_id: UUID, body: ChecklistItemUpdate
) -> HandoverRecord:
    handover = await service.update_checklist_item(context, handover_id, item_id, body)
    return await context.build_response(HandoverRecord, handover)


@router.post("/handovers/{handover_id}/checklist")
async def add_handover_checklist_item(
    context: SiteWrite, handover_id: UUID, body: ChecklistItemCreate
) -> HandoverRecord:
    """If the checklist already has an item with this `id`, nothing changes."""
    handover = await service.add_checklist_item(context, handover_id, body)
    return await context.build_response(HandoverRecord, handover)


@router.delete("/handovers/{handover_id}/checklist/{item_id}")
async def delete_handover_checklist_item(
    context: SiteWrite, handover_id: UUID, item_id: UUID
) -> HandoverRecord:
    """Only an item that was added on this job can be deleted. An unknown `item_id` changes nothing."""
    handover = await service.delete_checklist_item(context, handover_id, item_id)
    return await context.build_response(HandoverRecord, handover)


@router.post("/handover/sign")
async def sign_handover(context: SiteOrCustomerWrite, body: HandoverSign) -> HandoverRecord:
    return await context.build_response(HandoverRecord, await service.sign_handover(context, body))


@router.get("/defects")
async def list_defects(context: MemberRead, query: Annotated[JobOwnedQuery, Query()]) -> Page[DefectRecord]:
    return await context.fetch_page(Page[DefectRecord], defects.select_defects(context, query), query)


@router.get("/defects/{defect_id}")
async def get_defect(context: MemberRead, defect_id: UUID) -> DefectRecord:
    return context.serialize(DefectRecord, await defects.get_defect(context, defect_id))


@router.post("/defects", status_code=201)
async def create_defect(context: SiteWrite, body: DefectCreate) -> DefectRecord:
    return await context.build_response(DefectRecord, await defects.create_defect(context, body))


@router.patch("/defects/{defect_id}")
async def update_defect(context: SiteWrite, defect_id: UUID, body: DefectUpdate) -> DefectRecord:
    return await context.build_response(DefectRecord, await defects.update_defect(context, defect_id, body))


@router.delete("/defects/{defect_id}", status_code=204)
async def delete_defect(context: SiteWrite, defect_id: UUID) -> None:
    await defects.delete_defect(context, defect_id)
