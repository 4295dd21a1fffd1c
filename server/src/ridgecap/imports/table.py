"""Turning a file into one sheet's rows, with a header and a column mapping."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import islice

from ridgecap.common.errors import RuleError
from ridgecap.imports.headers import (
    HEADER_SEARCH_ROW_COUNT,
    FieldDefinition,
    Mapping,
    count_matched_fields,
    find_header_row,
    guess_mapping,
    list_headers,
)
from ridgecap.imports.reading.formats import list_sheets
from ridgecap.imports.reading.sheet import (
    MAX_COLUMN_COUNT,
    MAX_ROW_COUNT,
    FileError,
    Sheet,
    SheetRow,
    format_cell,
)
from ridgecap.imports.schemas import ImportColumn, ImportOptions

MAX_SAMPLE_LENGTH = 80


@dataclass(frozen=True)
class Table:
    sheet_names: list[str]
    # None for a CSV file.
    sheet_index: int | None
    header_row: SheetRow | None
    columns: list[ImportColumn]
    # Includes the header and the rows above it.
    rows: list[SheetRow]
    uncertain_words: Sequence[str]


def read_table(content: bytes, options: ImportOptions, fields: Sequence[FieldDefinition]) -> Table:
    sheets = list_sheets(content)
    sheet_names = [sheet.name for sheet in sheets if sheet.name]
    if options.sheet_index is None:
        sheet = max(sheets, key=lambda sheet: score_sheet(sheet, fields), default=None)
    elif options.sheet_index < len(sheet_names):
        sheet = sheets[options.sheet_index]
    else:
        message = f"sheetIndex={options.sheet_index}, but the file has {len(sheet_names)} visible sheets"
        raise RuleError("invalid_input", message, field="sheetIndex")

    rows = list(islice(sheet.iterate_rows(), MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT + 1)) if sheet else []
    if sheet is None or not rows:
        raise FileError("import_empty", "the sheet has no rows")
    if options.header_row_number is None:
        header_row = find_header_row(rows, fields)
    else:
        leading_rows = rows[:HEADER_SEARCH_ROW_COUNT]
        header_row = next((row for row in leading_rows if row.number == options.header_row_number), None)
    data_rows = rows[rows.index(header_row) + 1 :] if header_row else rows
    column_count = max(len(row.cells) for row in rows)
    check_size(row_count=len(data_rows), column_count=column_count)

    headers = list_headers(header_row) if header_row else []
    mapping = guess_mapping(headers, fields) if options.mapping is None else options.mapping
    check_mapping(mapping, fields)
    columns = [
        ImportColumn(
            header=headers[index] if index < len(headers) else "",
            field=mapping[index] if index < len(mapping) else None,
            sample=sample,
        )
        for index, sample in enumerate(list_samples(data_rows, column_count))
    ]
    sheet_index = sheets.index(sheet) if sheet.name else None
    return Table(sheet_names, sheet_index, header_row, columns, rows, sheet.uncertain_words)


def score_sheet(sheet: Sheet, fields: Sequence[FieldDefinition]) -> int:
    leading_rows = islice(sheet.iterate_rows(), HEADER_SEARCH_ROW_COUNT)
    return max((count_matched_fields(row, fields) for row in leading_rows), default=-1)


def list_samples(rows: Sequence[SheetRow], column_count: int) -> list[str]:
    """Return each column's first value. A row of one cell may be a heading, so those rows come last."""
    samples = [""] * column_count
    for row in sorted(rows, key=lambda row: len(row.cells) - row.cells.count("") == 1):
        for index, cell in enumerate(row.cells):
            samples[index] = samples[index] or format_cell(cell)[:MAX_SAMPLE_LENGTH]
        if all(samples):
            break
    return samples


def check_size(*, row_count: int, column_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise FileError("import_too_many_rows", f"the sheet has more than {MAX_ROW_COUNT} data rows")
    if column_count > MAX_COLUMN_COUNT:
        raise FileError("import_too_many_columns", f"the sheet has more than {MAX_COLUMN_COUNT} columns")


def check_mapping(mapping: Mapping, fields: Sequence[FieldDefinition]) -> None:
    column_limits = {field.name: MAX_COLUMN_COUNT if field.is_repeatable else 1 for field in fields}
    for name in filter(None, mapping):
        if mapping.count(name) > (limit := column_limits.get(name, 0)):
            message = f"mapping has {mapping.count(name)} columns for field={name}, expected at most {limit}"
            raise RuleError("invalid_input", message, field="mapping")
