"""A row's cells by field, and what the import has decided about it."""

import re
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from dataclasses import field as dataclass_field
from datetime import date
from statistics import mode
from typing import NamedTuple, TypeVar

from ridgecap.imports.reading.sheet import UNCALCULATED_FORMULA, Cell, SheetRow, format_cell
from ridgecap.imports.schemas import ImportField, RowMessage, RowOutcome, RowReason
from ridgecap.imports.table import Table

SHORT_TEXT_LIMIT = 200
MAX_EXCERPT_LENGTH = 120
FORMULA_ERROR = re.compile(r"#(REF!|N/A|VALUE!|DIV/0!|NAME\?|NUM!|NULL!|SPILL!|CALC!|ERROR!|#{3,})")
# What people type in place of a missing value.
PLACEHOLDERS = {"-", "--", "\N{EN DASH}", "\N{EM DASH}", "?", "n/a", "na", "none", "null", "unknown"}

ParsedT = TypeVar("ParsedT")


class RowError(Exception):
    """Fails one row. The other rows still import."""

    def __init__(self, reason: RowReason, field: ImportField | None = None, value: Cell = "") -> None:
        super().__init__(f"the row failed with reason={reason}, field={field}")
        self.reason = reason
        self.field = field
        self.value = value


class MappedCell(NamedTuple):
    header: str
    value: Cell


@dataclass(slots=True)
class Row:
    number: int
    # The text of every cell that is not blank, mapped or not.
    texts: list[str]
    cells: dict[ImportField, list[MappedCell]]
    outcome: RowOutcome = RowOutcome.CREATED
    values: dict[ImportField, str] = dataclass_field(default_factory=dict)
    messages: list[RowMessage] = dataclass_field(default_factory=list)

    @property
    def text(self) -> str:
        return " · ".join(self.texts)[:MAX_EXCERPT_LENGTH]

    def list_cells(self, field: ImportField) -> list[MappedCell]:
        cells = self.cells.get(field, [])
        for _, value in cells:
            if not isinstance(value, str) or not value.startswith("#"):
                continue
            if value == UNCALCULATED_FORMULA:
                raise RowError(RowReason.FORMULA_NOT_CALCULATED, field)
            if FORMULA_ERROR.fullmatch(value):
                raise RowError(RowReason.FORMULA_ERROR, field, value)
        return cells

    def read_cell(self, field: ImportField) -> Cell:
        """Return the field's cell, or "" if it is unmapped, blank or a placeholder."""
        for _, value in self.list_cells(field):
            if not is_placeholder(value):
                return value
        return ""

    def read_text(self, field: ImportField, max_length: int = SHORT_TEXT_LIMIT) -> str:
        """Return the field's cells, joined by commas."""
        if field not in self.cells:
            return ""
        values = [value for _, value in self.list_cells(field)]
        for value in values:
            # Excel converts codes such as "3-12" to dates.
            if isinstance(value, date):
                self.add_message(RowReason.DATE_CELL, field, value)
        return check_length(", ".join(map(format_cell, values)), field, max_length)

    def read_optional_text(self, field: ImportField) -> str:
        return "" if self.read_cell(field) == "" else self.read_text(field)

    def add_message(self, reason: RowReason, field: ImportField | None = None, value: Cell = "") -> None:
        excerpt = format_cell(value)[:MAX_EXCERPT_LENGTH]
        self.messages.append(RowMessage(reason=reason, field=field, value=excerpt))

    def report_values(self, values: dict[ImportField, Cell | None]) -> None:
        self.values |= {
            field: format_cell(value) for field, value in values.items() if value is not None and value != ""
        }

    def mark_skipped(self, reason: RowReason) -> None:
        self.outcome = RowOutcome.SKIPPED
        self.add_message(reason)

    def mark_failed(self, reason: RowReason, field: ImportField | None = None, value: Cell = "") -> None:
        self.outcome, self.values, self.messages = RowOutcome.FAILED, {}, []
        self.add_message(reason, field, value)

    def mark_existing(self, earlier_row_number: int | None = None) -> None:
        self.outcome, self.messages = RowOutcome.EXISTING, []
        if earlier_row_number:
            self.add_message(RowReason.REPEATED_ROW, value=str(earlier_row_number))

    def mark_repeated(self, earlier_row: "Row") -> None:
        """Handle a second row for the record that `earlier_row` already describes."""
        if self.values == earlier_row.values:
            self.mark_existing(earlier_row.number)
        else:
            self.mark_failed(RowReason.CONFLICTING_ROW, value=str(earlier_row.number))


def is_placeholder(cell: Cell) -> bool:
    return isinstance(cell, str) and cell.lower() in PLACEHOLDERS


def check_length(text: str, field: ImportField, max_length: int = SHORT_TEXT_LIMIT) -> str:
    if len(text) > max_length:
        raise RowError(RowReason.TOO_LONG, field, str(max_length))
    return text


def require_text(text: str, field: ImportField) -> str:
    if not text:
        raise RowError(RowReason.REQUIRED, field)
    return text


def parse_each_row(rows: Iterable[Row], parse_row: Callable[[Row], ParsedT | None]) -> list[ParsedT]:
    """`parse_row` returns None for a row that it skips, and raises RowError for a row that fails."""
    results = []
    for row in rows:
        try:
            if result := parse_row(row):
                results.append(result)
        except RowError as error:
            row.mark_failed(error.reason, error.field, error.value)
    return results


def build_rows(table: Table) -> list[Row]:
    """Map every row's cells to fields, and settle the rows that no import kind can use."""
    header = table.header_row
    is_csv = table.sheet_index is None
    usual_cell_count = mode(len(row.cells) for row in table.rows)
    rows = []
    for sheet_row in table.rows:
        row = Row(sheet_row.number, sheet_row.list_texts(), map_cells(table, sheet_row))
        if header and row.number < header.number:
            row.mark_skipped(RowReason.TITLE)
        elif header and sheet_row.cells == header.cells:
            row.mark_skipped(RowReason.HEADER)
        elif sheet_row.has_unbalanced_quotes:
            row.mark_failed(RowReason.UNBALANCED_QUOTES)
        elif header and is_csv and has_extra_cells(sheet_row, len(header.cells), usual_cell_count):
            row.mark_failed(RowReason.EXTRA_CELLS)
        rows.append(row)
    return rows


def map_cells(table: Table, row: SheetRow) -> dict[ImportField, list[MappedCell]]:
    cells: dict[ImportField, list[MappedCell]] = {}
    for column, cell in zip(table.columns, row.cells, strict=False):
        if column.field and cell != "":
            cells.setdefault(column.field, []).append(MappedCell(column.header, cell))
    return cells


def has_extra_cells(row: SheetRow, header_cell_count: int, usual_cell_count: int) -> bool:
    """An unquoted delimiter shifts the cells after it, even if the cell pushed past the header is blank."""
    extra_cells = row.cells[header_cell_count:]
    return any(extra_cells) or (bool(extra_cells) and len(row.cells) > usual_cell_count)
