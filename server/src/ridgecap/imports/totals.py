"""Totalling a file's quote lines, and comparing the result with the file's own total rows."""

from collections.abc import Sequence
from decimal import Decimal

from ridgecap.common.money import CENT, round_money
from ridgecap.imports.definition import ParseSettings
from ridgecap.imports.parsing.numbers import NumberReader
from ridgecap.imports.rows import Row
from ridgecap.imports.schemas import FileTotal, ImportField, ImportTotals, RowReason
from ridgecap.quotes.models import LineKind


def build_totals(rows: Sequence[Row], settings: ParseSettings) -> ImportTotals:
    # A failed or skipped row has no values.
    amounts = [calculate_line_amount(row) for row in rows if row.values]
    total = round_money(sum(amounts, Decimal(0)))
    file_totals = list_file_totals(rows, settings)
    # Each amount in a CSV file is rounded for display.
    tolerance = CENT * len(amounts)
    has_mismatch = bool(file_totals) and all(
        abs(total - expected) > tolerance for expected in list_expected_totals(file_totals, settings)
    )
    return ImportTotals(amount=total, mismatched_file_total=file_totals[-1] if has_mismatch else None)


def calculate_line_amount(row: Row) -> Decimal:
    amount = Decimal(row.values[ImportField.QTY]) * Decimal(row.values[ImportField.UNIT_PRICE])
    return -amount if row.values.get(ImportField.KIND) == LineKind.CREDIT else amount


def list_file_totals(rows: Sequence[Row], settings: ParseSettings) -> list[FileTotal]:
    numbers = NumberReader(rows, settings)
    total_rows = (row for row in rows if any(message.reason is RowReason.TOTAL for message in row.messages))
    return [
        FileTotal(row_number=row.number, amount=round_money(amount))
        for row in total_rows
        if (amount := numbers.peek_amount(row))
    ]


def list_expected_totals(file_totals: Sequence[FileTotal], settings: ParseSettings) -> list[Decimal]:
    """A file ends with a grand total or has only subtotals, and either can precede the added tax."""
    amounts = [file_totals[-1].amount, sum((total.amount for total in file_totals), Decimal(0))]
    return [*amounts, *(amount * (100 + settings.added_tax_rate) / 100 for amount in amounts)]
