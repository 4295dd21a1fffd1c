from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select

from ridgecap.common.patching import check_conflicts
from ridgecap.house_templates.models import HouseTemplate
from ridgecap.house_templates.schemas import HouseTemplateCreate, HouseTemplateUpdate
from ridgecap.house_templates.visibility import select_visible_house_templates
from ridgecap.quotes.lines import dump_sent_fields, dump_stored_fields, normalize_lines
from ridgecap.quotes.models import LineItem
from ridgecap.quotes.schemas import QuoteItemCreate
from ridgecap.quotes.totals import check_amount_limit
from ridgecap.transactions.context import Context, WriteContext


def select_templates(context: Context) -> Select[HouseTemplate]:
    return select_visible_house_templates(context.actor).order_by(HouseTemplate.name, HouseTemplate.id)


async def get_template(context: Context, template_id: UUID) -> HouseTemplate:
    return await context.fetch_by_id(select_visible_house_templates(context.actor), template_id)


def create_template(context: WriteContext, body: HouseTemplateCreate) -> HouseTemplate:
    template = HouseTemplate(
        **body.model_dump(exclude={"items"}), company_id=context.company.id, items=build_items(body.items)
    )
    context.session.add(template)
    return template


async def update_template(
    context: WriteContext, template_id: UUID, body: HouseTemplateUpdate
) -> HouseTemplate:
    template = await get_template(context, template_id)
    changes = dump_sent_fields(body)
    current = dump_stored_fields(template, changes)
    check_conflicts(current=current, changes=changes, expected=dump_sent_fields(body.expected_values))
    for name, new_value in changes.items():
        setattr(template, name, build_items(body.items) if name == "items" else new_value)
    return template


async def delete_template(context: WriteContext, template_id: UUID) -> None:
    await context.session.delete(await get_template(context, template_id))


def build_items(items: Sequence[QuoteItemCreate]) -> list[LineItem]:
    check_amount_limit(items)
    return [LineItem.model_validate(item) for item in normalize_lines(items)]
