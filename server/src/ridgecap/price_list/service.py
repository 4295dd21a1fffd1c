from uuid import UUID

from sqlalchemy import Select, func, select

from ridgecap.common.errors import RuleError
from ridgecap.common.patching import apply_patch, get_sent_fields
from ridgecap.price_list.models import PriceListItem
from ridgecap.price_list.schemas import PriceListItemCreate, PriceListItemUpdate
from ridgecap.price_list.visibility import select_visible_price_list_items
from ridgecap.transactions.context import Context, WriteContext


def select_items(context: Context) -> Select[PriceListItem]:
    query = select_visible_price_list_items(context.actor)
    return query.order_by(PriceListItem.section, PriceListItem.description, PriceListItem.id)


async def get_item(context: Context, item_id: UUID) -> PriceListItem:
    return await context.fetch_by_id(select_visible_price_list_items(context.actor), item_id)


async def create_item(context: WriteContext, body: PriceListItemCreate) -> PriceListItem:
    await check_code_is_unused(context, body.code, body.id)
    item = PriceListItem(**body.model_dump(), company_id=context.company.id)
    context.session.add(item)
    return item


async def update_item(context: WriteContext, item_id: UUID, body: PriceListItemUpdate) -> PriceListItem:
    item = await get_item(context, item_id)
    await check_code_is_unused(context, body.code, item_id)
    apply_patch(item, changes=get_sent_fields(body), expected=get_sent_fields(body.expected_values))
    return item


async def delete_item(context: WriteContext, item_id: UUID) -> None:
    await context.session.delete(await get_item(context, item_id))


async def check_code_is_unused(context: Context, code: str | None, item_id: UUID) -> None:
    if code is None:
        return
    other_items = select_visible_price_list_items(context.actor).where(
        func.lower(PriceListItem.code) == func.lower(code), PriceListItem.id != item_id
    )
    if await context.session.scalar(select(other_items.exists())):
        raise RuleError("price_list_code_in_use", f"another price list item has code={code}", field="code")
