"""Display formats for documents. Templates receive text, since Typst reads JSON decimals as floats."""

from datetime import date, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

import phonenumbers

from ridgecap.common.money import round_money

TAX_NAME_BY_COUNTRY = {"AU": "GST", "NZ": "GST", "SG": "GST", "GB": "VAT", "IE": "VAT", "ZA": "VAT"}


def format_amount(amount: Decimal) -> str:
    return f"{round_money(amount):,f}".replace("-", "\N{MINUS SIGN}")


def format_number(number: Decimal) -> str:
    """Omit trailing zeros: 1.500 becomes "1.5"."""
    return f"{number.normalize():,f}"


def format_job_number(number: int) -> str:
    return f"J-{number:04}"


def format_date(value: date) -> str:
    return f"{value.day} {value:%B %Y}"


def format_instant(instant: datetime, timezone: str) -> str:
    """Return "15 March 2027 at 09:00 AEDT"."""
    local_time = instant.astimezone(ZoneInfo(timezone))
    return f"{format_date(local_time)} at {local_time:%H:%M %Z}"


def format_phone(e164_phone: str, country: str) -> str:
    """Format `e164_phone` as it is dialled from `country`."""
    return phonenumbers.format_out_of_country_calling_number(phonenumbers.parse(e164_phone), country)


def get_tax_name(country: str) -> str:
    return TAX_NAME_BY_COUNTRY.get(country, "tax")
