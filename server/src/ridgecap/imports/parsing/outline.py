"""Recognising the headings and totals between a sheet's items."""

import re
from collections.abc import Sequence

from ridgecap.common.text import normalize_for_search
from ridgecap.imports.reading.sheet import format_cell
from ridgecap.imports.rows import SHORT_TEXT_LIMIT, Row
from ridgecap.imports.schemas import ImportField, RowReason

TOTAL_WORD = re.compile("(sub)?totals?")
TAX_WORD = re.compile("gst|vat|tax")
# The other words that a total's label can have. "Total station survey" is an item.
FILLER_WORD = re.compile(
    "sub|grand|net|gross|section|page|contract|quote|tender|price|costs?|amount|value|sum|of|for|all|plus"
    r"|items?|rows?|records?|leads?|(in|ex)(c|cl|clu\w+)?"
)
RUNNING_TOTAL = re.compile("(total |balance |amount )?(carried|brought) (forward|fwd|to summary)")
CONTRACT_TOTAL = re.compile("(contract|tender|quoted?) (price|sum|value|amount)")
OUTLINE_NUMBER = re.compile(r"(\d{1,2}(\.0+)?|[A-Z])\.?")
# A row with one of these is an item, whatever its label says.
ITEM_FIELDS = {ImportField.UNIT, ImportField.HEX, ImportField.EMAIL}
LABEL_FIELDS = (ImportField.DESCRIPTION, ImportField.NAME)
HEADING_FIELDS = {*LABEL_FIELDS, ImportField.CODE, ImportField.SECTION, ImportField.CATEGORY}


def list_words(text: str) -> list[str]:
    return re.findall(r"[^\W\d_]+", normalize_for_search(text))


def list_label_words(row: Row) -> list[str]:
    """Return the words of the row's description or name, or else of its first cell that has any."""
    labels = [format_cell(cell.value) for field in LABEL_FIELDS for cell in row.cells.get(field, [])]
    return next(filter(None, map(list_words, [*labels, *row.texts])), [])


def skip_if_total(row: Row, group_name: str = "") -> bool:
    """Skip a row such as "Subtotal", "Total site costs" or "GST 10%", and return whether it was one."""
    if not ITEM_FIELDS.isdisjoint(row.cells) and any(field in row.cells for field in LABEL_FIELDS):
        return False
    words = list_label_words(row)
    group_words = list_words(group_name)
    is_label_only = all(
        word in group_words or any(pattern.fullmatch(word) for pattern in (TOTAL_WORD, TAX_WORD, FILLER_WORD))
        for word in words
    )
    if RUNNING_TOTAL.fullmatch(" ".join(words)):
        row.mark_skipped(RowReason.TOTAL)
        return True
    if CONTRACT_TOTAL.fullmatch(" ".join(words)):
        # It can also be the base price, to which the other lines add.
        row.add_message(RowReason.POSSIBLE_TOTAL)
    elif any(map(TOTAL_WORD.fullmatch, words)):
        if is_label_only or "subtotal" in "".join(words):
            row.mark_skipped(RowReason.TOTAL)
            return True
        row.add_message(RowReason.POSSIBLE_TOTAL)
    elif is_label_only and any(map(TAX_WORD.fullmatch, words)):
        row.mark_skipped(RowReason.TAX)
        return True
    return False


def is_section_total(total_row: Row) -> bool:
    """A section continues past a page total, a running total and a tax row."""
    words = list_label_words(total_row)
    return any(map(TOTAL_WORD.fullmatch, words)) and {"page", "carried", "brought"}.isdisjoint(words)


def find_heading(row: Row) -> str | None:
    """Return the text of a row that holds one label, such as "Site costs" or "2.0, Site costs"."""
    if len(row.texts) > 1 and not HEADING_FIELDS.issuperset(row.cells):
        return None
    labels = [text for text in row.texts if not OUTLINE_NUMBER.fullmatch(text)]
    if len(labels) != 1 or len(labels[0]) > SHORT_TEXT_LIMIT or labels[0].startswith("#"):
        return None
    return labels[0].removesuffix(":") if list_words(labels[0]) else None


class Outline:
    """Tracks the section or category of each item, as rows are read in order."""

    def __init__(self, rows: Sequence[Row], group_field: ImportField) -> None:
        self.group_field = group_field
        self.heading = ""
        self.previous_group = ""
        self.has_group_ended = False
        names = [cell.value for row in rows for cell in row.cells.get(group_field, [])]
        self.has_group_column = bool(names)
        # With merged cells, or a name on each group's first row only, no name is repeated.
        self.should_fill_down = len(names) == len(set(names))

    def skip_if_not_item(self, row: Row) -> bool:
        if skip_if_total(row, self.previous_group):
            self.has_group_ended |= is_section_total(row)
            return True
        if heading := find_heading(row):
            self.start_group(row, heading)
            return True
        if not row.cells:
            row.mark_skipped(RowReason.NO_MAPPED_CELLS)
        return not row.cells

    def start_group(self, heading_row: Row, heading: str) -> None:
        self.heading = self.previous_group = heading
        self.has_group_ended = False
        heading_row.mark_skipped(RowReason.HEADING)

    def read_group(self, row: Row) -> str:
        if self.has_group_ended:
            self.heading = self.previous_group = ""
            self.has_group_ended = False
        inherited_group = self.previous_group if self.should_fill_down else self.heading
        self.previous_group = row.read_text(self.group_field) or inherited_group
        return self.previous_group
