from uuid import UUID

from sqlalchemy import Select, exists, select

from ridgecap.catalogue.categories import get_category
from ridgecap.catalogue.models import ColourOption
from ridgecap.catalogue.schemas import ColourOptionCreate, ColourOptionQuery, ColourOptionUpdate
from ridgecap.catalogue.visibility import select_visible_options
from ridgecap.common.errors import RuleError
from ridgecap.common.patching import apply_patch, get_sent_fields
from ridgecap.files.attachments import get_own_uploads
from ridgecap.selections.models import Selection
from ridgecap.transactions.context import Context, WriteContext


def select_options(context: Context, filters: ColourOptionQuery) -> Select[ColourOption]:
    query = select_visible_options(context.actor).order_by(ColourOption.created_at, ColourOption.id)
    return query.where(ColourOption.category_id == filters.category_id) if filters.category_id else query


async def get_option(context: Context, option_id: UUID) -> ColourOption:
    return await context.fetch_by_id(select_visible_options(context.actor), option_id)


async def create_option(context: WriteContext, body: ColourOptionCreate) -> ColourOption:
    category = await get_category(context, body.category_id)
    option = ColourOption(**body.model_dump(), company_id=category.company_id, created_at=context.now)
    check_has_swatch(option)
    if body.image_path:
        await get_own_uploads(context, [body.image_path])
    context.session.add(option)
    return option


async def update_option(context: WriteContext, option_id: UUID, body: ColourOptionUpdate) -> ColourOption:
    option = await get_option(context, option_id)
    if body.image_path and body.image_path != option.image_path:
        await get_own_uploads(context, [body.image_path])
    apply_patch(option, changes=get_sent_fields(body), expected=get_sent_fields(body.expected_values))
    check_has_swatch(option)
    return option


async def delete_option(context: WriteContext, option_id: UUID) -> None:
    option = await get_option(context, option_id)
    if await context.session.scalar(select(exists().where(Selection.option_id == option.id))):
        raise RuleError(
            "option_in_use", f"a selection has chosen option {option_id}; set active=false instead"
        )
    await context.session.delete(option)


def check_has_swatch(option: ColourOption) -> None:
    if not option.hex and not option.image_path:
        raise RuleError("swatch_required", "an option requires hex or imagePath", field="hex")
