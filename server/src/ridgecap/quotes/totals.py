from collections.abc import Iterable
from decimal import Decimal

from ridgecap.common.money import round_money
from ridgecap.quotes.models import QuoteItem


def calculate_subtotal(items: Iterable[QuoteItem]) -> Decimal:
    """Sum the exact products and round once, so that line rounding does not accumulate."""
    return round_money(sum((item.qty * item.unit_price for item in items), Decimal(0)))


def calculate_total(subtotal: Decimal, discount: Decimal) -> Decimal:
    return max(Decimal("0.00"), subtotal - discount)
