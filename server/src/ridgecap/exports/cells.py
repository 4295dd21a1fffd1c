"""Formatting values as CSV cells that a spreadsheet reads with the right type."""

import re
from datetime import datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

FORMULA_PATTERN = re.compile(r"[\t\r]|\s*[=+\-@]")
# Excel drops leading zeros, and shows 12 or more digits in scientific notation.
LOSSY_NUMBER_PATTERN = re.compile(r"0\d+|\d{12,}")


def escape_text(text: str) -> str:
    """Prefix an apostrophe to text that a spreadsheet would evaluate or alter."""
    return f"'{text}" if FORMULA_PATTERN.match(text) or LOSSY_NUMBER_PATTERN.fullmatch(text) else text


def format_cell(value: object, timezone: ZoneInfo) -> str:
    match value:
        case None:
            return ""
        case bool():
            return "TRUE" if value else "FALSE"
        case int() | float() | Decimal():
            return str(value)
        case datetime():
            # Excel reads a timestamp that has a UTC offset as text.
            return value.astimezone(timezone).strftime("%Y-%m-%d %H:%M:%S")
        case list():
            return escape_text("\n".join(map(str, value)))
        case _:
            return escape_text(str(value))
