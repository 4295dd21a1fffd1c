from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ridgecap.common.pagination import Page, PageQuery
from ridgecap.price_list import service
from ridgecap.price_list.records import PriceListItemRecord
from ridgecap.price_list.schemas import PriceListItemCreate, PriceListItemUpdate
from ridgecap.transactions.dependencies import SalesWrite, StaffRead

router = APIRouter(tags=["price list"])


@router.get("/price-list-items")
async def list_price_list_items(
    context: StaffRead, query: Annotated[PageQuery, Query()]
) -> Page[PriceListItemRecord]:
    return await context.fetch_page(Page[PriceListItemRecord], service.select_items(context), query)


@router.get("/price-list-items/{item_id}")
async def get_price_list_item(context: StaffRead, item_id: UUID) -> PriceListItemRecord:
    return context.serialize(PriceListItemRecord, await service.get_item(context, item_id))


@router.post("/price-list-items", status_code=201)
async def create_price_list_item(context: SalesWrite, body: PriceListItemCreate) -> PriceListItemRecord:
    return await context.build_response(PriceListItemRecord, await service.create_item(context, body))


@router.patch("/price-list-items/{item_id}")
async def update_price_list_item(
    context: SalesWrite, item_id: UUID, body: PriceListItemUpdate
) -> PriceListItemRecord:
    item = await service.update_item(context, item_id, body)
    return await context.build_response(PriceListItemRecord, item)


@router.delete("/price-list-items/{item_id}", status_code=204)
async def delete_price_list_item(context: SalesWrite, item_id: UUID) -> None:
    await service.delete_item(context, item_id)
