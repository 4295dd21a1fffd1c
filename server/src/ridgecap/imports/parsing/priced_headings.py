"""Recognising a heading that carries its section's subtotal. It has the same cells as a lump-sum item."""

from collections.abc import Sequence
from dataclasses import replace
from decimal import Decimal
from itertools import accumulate
from typing import NamedTuple

from ridgecap.common.money import CENT
from ridgecap.imports.parsing.numbers import NumberReader
from ridgecap.imports.parsing.outline import skip_if_total
from ridgecap.imports.rows import Row
from ridgecap.imports.schemas import ImportField

QUANTITY_FIELDS = {ImportField.QTY, ImportField.UNIT}
MEASUREMENT_FIELDS = {*QUANTITY_FIELDS, ImportField.UNIT_PRICE}
# Keeps the search linear in the number of rows.
MAX_SECTION_ROW_COUNT = 100


class PricedHeadings(NamedTuple):
    row_numbers: set[int]
    # False if the rows can be items that equal the rows below them by coincidence.
    is_certain: bool


def find_priced_headings(rows: Sequence[Row], numbers: NumberReader) -> PricedHeadings:
    if all(QUANTITY_FIELDS.isdisjoint(row.cells) for row in rows):
        return find_headings_of_lump_sums(rows, numbers)
    return find_headings_of_measured_rows(rows, numbers)


def find_headings_of_measured_rows(rows: Sequence[Row], numbers: NumberReader) -> PricedHeadings:
    """Find each lump-sum row whose amount is the sum of the measured rows directly below it."""
    row_numbers = set()
    amounts_below: list[Decimal] = []
    for row in reversed(rows):
        if ImportField.DESCRIPTION not in row.cells:
            amounts_below = []
            continue
        amount = numbers.peek_amount(row) if ImportField.LINE_TOTAL in row.cells else Decimal(0)
        if not MEASUREMENT_FIELDS.isdisjoint(row.cells):
            amounts_below.append(amount)
            continue
        if amount and equals_subtotal(amount, sum(amounts_below, Decimal(0)), len(amounts_below)):
            row_numbers.add(row.number)
        amounts_below = []
    return PricedHeadings(row_numbers, is_certain=len(row_numbers) > 1)


def find_headings_of_lump_sums(rows: Sequence[Row], numbers: NumberReader) -> PricedHeadings:
    """Round amounts often add up by coincidence, so certainty needs sections that cover the whole sheet."""
    priced_rows = [
        row for row in rows if numbers.peek_amount(row) and not skip_if_total(replace(row, messages=[]))
    ]
    amounts = [numbers.peek_amount(row) for row in priced_rows]
    section_sizes = [count_section_rows(amounts, index) for index in range(len(amounts))]
    # Two equal amounts in a row are no evidence of headings.
    if max(section_sizes, default=0) < 2:
        return PricedHeadings(set(), is_certain=False)
    indexes = list_covering_heading_indexes(section_sizes)
    is_certain = len(indexes) > 1 and any(section_sizes[index] > 1 for index in indexes)
    if not is_certain:
        indexes = [index for index, size in enumerate(section_sizes) if size]
    return PricedHeadings({priced_rows[index].number for index in indexes}, is_certain)


def count_section_rows(amounts: Sequence[Decimal], heading_index: int) -> int:
    """Return how many of the amounts after `heading_index` add up to its amount, or 0."""
    start_index = heading_index + 1
    subtotals = accumulate(amounts[start_index : start_index + MAX_SECTION_ROW_COUNT])
    for row_count, subtotal in enumerate(subtotals, start=1):
        if equals_subtotal(amounts[heading_index], subtotal, row_count):
            return row_count
    return 0


def list_covering_heading_indexes(section_sizes: Sequence[int]) -> list[int]:
    """Return the headings of consecutive sections, or [] if any row is outside them."""
    indexes = []
    index = 0
    while index < len(section_sizes):
        if not section_sizes[index]:
            return []
        indexes.append(index)
        index += section_sizes[index] + 1
    return indexes


def equals_subtotal(amount: Decimal, subtotal: Decimal, row_count: int) -> bool:
    # Each amount in a CSV file is rounded for display.
    return abs(amount - subtotal) <= CENT * row_count
