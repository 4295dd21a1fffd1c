"""Importing lines into a draft quote. A line is identified by its section, description and unit."""

from collections import defaultdict
from functools import partial
from uuid import UUID

from ridgecap.common.errors import RuleError
from ridgecap.common.text import normalize_for_search
from ridgecap.imports.definition import ImportDefinition, RecordValues
from ridgecap.imports.headers import FieldDefinition
from ridgecap.imports.merging import merge_values
from ridgecap.imports.parsing import lines
from ridgecap.imports.parsing.lines import ParsedLine
from ridgecap.imports.schemas import ImportField, ImportOptions, RowReason
from ridgecap.leads.service import SALES_ROLES
from ridgecap.quotes.models import LineKind
from ridgecap.quotes.schemas import QuoteItemCreate, QuoteUpdate
from ridgecap.quotes.service import check_is_draft, get_quote, update_quote
from ridgecap.transactions.context import Context, WriteContext

MAX_LINE_COUNT = 1000

FIELDS = (
    lines.DESCRIPTION_FIELD,
    FieldDefinition(ImportField.QTY, "qty quantity quantities qnty"),
    lines.UNIT_FIELD,
    FieldDefinition(ImportField.UNIT_PRICE, lines.UNIT_PRICE_ALIASES),
    FieldDefinition(
        ImportField.LINE_TOTAL, "linetotal total amount totalprice totalamount extension subtotal"
    ),
    lines.SECTION_FIELD,
    lines.KIND_FIELD,
)


def get_quote_id(options: ImportOptions) -> UUID:
    if options.quote_id is None:
        raise RuleError("invalid_input", f"kind={options.kind} requires quoteId", field="quoteId")
    return options.quote_id


def to_line_key(*texts: str) -> tuple[str, ...]:
    return tuple(map(normalize_for_search, texts))


async def plan_items(
    context: Context, options: ImportOptions, parsed_lines: list[ParsedLine]
) -> list[RecordValues]:
    """Return all the items that the quote will have."""
    quote = await get_quote(context, get_quote_id(options))
    check_is_draft(quote)
    items = [{name: getattr(item, name) for name in QuoteItemCreate.model_fields} for item in quote.items]
    # A quote can repeat a line, so the nth such row matches the nth such item.
    unmatched_indexes = defaultdict(list)
    for index, item in enumerate(quote.items):
        unmatched_indexes[to_line_key(item.section, item.description, item.unit)].append(index)

    for line in parsed_lines:
        values: RecordValues = {"qty": line.qty, "unit_price": line.unit_price, "kind": line.kind}
        if indexes := unmatched_indexes[to_line_key(line.section, line.description, line.unit)]:
            index = indexes.pop(0)
            items[index] = merge_values(line.row, items[index], values)
            # A row that states no kind keeps the stored one, which decides its sign in the total.
            line.row.report_values({ImportField.KIND: items[index]["kind"]})
        elif len(items) >= MAX_LINE_COUNT:
            line.row.mark_failed(RowReason.TOO_MANY_LINES, value=str(MAX_LINE_COUNT))
        else:
            texts = {"section": line.section, "description": line.description, "unit": line.unit}
            items.append(values | texts | {"kind": line.kind or LineKind.STANDARD})
    return items


async def save_items(context: WriteContext, options: ImportOptions, items: list[RecordValues]) -> None:
    await update_quote(context, get_quote_id(options), QuoteUpdate.model_validate({"items": items}))


QUOTE_LINES = ImportDefinition(
    roles=SALES_ROLES,
    fields=FIELDS,
    required_fields=[(ImportField.DESCRIPTION,), (ImportField.UNIT_PRICE, ImportField.LINE_TOTAL)],
    parse_rows=partial(lines.parse_lines, has_quantities=True),
    plan_records=plan_items,
    save_records=save_items,
)
