"""Guessing whether a sheet's prices exclude tax."""

import re

from ridgecap.imports.headers import MAX_HEADER_LENGTH, excludes_tax, normalize_header
from ridgecap.imports.parsing.numbers import PRICE_FIELDS
from ridgecap.imports.parsing.outline import TAX_WORD
from ridgecap.imports.reading.sheet import SheetRow
from ridgecap.imports.table import Table

# "All prices exclude GST" is about the sheet. "Rock is charged at $90 + GST" is about one item.
SHEET_NOTE = re.compile(r"\W*((note|nb)\W+)?(all )?(prices|pricing|rates|amounts)\b|.*\bprice ?list\b")


def has_prices_without_tax(table: Table) -> bool:
    """The first price header that names the tax decides. Without one, a note in the sheet does."""
    headers = (column.header for field in PRICE_FIELDS for column in table.columns if column.field is field)
    for header in headers:
        if TAX_WORD.search(normalize_header(header)):
            return excludes_tax(header)
    return any(column.field in PRICE_FIELDS for column in table.columns) and any(map(is_tax_note, table.rows))


def is_tax_note(row: SheetRow) -> bool:
    if len(row.cells) - row.cells.count("") != 1:
        return False
    text = row.list_texts()[0][:MAX_HEADER_LENGTH].lower()
    return bool(SHEET_NOTE.match(text)) and excludes_tax(text)
