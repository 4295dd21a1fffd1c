from decimal import ROUND_HALF_UP, Decimal

CENT = Decimal("0.01")
MAX_AMOUNT = Decimal("999999999.99")


def round_money(amount: Decimal) -> Decimal:
    # A negative zero, which -0.004 and -64 * 0 round to, would be written as "-0.00".
    return amount.quantize(CENT, rounding=ROUND_HALF_UP) or Decimal("0.00")


def calculate_included_tax(total: Decimal, tax_rate: Decimal) -> Decimal:
    """Return the tax part of a tax-inclusive `total`. `tax_rate` is a percentage."""
    return round_money(total * tax_rate / (100 + tax_rate))
