"""Reading dates, whichever of day and month a file puts first."""

import re
import time
from collections.abc import Iterable
from contextlib import suppress
from datetime import date, timedelta
from functools import lru_cache

from ridgecap.imports.rows import Row
from ridgecap.imports.schemas import ImportField, RowReason

MAX_DATE_LENGTH = 50
# An unformatted date cell holds the days since Excel's epoch. These cover 2009 to 2064.
SERIAL_PATTERN = re.compile(r"[45]\d{4}(\.\d+)?")
SERIAL_EPOCH = date(1899, 12, 30)
MONTH_FIRST_COUNTRIES = {"US"}
UNAMBIGUOUS_FORMATS = ("%Y %m %d", "%d %b %Y", "%d %b %y", "%b %d %Y")
DAY_FIRST_FORMATS = ("%d %m %Y", "%d %m %y")
MONTH_FIRST_FORMATS = ("%m %d %Y", "%m %d %y")
# A weekday, a time of day, an ordinal suffix, and the letters of a month name after its third.
IGNORED_PARTS = re.compile(
    r"^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|[t ]\d{1,2}:\d\d.*|(?<=\d)(st|nd|rd|th)|(?<=[a-z]{3})[a-z]+"
)


@lru_cache(maxsize=4096)
def parse_date(text: str, formats: tuple[str, ...]) -> date | None:
    words = " ".join(re.findall(r"\w+", IGNORED_PARTS.sub("", text.lower())))
    for date_format in formats:
        with suppress(ValueError):
            return date(*time.strptime(words, date_format)[:3])
    return None


def parse_numeric_date(text: str) -> dict[tuple[str, ...], date]:
    """Return the date under each order of day and month for which it is valid."""
    orders = (DAY_FIRST_FORMATS, MONTH_FIRST_FORMATS)
    return {order: value for order in orders if (value := parse_date(text[:MAX_DATE_LENGTH], order))}


class DateReader:
    """Reads "01/02/2027" as the column's other dates are written, or else as the company's country does."""

    def __init__(self, rows: Iterable[Row], field: ImportField, country: str) -> None:
        texts = {str(cell.value) for row in rows for cell in row.cells.get(field, [])}
        readings = map(parse_numeric_date, texts)
        orders = {order for values in readings if len(values) == 1 for order in values}
        self.field = field
        self.column_order = orders.pop() if len(orders) == 1 else None
        self.country_order = MONTH_FIRST_FORMATS if country in MONTH_FIRST_COUNTRIES else DAY_FIRST_FORMATS

    def read_date(self, row: Row) -> date | None:
        """Return None if the cell is blank or is not a date."""
        text = str(row.read_cell(self.field))[:MAX_DATE_LENGTH]
        if SERIAL_PATTERN.fullmatch(text):
            return SERIAL_EPOCH + timedelta(days=int(float(text)))
        values = parse_numeric_date(text)
        if len(set(values.values())) < 2:
            return next(iter(values.values()), None) or parse_date(text, UNAMBIGUOUS_FORMATS)
        if self.column_order is None:
            row.add_message(RowReason.ASSUMED_FORMAT, self.field, text)
        return values[self.column_order or self.country_order]
