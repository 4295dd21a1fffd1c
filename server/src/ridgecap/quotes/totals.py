from collections.abc import Iterable
from decimal import Decimal
from typing import Protocol

from ridgecap.common.errors import RuleError
from ridgecap.common.money import MAX_AMOUNT, round_money
from ridgecap.quotes.models import LineKind


class Line(Protocol):
    """A priced line, as a request, a row or a JSON value."""

    description: str
    qty: Decimal
    unit: str
    unit_price: Decimal
    section: str
    kind: LineKind


def calculate_exact_amount(line: Line) -> Decimal:
    amount = line.qty * line.unit_price
    return -amount if line.kind is LineKind.CREDIT else amount


def calculate_subtotal(lines: Iterable[Line]) -> Decimal:
    """Sum the exact amounts and round once. The result is negative if credits exceed the other lines."""
    return round_money(sum(map(calculate_exact_amount, lines), Decimal(0)))


def calculate_total(subtotal: Decimal, discount: Decimal) -> Decimal:
    return max(Decimal("0.00"), subtotal - discount)


def check_amount_limit(lines: Iterable[Line]) -> None:
    """Credits count as positive, which also bounds every line amount and section subtotal."""
    gross_amount = round_money(sum((line.qty * line.unit_price for line in lines), Decimal(0)))
    if gross_amount > MAX_AMOUNT:
        message = f"the amounts of items sum to {gross_amount}, expected at most {MAX_AMOUNT}"
        raise RuleError("quote_total_too_large", message, field="items")
