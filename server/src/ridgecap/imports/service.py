from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from ridgecap.common.errors import RuleError
from ridgecap.companies.models import Company
from ridgecap.imports.definition import ImportDefinition, ParseSettings, RecordValues
from ridgecap.imports.kinds.colour_options import COLOUR_OPTIONS
from ridgecap.imports.kinds.leads import LEADS
from ridgecap.imports.kinds.price_list import PRICE_LIST
from ridgecap.imports.kinds.quote_lines import QUOTE_LINES
from ridgecap.imports.parsing.price_column import find_ambiguous_price_column
from ridgecap.imports.parsing.tax import has_prices_without_tax
from ridgecap.imports.rows import Row, build_rows
from ridgecap.imports.schemas import (
    ImportField,
    ImportKind,
    ImportOptions,
    ImportReport,
    RowOutcome,
    RowReason,
)
from ridgecap.imports.table import Table, read_table
from ridgecap.imports.totals import build_totals
from ridgecap.transactions.context import Context, WriteContext

DEFINITIONS: dict[ImportKind, ImportDefinition[Any]] = {
    ImportKind.LEADS: LEADS,
    ImportKind.PRICE_LIST: PRICE_LIST,
    ImportKind.QUOTE_LINES: QUOTE_LINES,
    ImportKind.COLOUR_OPTIONS: COLOUR_OPTIONS,
}


@dataclass(frozen=True)
class ParsedFile:
    options: ImportOptions
    definition: ImportDefinition[Any]
    table: Table
    should_add_tax: bool
    settings: ParseSettings
    missing_fields: list[ImportField]
    rows: list[Row]
    # What `definition.parse_rows` returned.
    items: list[Any]


def parse_file(content: bytes, options: ImportOptions, company: Company) -> ParsedFile:
    """CPU-bound: call it in a worker thread."""
    definition = DEFINITIONS[options.kind]
    table = read_table(content, options, definition.fields)
    should_add_tax = (
        has_prices_without_tax(table) if options.should_add_tax is None else options.should_add_tax
    )
    added_tax_rate = company.tax_rate if should_add_tax else Decimal(0)
    settings = ParseSettings(company.country, company.currency, added_tax_rate)
    mapped_fields = {column.field for column in table.columns}
    missing_fields = [group[0] for group in definition.required_fields if mapped_fields.isdisjoint(group)]
    rows = build_rows(table)
    data_rows = [row for row in rows if row.outcome is RowOutcome.CREATED]
    items = []
    if missing_fields:
        for row in data_rows:
            row.mark_failed(RowReason.REQUIRED, missing_fields[0])
    else:
        items = definition.parse_rows(data_rows, settings)
    return ParsedFile(options, definition, table, should_add_tax, settings, missing_fields, rows, items)


async def plan_import(context: Context, file: ParsedFile) -> list[RecordValues]:
    return await file.definition.plan_records(context, file.options, file.items)


async def apply_import(context: WriteContext, file: ParsedFile) -> None:
    if file.missing_fields:
        message = f"no column is mapped to {', '.join(file.missing_fields)}"
        raise RuleError("import_missing_column", message, field="mapping")
    if records := await plan_import(context, file):
        await file.definition.save_records(context, file.options, records)


def build_report(file: ParsedFile) -> ImportReport:
    table = file.table
    has_totals = file.options.kind is ImportKind.QUOTE_LINES
    return ImportReport.model_validate(
        {
            "sheet_names": table.sheet_names,
            "sheet_index": table.sheet_index,
            "header_row_number": table.header_row.number if table.header_row else 0,
            "should_add_tax": file.should_add_tax,
            "fields": file.definition.fields,
            "columns": table.columns,
            "missing_fields": file.missing_fields,
            "ambiguous_price_column_index": find_ambiguous_price_column(table.columns, file.rows),
            "uncertain_words": table.uncertain_words,
            "totals": build_totals(file.rows, file.settings) if has_totals else None,
            "rows": file.rows,
        }
    )
