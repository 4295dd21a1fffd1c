"""The inputs of `pdf/templates/line_table.typ`."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import count

from ridgecap.pdf.formatting import format_amount, format_number
from ridgecap.quotes.lines import group_by_section
from ridgecap.quotes.models import LineKind
from ridgecap.quotes.totals import Line, calculate_subtotal


@dataclass(frozen=True)
class LineRow:
    number: int
    kind: LineKind
    description: str
    qty: str
    unit: str
    unit_price: str | None
    amount: str | None


@dataclass(frozen=True)
class LineSection:
    name: str
    subtotal: str | None
    rows: list[LineRow]


@dataclass(frozen=True)
class LineTable:
    sections: list[LineSection]
    allowances: list[LineRow]
    has_prices: bool
    has_rounding_difference: bool


def build_line_table(lines: Sequence[Line], *, has_prices: bool = True) -> LineTable:
    """Without `has_prices`, only allowances have amounts: a section subtotal could reveal a line's price."""
    numbers = count(1)
    sections = [
        LineSection(
            name=name,
            subtotal=format_amount(calculate_subtotal(section_lines)) if has_prices else None,
            rows=[build_row(line, next(numbers), has_prices=has_prices) for line in section_lines],
        )
        for name, section_lines in group_by_section(lines).items()
    ]
    return LineTable(
        sections=sections,
        allowances=[row for section in sections for row in section.rows if row.kind.is_allowance],
        has_prices=has_prices,
        has_rounding_difference=has_prices
        and any(map(has_rounding_difference, [lines, *group_by_section(lines).values()])),
    )


def build_row(line: Line, number: int, *, has_prices: bool) -> LineRow:
    is_priced = has_prices or line.kind.is_allowance
    return LineRow(
        number=number,
        kind=line.kind,
        description=line.description,
        qty=format_number(line.qty),
        unit=line.unit,
        unit_price=format_amount(line.unit_price) if is_priced else None,
        amount=format_amount(calculate_subtotal([line])) if is_priced else None,
    )


def has_rounding_difference(lines: Sequence[Line]) -> bool:
    return sum(calculate_subtotal([line]) for line in lines) != calculate_subtotal(lines)
