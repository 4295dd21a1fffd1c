"""What the CSV and XLSX readers produce, and the limits that they share."""

import re
import unicodedata
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from ridgecap.common.errors import RuleError

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 200
# Bounds the time spent on blank rows and columns, which the limits above do not count.
MAX_SCANNED_CELL_COUNT = 5_000_000

INVISIBLE_CHARACTERS = re.compile(
    "[\x00-\x08\x0e-\x1f\x7f\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]"
)
# Stands for a formula whose result the workbook does not store.
UNCALCULATED_FORMULA = "#FORMULA!"

# A blank cell is "". Only a workbook has typed cells.
Cell = str | Decimal | date


@dataclass(frozen=True, slots=True)
class SheetRow:
    number: int
    cells: list[Cell]
    has_unbalanced_quotes: bool = False

    def list_texts(self) -> list[str]:
        return [format_cell(cell) for cell in self.cells if cell != ""]


@dataclass(frozen=True)
class Sheet:
    # None for a CSV file.
    name: str | None
    # Yields the rows that are not blank.
    iterate_rows: Callable[[], Iterator[SheetRow]]
    # Samples of the text whose encoding was assumed.
    uncertain_words: Sequence[str] = ()


class FileError(RuleError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(code, message, field="file")


def clean_text(text: str) -> str:
    if text.isascii() and text.isprintable():
        return text.strip()
    visible_text = INVISIBLE_CHARACTERS.sub("", text).replace("\xa0", " ").replace("\r\n", "\n")
    return unicodedata.normalize("NFC", visible_text).strip()


def format_cell(cell: Cell) -> str:
    return f"{cell:f}" if isinstance(cell, Decimal) else str(cell)
