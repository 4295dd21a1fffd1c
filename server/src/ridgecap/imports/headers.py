"""Finding the header row and guessing the field of each column."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import takewhile
from typing import TypeVar

from ridgecap.common.text import normalize_for_search
from ridgecap.imports.reading.sheet import MAX_COLUMN_COUNT, SheetRow, format_cell
from ridgecap.imports.schemas import ImportField

# The header is one of this many non-blank rows at the top of a sheet.
HEADER_SEARCH_ROW_COUNT = 30
MAX_HEADER_LENGTH = 80

# Words that do not change what a header means, as in "Client phone no. 2" or "Price (AUD) inc GST".
QUALIFIERS = re.compile(
    r"\(.*?\)|\[.*?\]|\d+$|\b(customer|client|buyer|lead|prospect|contact|primary|your)('?s)?\b"
    r"|\b(number|no|aud|nzd|gst|vat|tax|inc|incl|including|inclusive|ex|exc|excl|excluding|exclusive|plus)\b"
)
EXCLUDES_TAX = re.compile(
    r"(\b(ex|exc|excl\w*|plus|before|without|not includ\w+)|\+)\W*(of )?(gst|vat|tax)"
    r"|(gst|vat|tax)\W*(ex|exc|excl|excluded|exclusive|extra|not included)\b"
)
INCLUDES_TAX = re.compile(r"(?<!not )\binc\w*\W*(of )?(gst|vat|tax)")
DATA_PATTERN = re.compile(r"\S+@\S+|[\W\d]*\d\W*")

Mapping = list[ImportField | None]
ChoiceT = TypeVar("ChoiceT")


@dataclass(frozen=True)
class FieldDefinition:
    name: ImportField
    # Header spellings as `to_keyword` returns them, separated by spaces, the best match first.
    aliases: str
    is_repeatable: bool = False
    # Groups of aliases that name different values, so their columns are never joined. The best is first.
    exclusive_alias_groups: Sequence[str] = ()


def to_keyword(text: str) -> str:
    """Keep only letters and digits, so that "E-mail", "e_mail" and "EMAIL" are equal."""
    return re.sub(r"[\W_]", "", normalize_for_search(text))


def match_keyword(text: str, keywords: dict[ChoiceT, str]) -> ChoiceT | None:
    """Return the choice whose space-separated keywords include `text`."""
    if not text:
        return None
    keyword = to_keyword(text)
    return next((choice for choice, words in keywords.items() if keyword in words.split()), None)


def normalize_header(header: str) -> str:
    return normalize_for_search(re.sub(r"_|(?<=[a-z])(?=[A-Z])", " ", header))


def excludes_tax(header: str) -> bool:
    text = normalize_header(header)
    return bool(EXCLUDES_TAX.search(text)) and not INCLUDES_TAX.search(text)


def list_headers(row: SheetRow) -> list[str]:
    return [format_cell(cell)[:MAX_HEADER_LENGTH] for cell in row.cells[:MAX_COLUMN_COUNT]]


def match_header(header: str, fields: Sequence[FieldDefinition]) -> tuple[FieldDefinition, int] | None:
    """Return the field that `header` names, and the index of the alias that matched."""
    for keyword in (to_keyword(header), to_keyword(QUALIFIERS.sub("", normalize_header(header)))):
        for field in fields:
            if keyword in (aliases := field.aliases.split()):
                return field, aliases.index(keyword)
    return None


def guess_mapping(headers: Sequence[str], fields: Sequence[FieldDefinition]) -> Mapping:
    """Where columns compete for a field, prefer the better alias, then a price with tax, then the first."""
    matches = {
        index: match for index, header in enumerate(headers) if (match := match_header(header, fields))
    }
    usable_aliases = {field: find_usable_aliases(field, matches.values()) for field in fields}
    mapping: Mapping = [None] * len(headers)
    for index in sorted(matches, key=lambda index: (matches[index][1], excludes_tax(headers[index]))):
        field, alias_index = matches[index]
        is_available = field.is_repeatable or field.name not in mapping
        if is_available and field.aliases.split()[alias_index] in usable_aliases[field]:
            mapping[index] = field.name
    return mapping


def find_usable_aliases(field: FieldDefinition, matches: Iterable[tuple[FieldDefinition, int]]) -> set[str]:
    """With two addresses, a column such as "Suburb" can belong to either, so only the best group is used."""
    aliases = {field.aliases.split()[index] for matched_field, index in matches if matched_field is field}
    groups = [group for names in field.exclusive_alias_groups if (group := aliases & set(names.split()))]
    return groups[0] if len(groups) > 1 else aliases


def count_matched_fields(row: SheetRow, fields: Sequence[FieldDefinition]) -> int:
    return len(set(guess_mapping(list_headers(row), fields)) - {None})


def find_header_row(rows: Sequence[SheetRow], fields: Sequence[FieldDefinition]) -> SheetRow | None:
    leading_rows = rows[:HEADER_SEARCH_ROW_COUNT]
    best_row = max(leading_rows, key=lambda row: count_matched_fields(row, fields))
    if count_matched_fields(best_row, fields) >= 2:
        return best_row
    # With unknown spellings, the header is the widest row above the first number or e-mail address.
    text_rows = takewhile(lambda row: not any(map(DATA_PATTERN.fullmatch, list_headers(row))), leading_rows)
    candidates = [row for row in text_rows if len(row.list_texts()) >= 2]
    return max(candidates, key=lambda row: len(row.list_texts()), default=None)
