"""Reading priced lines, for the price list and for a quote."""

import re
from dataclasses import dataclass
from decimal import Decimal
from functools import lru_cache

from ridgecap.common.money import CENT, round_money
from ridgecap.imports.definition import ParseSettings
from ridgecap.imports.headers import FieldDefinition, match_keyword
from ridgecap.imports.parsing.numbers import NumberReader, check_magnitude, round_number
from ridgecap.imports.parsing.outline import Outline
from ridgecap.imports.parsing.priced_headings import find_priced_headings
from ridgecap.imports.reading.sheet import format_cell
from ridgecap.imports.rows import Row, RowError, parse_each_row, require_text
from ridgecap.imports.schemas import ImportField, RowReason
from ridgecap.quotes.models import LineKind

MAX_DESCRIPTION_LENGTH = 2000
QTY_PRECISION = Decimal("0.001")

DESCRIPTION_FIELD = FieldDefinition(
    ImportField.DESCRIPTION,
    "description itemdescription productdescription descriptionofwork desc itemname productname name "
    "details lineitem product item",
)
UNIT_FIELD = FieldDefinition(ImportField.UNIT, "unit uom unitofmeasure um per units measure")
SECTION_FIELD = FieldDefinition(
    ImportField.SECTION, "section category trade costcentre costcenter group heading"
)
KIND_FIELD = FieldDefinition(ImportField.KIND, "kind linetype itemtype type")
UNIT_PRICE_ALIASES = (
    "unitprice sellprice sellingprice saleprice salesprice clientprice customerprice sell "
    "priceeach priceperunit unitrate rate price unitcost cost"
)

# A unit or a section can name the kind too. As a unit, "pc" means piece.
KIND_KEYWORDS = {
    LineKind.PRIME_COST: "primecost primecosts primecostitem primecostitems pcitem pcitems pcsum",
    LineKind.PROVISIONAL_SUM: "provisionalsum provisionalsums provisional provsum ps",
    LineKind.CREDIT: "credit credits cr deduction deductions",
}
KIND_COLUMN_KEYWORDS = {LineKind.STANDARD: "standard std normal fixed item", LineKind.PRIME_COST: "pc"}
# The parts of a heading such as "4.0 Prime cost allowances (supply only)" that do not name its kind.
SECTION_QUALIFIERS = re.compile(r"^[A-Z][.)] |\d|\(.*\)|\ballowances?\b", re.IGNORECASE)
CREDIT_DESCRIPTION = re.compile(r"less[: ](?!than\b)|deduct\b|credit( for\b| ?[-:\u2013])", re.IGNORECASE)


@dataclass(frozen=True, slots=True)
class ParsedLine:
    row: Row
    code: str
    description: str
    # None in a price list.
    qty: Decimal | None
    unit: str
    unit_price: Decimal
    section: str
    # None if the row does not state one.
    kind: LineKind | None


def parse_lines(rows: list[Row], settings: ParseSettings, *, has_quantities: bool) -> list[ParsedLine]:
    outline = Outline(rows, ImportField.SECTION)
    numbers = NumberReader(rows, settings)
    headings = find_priced_headings(rows, numbers) if has_quantities else None

    def parse_row(row: Row) -> ParsedLine | None:
        if outline.skip_if_not_item(row):
            return None
        if headings and row.number in headings.row_numbers:
            if headings.is_certain:
                outline.start_group(row, row.read_text(ImportField.DESCRIPTION))
                return None
            row.add_message(RowReason.POSSIBLE_TOTAL)
        return parse_line(row, outline.read_group(row), numbers, has_quantities=has_quantities)

    return parse_each_row(rows, parse_row)


def parse_line(row: Row, section: str, numbers: NumberReader, *, has_quantities: bool) -> ParsedLine:
    description = row.read_text(ImportField.DESCRIPTION, MAX_DESCRIPTION_LENGTH)
    require_text(description, ImportField.DESCRIPTION)
    qty, price = None, numbers.read_number(row, ImportField.UNIT_PRICE)
    if has_quantities:
        qty, price = read_quantity_and_price(row, numbers, price)
    if price is None:
        raise RowError(RowReason.REQUIRED, ImportField.UNIT_PRICE)
    line = ParsedLine(
        row=row,
        code=row.read_optional_text(ImportField.CODE),
        description=description,
        qty=qty,
        unit=row.read_optional_text(ImportField.UNIT),
        unit_price=numbers.to_stored_price(row, ImportField.UNIT_PRICE, abs(price)),
        section=section,
        kind=read_kind(row, section, description, is_negative=price < 0),
    )
    row.report_values(
        {
            ImportField.CODE: line.code,
            ImportField.DESCRIPTION: line.description,
            ImportField.QTY: None if qty is None else qty.normalize(),
            ImportField.UNIT: line.unit,
            ImportField.UNIT_PRICE: line.unit_price,
            ImportField.SECTION: line.section,
            ImportField.KIND: line.kind,
        }
    )
    return line


def read_quantity_and_price(
    row: Row, numbers: NumberReader, price: Decimal | None
) -> tuple[Decimal, Decimal | None]:
    """Return a non-negative quantity and a signed price, which agree with the row's total if it has one."""
    qty = numbers.read_number(row, ImportField.QTY)
    total = numbers.read_number(row, ImportField.LINE_TOTAL)
    if qty is None:
        qty = Decimal(1)
        if total is None:
            row.add_message(RowReason.ASSUMED_QTY)
    is_negative = any(number is not None and number < 0 for number in (qty, price, total))
    exact_qty = abs(qty)
    rounded_qty = round_number(row, ImportField.QTY, exact_qty, QTY_PRECISION)
    if total is not None:
        if price is None:
            price = check_magnitude(total / (rounded_qty or 1), ImportField.UNIT_PRICE)
        # A CSV file holds each price as it was displayed, which can be half a cent from the real one.
        if abs(round_money(exact_qty * abs(price)) - abs(total)) > CENT + exact_qty * CENT / 2:
            raise RowError(RowReason.LINE_TOTAL_MISMATCH, ImportField.LINE_TOTAL, total)
    return rounded_qty, -abs(price) if price and is_negative else price


def read_kind(row: Row, section: str, description: str, *, is_negative: bool) -> LineKind | None:
    text = format_cell(row.read_cell(ImportField.KIND))
    kind = match_keyword(text, KIND_COLUMN_KEYWORDS) or match_keyword(text, KIND_KEYWORDS)
    if text and kind is None:
        row.add_message(RowReason.UNKNOWN_KIND, ImportField.KIND, text)
    unit = format_cell(row.read_cell(ImportField.UNIT))
    if kind is None and CREDIT_DESCRIPTION.match(description):
        kind = LineKind.CREDIT
    kind = kind or infer_kind(unit, section)
    if is_negative and kind is not LineKind.CREDIT:
        row.add_message(RowReason.NEGATIVE_AS_CREDIT)
        return LineKind.CREDIT
    return kind


@lru_cache(maxsize=1024)
def infer_kind(unit: str, section: str) -> LineKind | None:
    section_name = SECTION_QUALIFIERS.sub("", section)
    return match_keyword(unit, KIND_KEYWORDS) or match_keyword(section_name, KIND_KEYWORDS)
