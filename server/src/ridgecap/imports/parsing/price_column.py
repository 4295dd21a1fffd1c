"""Recognising a column that can hold either unit prices or line totals."""

import re
from collections.abc import Sequence

from ridgecap.imports.headers import normalize_header
from ridgecap.imports.parsing.numbers import PRICE_FIELDS
from ridgecap.imports.rows import Row
from ridgecap.imports.schemas import ImportColumn, ImportField

EXPLICIT_HEADER = re.compile(r"unit|total|\b(rate|each|per|extension)\b")


def find_ambiguous_price_column(columns: Sequence[ImportColumn], rows: Sequence[Row]) -> int | None:
    """Return the index of the only price column, if its header allows both readings and they differ."""
    indexes = [index for index, column in enumerate(columns) if column.field in PRICE_FIELDS]
    if len(indexes) != 1 or EXPLICIT_HEADER.search(normalize_header(columns[indexes[0]].header)):
        return None
    return indexes[0] if any(row.values.get(ImportField.QTY, "1") != "1" for row in rows) else None
