"""The demo company's price list and house templates, and the lines of its quotes."""

from random import Random

from dev.server.seed.context import ApiClient
from dev.server.seed.specs import DEMO_DATA, HouseTemplateSpec, LeadSpec, PriceItem, QuoteSpec
from ridgecap.house_templates.schemas import HouseTemplateCreate
from ridgecap.house_templates.service import create_template
from ridgecap.price_list.schemas import PriceListItemCreate
from ridgecap.price_list.service import create_item
from ridgecap.quotes.lines import group_by_section
from ridgecap.quotes.schemas import QuoteItemCreate

DESIGN_SECTION = "Base house"
PRICES = DEMO_DATA.prices


async def create_price_list(admin: ApiClient) -> None:
    designs = build_lines({DESIGN_SECTION: list(PRICES.designs.values())})
    lines = [*designs, *build_lines(PRICES.standard), *build_lines(PRICES.extras)]
    async with admin.open_batch() as batch:
        for section, section_lines in group_by_section(lines).items():
            for number, line in enumerate(section_lines, start=101):
                fields = line.model_dump(exclude={"qty"})
                await create_item(
                    batch, PriceListItemCreate(**fields, code=f"{section[:3].upper()}-{number}")
                )


async def create_house_templates(admin: ApiClient) -> None:
    async with admin.open_batch() as batch:
        for spec in DEMO_DATA.house_templates:
            lines = build_template_lines(spec)
            create_template(
                batch, HouseTemplateCreate(name=spec.name, items=lines, inclusions=spec.inclusions)
            )


def build_template_lines(spec: HouseTemplateSpec) -> list[QuoteItemCreate]:
    extras = {line.description: line for line in build_lines(PRICES.extras)}
    included_items = {
        section: [PriceItem(description, "1", "item", "0") for description in descriptions]
        for section, descriptions in DEMO_DATA.specification.items()
    }
    return build_house_lines(
        spec.design, [*(extras[name] for name in spec.extras), *build_lines(included_items)]
    )


def build_quote_lines(lead: LeadSpec, quote: QuoteSpec) -> list[QuoteItemCreate]:
    extras = build_lines(PRICES.extras)
    # Seeded by the lead, so that its versions differ only by the extras added or removed.
    Random(lead.address).shuffle(extras)
    return build_house_lines(quote.design, extras[: quote.extra_count])


def build_house_lines(design: str, other_lines: list[QuoteItemCreate]) -> list[QuoteItemCreate]:
    lines = [
        *build_lines({DESIGN_SECTION: [PRICES.designs[design]]}),
        *build_lines(PRICES.standard),
        *other_lines,
    ]
    section_order = list(DEMO_DATA.specification)
    return sorted(lines, key=lambda line: section_order.index(line.section))


def build_lines(items_by_section: dict[str, list[PriceItem]]) -> list[QuoteItemCreate]:
    return [
        QuoteItemCreate(**item._asdict(), section=section)
        for section, items in items_by_section.items()
        for item in items
    ]
