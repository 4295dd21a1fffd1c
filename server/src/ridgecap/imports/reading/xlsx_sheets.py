import io
import re
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime
from decimal import Decimal
from functools import cache, partial
from typing import Any
from zipfile import ZipFile

from openpyxl import Workbook, load_workbook
from openpyxl.cell.read_only import ReadOnlyCell

from ridgecap.imports.reading.sheet import (
    MAX_SCANNED_CELL_COUNT,
    UNCALCULATED_FORMULA,
    Cell,
    FileError,
    Sheet,
    SheetRow,
    clean_text,
)

MAX_EXPANDED_BYTES = 50 * 1024 * 1024
FORMULA_TAG = re.compile(rb"[<:]f[\s/>]")
ZERO_PADDED_FORMAT = re.compile("00+")

WorkbookLoader = Callable[[], Workbook]


def list_xlsx_sheets(content: bytes) -> list[Sheet]:
    """Return the visible worksheets."""
    with refuse_unreadable_workbook():
        check_archive(content)
        # openpyxl reads either the stored results of formulas or the formulas, never both.
        load = partial(load_workbook, read_only=True, keep_links=False)
        load_values = cache(lambda: load(io.BytesIO(content), data_only=True))
        load_formulas = (
            cache(lambda: load(io.BytesIO(content), data_only=False)) if has_formulas(content) else None
        )
        return [
            Sheet(worksheet.title, partial(iterate_rows, load_values, load_formulas, worksheet.title))
            for worksheet in load_values().worksheets
            if worksheet.sheet_state == "visible"
        ]


@contextmanager
def refuse_unreadable_workbook() -> Iterator[None]:
    try:
        yield
    except FileError:
        raise
    except Exception as error:
        # zipfile, zlib, the XML parser and openpyxl raise unrelated exception types for a damaged file.
        raise FileError(
            "import_damaged_file", f"reading the workbook raised {type(error).__name__}"
        ) from error


def check_archive(content: bytes) -> None:
    with ZipFile(io.BytesIO(content)) as archive:
        if "xl/workbook.xml" not in archive.namelist():
            raise FileError("import_not_spreadsheet", "the ZIP archive has no xl/workbook.xml")
        # zipfile never returns more bytes than an entry declares.
        expanded_size = sum(entry.file_size for entry in archive.infolist())
    if expanded_size > MAX_EXPANDED_BYTES:
        message = f"the workbook expands to {expanded_size} bytes, over {MAX_EXPANDED_BYTES}"
        raise FileError("import_workbook_too_large", message)


def has_formulas(content: bytes) -> bool:
    """Without this check, any formatted blank cell causes a second parse of its sheet."""
    with ZipFile(io.BytesIO(content)) as archive:
        entries = (entry for entry in archive.infolist() if entry.filename.endswith(".xml"))
        return any(FORMULA_TAG.search(archive.read(entry)) for entry in entries)


def iterate_raw_rows(load: WorkbookLoader, sheet_name: str) -> Iterator[tuple[int, tuple[ReadOnlyCell, ...]]]:
    worksheet: Any = load()[sheet_name]
    # Some programs declare a smaller range than they write.
    worksheet.reset_dimensions()
    cell_count = 0
    for number, raw_cells in enumerate(worksheet.iter_rows(), start=1):
        cell_count += len(raw_cells) or 1
        if cell_count > MAX_SCANNED_CELL_COUNT:
            message = f"the sheet spans more than {MAX_SCANNED_CELL_COUNT} cells"
            raise FileError("import_workbook_too_large", message)
        if raw_cells:
            yield number, raw_cells


def iterate_rows(
    load_values: WorkbookLoader, load_formulas: WorkbookLoader | None, sheet_name: str
) -> Iterator[SheetRow]:
    formula_rows = iterate_raw_rows(load_formulas, sheet_name) if load_formulas else None
    with refuse_unreadable_workbook():
        for number, raw_cells in iterate_raw_rows(load_values, sheet_name):
            cells = [convert_cell(cell) for cell in raw_cells]
            if formula_rows is not None and any(map(lacks_value, raw_cells)):
                formula_cells = next(row for row_number, row in formula_rows if row_number == number)
                for index, cell in enumerate(raw_cells):
                    if lacks_value(cell) and formula_cells[index].data_type == "f":
                        cells[index] = UNCALCULATED_FORMULA
            while cells and cells[-1] == "":
                cells.pop()
            if cells:
                yield SheetRow(number, cells)


def lacks_value(cell: object) -> bool:
    """Whether `cell` is stored without a value: a formatted blank, or a formula that was never calculated."""
    return isinstance(cell, ReadOnlyCell) and cell.value is None and cell.data_type == "n"


def convert_cell(cell: ReadOnlyCell) -> Cell:
    match cell.value:
        case None:
            return ""
        case bool(value):
            return str(value).upper()
        case int(value) | float(value):
            return convert_number(value, cell.number_format or "")
        case datetime() as value:
            return value.date()
        case value:
            return clean_text(str(value).replace("_x000D_", ""))


def convert_number(value: float, number_format: str) -> Cell:
    # Excel keeps 15 significant digits. The rest is binary rounding error.
    number = Decimal(f"{value:.15g}")
    if not number.is_finite():
        return "#NUM!"
    if "%" in number_format:
        return f"{(number * 100).normalize():f}%"
    if ZERO_PADDED_FORMAT.fullmatch(number_format):
        return f"{number:f}".zfill(len(number_format))
    return number
