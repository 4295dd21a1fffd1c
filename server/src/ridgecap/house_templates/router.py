from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ridgecap.common.pagination import Page, PageQuery
from ridgecap.house_templates import service
from ridgecap.house_templates.records import HouseTemplateRecord
from ridgecap.house_templates.schemas import HouseTemplateCreate, HouseTemplateUpdate
from ridgecap.quotes.schemas import MAX_QUOTE_BODY_BYTES
from ridgecap.transactions.dependencies import SalesWrite, StaffRead

router = APIRouter(tags=["house templates"])


@router.get("/house-templates")
async def list_house_templates(
    context: StaffRead, query: Annotated[PageQuery, Query()]
) -> Page[HouseTemplateRecord]:
    return await context.fetch_page(Page[HouseTemplateRecord], service.select_templates(context), query)


@router.get("/house-templates/{template_id}")
async def get_house_template(context: StaffRead, template_id: UUID) -> HouseTemplateRecord:
    return context.serialize(HouseTemplateRecord, await service.get_template(context, template_id))


@router.post("/house-templates", status_code=201, max_body_size=MAX_QUOTE_BODY_BYTES)
async def create_house_template(context: SalesWrite, body: HouseTemplateCreate) -> HouseTemplateRecord:
    return await context.build_response(HouseTemplateRecord, service.create_template(context, body))


@router.patch("/house-templates/{template_id}", max_body_size=MAX_QUOTE_BODY_BYTES)
async def update_house_template(
    context: SalesWrite, template_id: UUID, body: HouseTemplateUpdate
) -> HouseTemplateRecord:
    template = await service.update_template(context, template_id, body)
    return await context.build_response(HouseTemplateRecord, template)


@router.delete("/house-templates/{template_id}", status_code=204)
async def delete_house_template(context: SalesWrite, template_id: UUID) -> None:
    await service.delete_template(context, template_id)
