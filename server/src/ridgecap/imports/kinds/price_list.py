"""Importing the price list. An item is identified by its code, or else by description, unit and section."""

from collections.abc import Sequence
from functools import partial
from uuid import UUID, uuid4

from anyio import to_thread
from sqlalchemy import RowMapping

from ridgecap.common.text import normalize_for_search
from ridgecap.imports.definition import ImportDefinition, RecordValues
from ridgecap.imports.headers import FieldDefinition
from ridgecap.imports.merging import merge_values
from ridgecap.imports.parsing import lines
from ridgecap.imports.parsing.lines import ParsedLine
from ridgecap.imports.rows import Row
from ridgecap.imports.schemas import ImportField, ImportOptions, RowOutcome
from ridgecap.leads.service import SALES_ROLES
from ridgecap.price_list.models import PriceListItem
from ridgecap.price_list.visibility import select_visible_price_list_items
from ridgecap.quotes.models import LineKind
from ridgecap.transactions.bulk import upsert_records
from ridgecap.transactions.context import Context, WriteContext

FIELDS = (
    FieldDefinition(ImportField.CODE, "code itemcode productcode stockcode sku partno partnumber"),
    lines.DESCRIPTION_FIELD,
    lines.UNIT_FIELD,
    FieldDefinition(ImportField.UNIT_PRICE, f"{lines.UNIT_PRICE_ALIASES} amount"),
    lines.SECTION_FIELD,
    lines.KIND_FIELD,
)


class ItemIndex:
    def __init__(self) -> None:
        self.items_by_code: dict[str, RecordValues] = {}
        # By description and unit, and then by section.
        self.items_by_text: dict[tuple[str, str], dict[str, RecordValues]] = {}

    def add_item(self, item: RecordValues) -> None:
        if item["code"]:
            self.items_by_code[item["code"].lower()] = item
        items_by_section = self.get_items_by_section(item["description"], item["unit"])
        items_by_section[normalize_for_search(item["section"])] = item

    def find_item(self, line: ParsedLine) -> RecordValues | None:
        if item := self.items_by_code.get(line.code.lower()):
            return item
        items_by_section = self.get_items_by_section(line.description, line.unit)
        item = items_by_section.get(normalize_for_search(line.section))
        if not line.section and len(items_by_section) == 1:
            [item] = items_by_section.values()
        # Two codes are two items, even with one description.
        return None if item and item["code"] and line.code else item

    def get_items_by_section(self, description: str, unit: str) -> dict[str, RecordValues]:
        return self.items_by_text.setdefault(
            (normalize_for_search(description), normalize_for_search(unit)), {}
        )


async def plan_items(
    context: Context, _options: ImportOptions, parsed_lines: list[ParsedLine]
) -> list[RecordValues]:
    query = select_visible_price_list_items(context.actor).with_only_columns(*PriceListItem.__table__.columns)
    stored_items = (await context.session.execute(query)).mappings().all()
    return await to_thread.run_sync(match_items, context, parsed_lines, stored_items)


def match_items(
    context: Context, parsed_lines: list[ParsedLine], stored_items: Sequence[RowMapping]
) -> list[RecordValues]:
    index = ItemIndex()
    for stored_item in stored_items:
        index.add_item(dict(stored_item))

    first_rows: dict[UUID, Row] = {}
    records = []
    for line in parsed_lines:
        values = {
            "code": line.code or None,
            "description": line.description,
            "unit": line.unit,
            "unit_price": line.unit_price,
            "section": line.section,
            "kind": line.kind,
        }
        item = index.find_item(line)
        if item is None:
            item = values | {
                "id": uuid4(),
                "company_id": context.company.id,
                "kind": line.kind or LineKind.STANDARD,
            }
        elif item["id"] in first_rows:
            line.row.mark_repeated(first_rows[item["id"]])
        else:
            item = merge_values(line.row, item, values)
        first_rows.setdefault(item["id"], line.row)
        if line.row.outcome in (RowOutcome.CREATED, RowOutcome.UPDATED):
            index.add_item(item)
            records.append(item)
    return records


async def save_items(context: WriteContext, _options: ImportOptions, records: list[RecordValues]) -> None:
    await upsert_records(context, PriceListItem, records)


PRICE_LIST = ImportDefinition(
    roles=SALES_ROLES,
    fields=FIELDS,
    required_fields=[(ImportField.DESCRIPTION,), (ImportField.UNIT_PRICE,)],
    parse_rows=partial(lines.parse_lines, has_quantities=False),
    plan_records=plan_items,
    save_records=save_items,
)
