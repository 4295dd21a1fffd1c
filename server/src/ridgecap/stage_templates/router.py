from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ridgecap.common.ordering import OrderUpdate
from ridgecap.common.pagination import Page, PageQuery
from ridgecap.stage_templates import service
from ridgecap.stage_templates.records import StageTemplateRecord
from ridgecap.stage_templates.schemas import StageTemplateCreate, StageTemplateUpdate
from ridgecap.transactions.dependencies import AdminWrite, StaffRead

router = APIRouter(tags=["stage templates"])


@router.get("/stage-templates")
async def list_stage_templates(
    context: StaffRead, query: Annotated[PageQuery, Query()]
) -> Page[StageTemplateRecord]:
    return await context.fetch_page(Page[StageTemplateRecord], service.select_templates(context), query)


@router.get("/stage-templates/{template_id}")
async def get_stage_template(context: StaffRead, template_id: UUID) -> StageTemplateRecord:
    return context.serialize(StageTemplateRecord, await service.get_template(context, template_id))


@router.post("/stage-templates", status_code=201)
async def create_stage_template(context: AdminWrite, body: StageTemplateCreate) -> StageTemplateRecord:
    return await context.build_response(StageTemplateRecord, await service.create_template(context, body))


@router.put("/stage-templates/order", status_code=204)
async def reorder_stage_templates(context: AdminWrite, body: OrderUpdate) -> None:
    await service.reorder_templates(context, body)


@router.patch("/stage-templates/{template_id}")
async def update_stage_template(
    context: AdminWrite, template_id: UUID, body: StageTemplateUpdate
) -> StageTemplateRecord:
    template = await service.update_template(context, template_id, body)
    return await context.build_response(StageTemplateRecord, template)


@router.delete("/stage-templates/{template_id}", status_code=204)
async def delete_stage_template(context: AdminWrite, template_id: UUID) -> None:
    await service.delete_template(context, template_id)
