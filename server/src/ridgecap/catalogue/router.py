from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ridgecap.catalogue import categories, options
from ridgecap.catalogue.records import ColourCategoryRecord, ColourOptionRecord
from ridgecap.catalogue.schemas import (
    ColourCategoryCreate,
    ColourCategoryUpdate,
    ColourOptionCreate,
    ColourOptionQuery,
    ColourOptionUpdate,
)
from ridgecap.common.ordering import OrderUpdate
from ridgecap.common.pagination import Page, PageQuery
from ridgecap.transactions.dependencies import AdminWrite, MemberRead

router = APIRouter(tags=["catalogue"])


@router.get("/colour-categories")
async def list_colour_categories(
    context: MemberRead, query: Annotated[PageQuery, Query()]
) -> Page[ColourCategoryRecord]:
    return await context.fetch_page(Page[ColourCategoryRecord], categories.select_categories(context), query)


@router.get("/colour-categories/{category_id}")
async def get_colour_category(context: MemberRead, category_id: UUID) -> ColourCategoryRecord:
    return context.serialize(ColourCategoryRecord, await categories.get_category(context, category_id))


@router.post("/colour-categories", status_code=201)
async def create_colour_category(context: AdminWrite, body: ColourCategoryCreate) -> ColourCategoryRecord:
    """Append a category, and open a selection for it on each job that has never submitted its colours."""
    return await context.build_response(ColourCategoryRecord, await categories.create_category(context, body))


@router.put("/colour-categories/order", status_code=204)
async def reorder_colour_categories(context: AdminWrite, body: OrderUpdate) -> None:
    await categories.reorder_categories(context, body.ids)


@router.patch("/colour-categories/{category_id}")
async def update_colour_category(
    context: AdminWrite, category_id: UUID, body: ColourCategoryUpdate
) -> ColourCategoryRecord:
    category = await categories.update_category(context, category_id, body)
    return await context.build_response(ColourCategoryRecord, category)


@router.delete("/colour-categories/{category_id}", status_code=204)
async def delete_colour_category(context: AdminWrite, category_id: UUID) -> None:
    """Delete a category with its options and selections, unless a selection has chosen an option."""
    await categories.delete_category(context, category_id)


@router.get("/colour-options")
async def list_colour_options(
    context: MemberRead, query: Annotated[ColourOptionQuery, Query()]
) -> Page[ColourOptionRecord]:
    return await context.fetch_page(Page[ColourOptionRecord], options.select_options(context, query), query)


@router.get("/colour-options/{option_id}")
async def get_colour_option(context: MemberRead, option_id: UUID) -> ColourOptionRecord:
    return context.serialize(ColourOptionRecord, await options.get_option(context, option_id))


@router.post("/colour-options", status_code=201)
async def create_colour_option(context: AdminWrite, body: ColourOptionCreate) -> ColourOptionRecord:
    return await context.build_response(ColourOptionRecord, await options.create_option(context, body))


@router.patch("/colour-options/{option_id}")
async def update_colour_option(
    context: AdminWrite, option_id: UUID, body: ColourOptionUpdate
) -> ColourOptionRecord:
    option = await options.update_option(context, option_id, body)
    return await context.build_response(ColourOptionRecord, option)


@router.delete("/colour-options/{option_id}", status_code=204)
async def delete_colour_option(context: AdminWrite, option_id: UUID) -> None:
    await options.delete_option(context, option_id)
