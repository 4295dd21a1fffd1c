from datetime import UTC, date, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

import pytest

from ridgecap.exports.cells import format_cell

MELBOURNE = ZoneInfo("Australia/Melbourne")


@pytest.mark.parametrize("text", ["=1+1", "+61412345678", "-5", "@SUM(A1)", "\tcell", "\rcell", " =1+1"])
def test_text_that_starts_like_a_formula_stays_text(text):
    assert format_cell(text, MELBOURNE) == f"'{text}"


@pytest.mark.parametrize("text", ["004085616", "123456789012"])
def test_digits_that_a_spreadsheet_would_alter_stay_text(text):
    assert format_cell(text, MELBOURNE) == f"'{text}"


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        (Decimal("-1250.50"), "-1250.50"),
        (-37.8136, "-37.8136"),
        (-3, "-3"),
        (True, "TRUE"),
        (None, ""),
        ("2400 x 1200 = 2.88 m²", "2400 x 1200 = 2.88 m²"),
        (["=Slab", "Frame"], "'=Slab\nFrame"),
        (date(2027, 3, 15), "2027-03-15"),
        (datetime(2027, 3, 14, 22, tzinfo=UTC), "2027-03-15 09:00:00"),
    ],
)
def test_value_is_formatted_for_its_type(value, expected):
    assert format_cell(value, MELBOURNE) == expected
