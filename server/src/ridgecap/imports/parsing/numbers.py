"""Reading prices and quantities, whichever decimal separator a file uses."""

import re
from collections.abc import Iterable
from dataclasses import replace
from decimal import ROUND_HALF_UP, Decimal

from ridgecap.common.money import CENT, MAX_AMOUNT, round_money
from ridgecap.imports.definition import ParseSettings
from ridgecap.imports.rows import Row, RowError
from ridgecap.imports.schemas import ImportField, RowReason

PRICE_FIELDS = (ImportField.UNIT_PRICE, ImportField.UPGRADE_PRICE, ImportField.LINE_TOTAL)
NUMBER_FIELDS = (ImportField.QTY, *PRICE_FIELDS)

# By decimal separator. Digit groups have exactly three digits, so "12,75" is never 1275.
DIGIT_PATTERNS = {
    ".": re.compile(r"(\d*|[1-9]\d{0,2}([, ']\d{3})+)(\.\d*)?"),
    ",": re.compile(r"(\d*|[1-9]\d{0,2}([. ']\d{3})+)(,\d*)?"),
}
NUMBER_PARTS = re.compile(
    r"(?P<prefix>\D{0,12}?)(?P<digits>[.,]?\d([\d., ']{0,40}\d)?\.?)(?P<suffix>\D{0,12})"
)
EQUIVALENT_CHARACTERS = str.maketrans("\u2212\u2013\u2019\u202f\u2009\uff0e", "--'  .")
SCIENTIFIC_NOTATION = re.compile(r"-?\d([.,]\d+)?E[-+]?\d+", re.IGNORECASE)
NEGATIVE_AFFIX = re.compile(r"\((.*)\)|(.*?)(?:-|\(\)|CR$)(.*)")
# Excel's accounting format shows zero as "$ -".
ZERO_PRICE = re.compile(r"[$£€] *-|incl?\.?|included|standard|std|nil|free|no charge|n/c", re.IGNORECASE)
CURRENCY_MARK = re.compile(r"[A-Z]{0,3}\$(AUD|NZD|USD|CAD)?|[£€¥₹]|AUD|NZD|USD|CAD|GBP|EUR|SGD|ZAR")
CURRENCY_BY_SYMBOL = {"£": "GBP", "€": "EUR", "¥": "CNY", "₹": "INR"}


def parse_digits(digits: str) -> dict[str, Decimal]:
    """Return the value of `digits` under each decimal separator for which it is well formed."""
    return {
        separator: Decimal(re.sub(rf"[^\d{separator}]", "", digits).replace(",", "."))
        for separator, pattern in DIGIT_PATTERNS.items()
        if pattern.fullmatch(digits)
    }


def split_number(text: str) -> re.Match[str] | None:
    return NUMBER_PARTS.fullmatch(text.translate(EQUIVALENT_CHARACTERS))


def find_decimal_separators(rows: Iterable[Row]) -> set[str]:
    """Return the separators of the numbers that can be read in only one way."""
    cells = {cell.value for row in rows for field in NUMBER_FIELDS for cell in row.cells.get(field, [])}
    matches = (split_number(cell) for cell in cells if isinstance(cell, str))
    readings = (parse_digits(match["digits"]) for match in matches if match)
    return {separator for values in readings if len(values) == 1 for separator in values}


def round_number(row: Row, field: ImportField, number: Decimal, precision: Decimal) -> Decimal:
    rounded_number = number.quantize(precision, ROUND_HALF_UP)
    if rounded_number != number:
        row.add_message(RowReason.ROUNDED, field, number)
    return rounded_number


def check_not_scientific(text: str, field: ImportField) -> None:
    """Excel writes "1.25E+03" to a CSV file in place of 1250.50, so the other digits are lost."""
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise RowError(RowReason.SCIENTIFIC_NOTATION, field, text)


def check_magnitude(number: Decimal, field: ImportField) -> Decimal:
    if abs(number) > MAX_AMOUNT:
        raise RowError(RowReason.NUMBER_TOO_LARGE, field, number)
    return number


class NumberReader:
    """Reads "1,250" and "1.250" as the file's other numbers are written."""

    def __init__(self, rows: Iterable[Row], settings: ParseSettings) -> None:
        self.settings = settings
        self.decimal_separators = find_decimal_separators(rows)

    def read_number(self, row: Row, field: ImportField) -> Decimal | None:
        cell = row.read_cell(field)
        if cell == "":
            return None
        number = cell if isinstance(cell, Decimal) else self.parse_text(row, field, str(cell))
        return check_magnitude(number, field)

    def peek_amount(self, row: Row) -> Decimal:
        """Return the row's line total, or else its price, or else 0, without reporting on `row`."""
        field = ImportField.LINE_TOTAL if ImportField.LINE_TOTAL in row.cells else ImportField.UNIT_PRICE
        try:
            return self.read_number(replace(row, messages=[]), field) or Decimal(0)
        except RowError:
            return Decimal(0)

    def to_stored_price(self, row: Row, field: ImportField, price: Decimal) -> Decimal:
        """Return `price` in whole cents, including tax."""
        if tax_rate := self.settings.added_tax_rate:
            return check_magnitude(round_money(price * (100 + tax_rate) / 100), field)
        return round_number(row, field, price, CENT)

    def parse_text(self, row: Row, field: ImportField, text: str) -> Decimal:
        if field in PRICE_FIELDS and ZERO_PRICE.fullmatch(text):
            return Decimal(0)
        check_not_scientific(text, field)
        parts = split_number(text)
        values = parse_digits(parts["digits"]) if parts else {}
        if not parts or not values:
            raise RowError(RowReason.INVALID_NUMBER, field, text)
        affix = (parts["prefix"] + parts["suffix"]).replace(" ", "").upper()
        negative = NEGATIVE_AFFIX.fullmatch(affix)
        currency_mark = "".join(negative.groups("")) if negative else affix
        if text.startswith("+"):
            currency_mark = currency_mark.removeprefix("+")
        self.check_currency(currency_mark, field, text)
        number = self.choose_reading(row, field, text, values)
        return -number if negative else number

    def choose_reading(self, row: Row, field: ImportField, text: str, values: dict[str, Decimal]) -> Decimal:
        if len(set(values.values())) == 1:
            return next(iter(values.values()))
        if "$" in text and "," in text:
            return values["."]
        if len(self.decimal_separators) > 1:
            raise RowError(RowReason.AMBIGUOUS_NUMBER, field, text)
        # One mistyped "12,75" is enough evidence for a decimal comma, so that reading is flagged too.
        if self.decimal_separators != {"."}:
            row.add_message(RowReason.ASSUMED_FORMAT, field, text)
        return values[next(iter(self.decimal_separators), ".")]

    def check_currency(self, mark: str, field: ImportField, text: str) -> None:
        if mark in ("", self.settings.currency):
            return
        if not CURRENCY_MARK.fullmatch(mark):
            raise RowError(RowReason.INVALID_NUMBER, field, text)
        # "$", "A$" and "AU$" all abbreviate AUD.
        if not self.settings.currency.startswith(CURRENCY_BY_SYMBOL.get(mark, mark.replace("$", ""))):
            raise RowError(RowReason.OTHER_CURRENCY, field, text)
