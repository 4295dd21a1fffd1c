"""Importing colour options. An option is identified by its category and name."""

import re
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from ridgecap.catalogue.categories import create_category, select_categories
from ridgecap.catalogue.models import ColourOption
from ridgecap.catalogue.schemas import ColourCategoryCreate
from ridgecap.catalogue.visibility import select_visible_options
from ridgecap.common.text import normalize_for_search
from ridgecap.imports.definition import ImportDefinition, ParseSettings, RecordValues
from ridgecap.imports.headers import FieldDefinition
from ridgecap.imports.merging import merge_values
from ridgecap.imports.parsing.numbers import NumberReader
from ridgecap.imports.parsing.outline import Outline
from ridgecap.imports.reading.sheet import format_cell
from ridgecap.imports.rows import Row, RowError, parse_each_row, require_text
from ridgecap.imports.schemas import ImportField, ImportOptions, RowOutcome, RowReason
from ridgecap.members.models import Role
from ridgecap.transactions.bulk import upsert_records
from ridgecap.transactions.context import Context, WriteContext

# Each new category adds a selection to every open job, so a wrongly mapped column must not create thousands.
MAX_NEW_CATEGORY_COUNT = 100
PLACEHOLDER_HEX = "#CCCCCC"
HEX_PATTERN = re.compile(r"#?([0-9A-F]{6})|#([0-9A-F]{3})")
RGB_PATTERN = re.compile(r"(?:RGB)? ?\(?(\d{1,3})[ ,]+(\d{1,3})[ ,]+(\d{1,3})\)?")

FIELDS = (
    FieldDefinition(ImportField.CATEGORY, "category categoryname group section selection area type"),
    FieldDefinition(
        ImportField.NAME, "optionname colourname colorname name option colour color finish description"
    ),
    FieldDefinition(
        ImportField.HEX, "hex hexcode hexcolour hexcolor swatch swatchhex rgb colourcode colorcode"
    ),
    FieldDefinition(
        ImportField.UPGRADE_PRICE, "upgradeprice upgradecost upgrade price extracost extra cost amount"
    ),
)


@dataclass(frozen=True, slots=True)
class ParsedOption:
    row: Row
    category_name: str
    name: str
    hex: str | None
    upgrade_price: Decimal | None


def parse_options(rows: list[Row], settings: ParseSettings) -> list[ParsedOption]:
    outline = Outline(rows, ImportField.CATEGORY)
    numbers = NumberReader(rows, settings)
    return parse_each_row(rows, lambda row: parse_option(row, outline, numbers))


def parse_option(row: Row, outline: Outline, numbers: NumberReader) -> ParsedOption | None:
    # An option needs only a name, so a name alone is a heading only where no column names the category.
    is_name_only = outline.has_group_column and list(row.cells) == [ImportField.NAME]
    if not is_name_only and outline.skip_if_not_item(row):
        return None
    category_name = require_text(outline.read_group(row), ImportField.CATEGORY)
    name = require_text(row.read_text(ImportField.NAME), ImportField.NAME)
    option = ParsedOption(row, category_name, name, read_hex(row), read_upgrade_price(row, numbers))
    row.report_values(
        {
            ImportField.CATEGORY: option.category_name,
            ImportField.NAME: option.name,
            ImportField.HEX: option.hex,
            ImportField.UPGRADE_PRICE: option.upgrade_price,
        }
    )
    return option


def read_hex(row: Row) -> str | None:
    text = format_cell(row.read_cell(ImportField.HEX))
    if not text:
        return None
    if match := HEX_PATTERN.fullmatch(text.upper()):
        return "#" + (match[1] or "".join(digit * 2 for digit in match[2]))
    if (match := RGB_PATTERN.fullmatch(text.upper())) and max(map(int, match.groups())) <= 255:
        return "#" + bytes(map(int, match.groups())).hex().upper()
    raise RowError(RowReason.INVALID_HEX, ImportField.HEX, text)


def read_upgrade_price(row: Row, numbers: NumberReader) -> Decimal | None:
    price = numbers.read_number(row, ImportField.UPGRADE_PRICE)
    if price is None:
        return None
    if price < 0:
        raise RowError(RowReason.NEGATIVE_NUMBER, ImportField.UPGRADE_PRICE, price)
    return numbers.to_stored_price(row, ImportField.UPGRADE_PRICE, price)


async def load_category_ids(context: Context) -> dict[str, UUID]:
    categories = await context.session.scalars(select_categories(context))
    return {normalize_for_search(category.name): category.id for category in categories}


async def plan_options(
    context: Context, _options: ImportOptions, parsed_options: list[ParsedOption]
) -> list[RecordValues]:
    category_ids = await load_category_ids(context)
    query = select_visible_options(context.actor).with_only_columns(*ColourOption.__table__.columns)
    stored_options = {
        (stored["category_id"], normalize_for_search(stored["name"])): dict(stored)
        for stored in (await context.session.execute(query)).mappings()
    }
    max_category_count = len(category_ids) + MAX_NEW_CATEGORY_COUNT
    first_rows: dict[tuple[UUID, str], Row] = {}
    records = []
    for option in parsed_options:
        row = option.row
        category_key = normalize_for_search(option.category_name)
        if category_key not in category_ids and len(category_ids) == max_category_count:
            row.mark_failed(RowReason.TOO_MANY_CATEGORIES, value=str(MAX_NEW_CATEGORY_COUNT))
            continue
        category_id = category_ids.setdefault(category_key, uuid4())
        key = (category_id, normalize_for_search(option.name))
        if (first_row := first_rows.setdefault(key, row)) is not row:
            row.mark_repeated(first_row)
            continue
        if stored := stored_options.get(key):
            stored["hex"] = stored["hex"] and stored["hex"].upper()
            record = merge_values(row, stored, {"hex": option.hex, "upgrade_price": option.upgrade_price})
        else:
            record = build_record(context, option, category_id)
        if row.outcome is not RowOutcome.EXISTING:
            records.append(record | {"category_name": option.category_name})
    return records


def build_record(context: Context, option: ParsedOption, category_id: UUID) -> RecordValues:
    if option.hex is None:
        option.row.add_message(RowReason.MISSING_SWATCH)
    return {
        "id": uuid4(),
        "company_id": context.company.id,
        "category_id": category_id,
        "name": option.name,
        "hex": option.hex or PLACEHOLDER_HEX,
        "image_path": None,
        "upgrade_price": option.upgrade_price or Decimal("0.00"),
        # A customer must not choose by a placeholder swatch.
        "active": option.hex is not None,
        # Options are listed by creation time, so the offset keeps the file's order.
        "created_at": context.now + timedelta(microseconds=option.row.number),
    }


async def save_options(context: WriteContext, _options: ImportOptions, records: list[RecordValues]) -> None:
    stored_category_ids = set((await load_category_ids(context)).values())
    category_names = {record["category_id"]: record.pop("category_name") for record in records}
    for category_id, name in category_names.items():
        if category_id not in stored_category_ids:
            await create_category(context, ColourCategoryCreate(id=category_id, name=name))
    await upsert_records(context, ColourOption, records)


COLOUR_OPTIONS = ImportDefinition(
    roles=[Role.ADMIN],
    fields=FIELDS,
    required_fields=[(ImportField.NAME,)],
    parse_rows=parse_options,
    plan_records=plan_options,
    save_records=save_options,
)
