"""Recognising a heading that carries its section's subtotal. It has the same cells as a lump-sum item."""

from collections.abc import Sequence
from dataclasses import replace
from decimal import Decimal

from ridgecap.common.money import CENT
from ridgecap.imports.parsing.numbers import NumberReader
from ridgecap.imports.rows import Row, RowError
from ridgecap.imports.schemas import ImportField

MEASUREMENT_FIELDS = {ImportField.QTY, ImportField.UNIT, ImportField.UNIT_PRICE}


def find_subtotal_row_numbers(rows: Sequence[Row], numbers: NumberReader) -> set[int]:
    """Return each lump-sum row whose amount is the sum of the measured rows directly below it."""
    row_numbers = set()
    amounts_below: list[Decimal] = []
    for row in reversed(rows):
        if ImportField.DESCRIPTION not in row.cells:
            amounts_below = []
            continue
        amount = read_amount(row, numbers)
        if not MEASUREMENT_FIELDS.isdisjoint(row.cells):
            amounts_below.append(amount)
            continue
        # Each amount in a CSV file is rounded for display.
        if amount and abs(amount - sum(amounts_below)) <= CENT * len(amounts_below):
            row_numbers.add(row.number)
        amounts_below = []
    return row_numbers


def read_amount(row: Row, numbers: NumberReader) -> Decimal:
    """Read a copy of `row`, because `parse_line` reports the cell's messages and errors."""
    try:
        return numbers.read_number(replace(row, messages=[]), ImportField.LINE_TOTAL) or Decimal(0)
    except RowError:
        return Decimal(0)
