from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ridgecap.checklists.schemas import ChecklistItemCreate, ChecklistItemUpdate
from ridgecap.common.pagination import Page
from ridgecap.jobs.schemas import JobOwnedQuery
from ridgecap.stages import service
from ridgecap.stages.records import JobStageRecord, PortalJobStage
from ridgecap.stages.schemas import StageComplete, StageReopen, StageUpdate
from ridgecap.transactions.dependencies import MemberRead, SiteWrite

router = APIRouter(tags=["stages"])


@router.get("/stages")
async def list_stages(
    context: MemberRead, query: Annotated[JobOwnedQuery, Query()]
) -> Page[JobStageRecord] | Page[PortalJobStage]:
    stages = service.select_stages(context, query)
    if context.actor.is_customer:
        return await context.fetch_page(Page[PortalJobStage], stages, query)
    return await context.fetch_page(Page[JobStageRecord], stages, query)


@router.get("/stages/{stage_id}")
async def get_stage(context: MemberRead, stage_id: UUID) -> JobStageRecord | PortalJobStage:
    stage = await service.get_stage(context, stage_id)
    return context.serialize(PortalJobStage if context.actor.is_customer else JobStageRecord, stage)


@router.patch("/stages/{stage_id}")
async def update_stage(context: SiteWrite, stage_id: UUID, body: StageUpdate) -> JobStageRecord:
    return await context.build_response(JobStageRecord, await service.update_stage(context, stage_id, body))


@router.put("/stages/{stage_id}/checklist/{item_id}")
async def update_stage_checklist_item(
    context: SiteWrite, stage_id: UUID, item_id: UUID, body: ChecklistItemUpdate
) -> JobStageRecord:
    stage = await service.update_checklist_item(context, stage_id, item_id, body)
    return await context.build_response(JobStageRecord, stage)


@router.post("/stages/{stage_id}/checklist")
async def add_stage_checklist_item(
    context: SiteWrite, stage_id: UUID, body: ChecklistItemCreate
) -> JobStageRecord:
    """If the checklist already has an item with this `id`, nothing changes."""
    stage = await service.add_checklist_item(context, stage_id, body)
    return await context.build_response(JobStageRecord, stage)


@router.delete("/stages/{stage_id}/checklist/{item_id}")
async def delete_stage_checklist_item(context: SiteWrite, stage_id: UUID, item_id: UUID) -> JobStageRecord:
    """Only an item that was added on this job can be deleted. An unknown `item_id` changes nothing."""
    stage = await service.delete_checklist_item(context, stage_id, item_id)
    return await context.build_response(JobStageRecord, stage)


@router.post("/stages/{stage_id}/complete")
async def complete_stage(
    context: SiteWrite, stage_id: UUID, body: StageComplete | None = None
) -> JobStageRecord:
    stage = await service.complete_stage(context, stage_id, body.occurred_at if body else None)
    return await context.build_response(JobStageRecord, stage)


@router.post("/stages/{stage_id}/reopen")
async def reopen_stage(context: SiteWrite, stage_id: UUID, body: StageReopen) -> JobStageRecord:
    return await context.build_response(JobStageRecord, await service.reopen_stage(context, stage_id, body))
