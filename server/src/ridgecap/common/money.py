from decimal import ROUND_HALF_UP, Decimal

CENT = Decimal("0.01")
MAX_AMOUNT = Decimal("999999999.99")


def round_money(amount: Decimal) -> Decimal:
    return amount.quantize(CENT, rounding=ROUND_HALF_UP)


def calculate_included_tax(total: Decimal, tax_rate: Decimal) -> Decimal:
    """Return the tax part of a tax-inclusive `total`. `tax_rate` is a percentage."""
    return round_money(total * tax_rate / (100 + tax_rate))
