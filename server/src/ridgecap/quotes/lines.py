"""The rules for a list of lines, on a quote or on any other record."""

from collections.abc import Iterable, Sequence
from typing import Any, TypeVar

from pydantic import BaseModel

from ridgecap.common.errors import RuleError
from ridgecap.quotes.schemas import QuoteItemCreate
from ridgecap.quotes.totals import Line

LineT = TypeVar("LineT", bound=Line)


def group_by_section(lines: Iterable[LineT]) -> dict[str, list[LineT]]:
    """Sections are in order of first appearance."""
    lines_by_section: dict[str, list[LineT]] = {}
    for line in lines:
        lines_by_section.setdefault(line.section, []).append(line)
    return lines_by_section


def normalize_lines(lines: Sequence[QuoteItemCreate]) -> list[QuoteItemCreate]:
    """Refuse a repeated id, and return `lines` with each section contiguous."""
    check_unique_item_ids(lines)
    return [line for section_lines in group_by_section(lines).values() for line in section_lines]


def dump_sent_fields(body: BaseModel | None) -> dict[str, Any]:
    """Like `get_sent_fields`, but `items` include their defaults, so that they can equal stored lines."""
    return body.model_dump(include=body.model_fields_set - {"expected_values"}) if body else {}


def dump_stored_fields(record: object, names: Iterable[str]) -> dict[str, Any]:
    """Return the fields `names` of `record` in the form of `dump_sent_fields`."""
    fields = {name: getattr(record, name) for name in names}
    if "items" in fields:
        fields["items"] = [dump_stored_fields(line, QuoteItemCreate.model_fields) for line in fields["items"]]
    return fields


def check_unique_item_ids(items: Sequence[QuoteItemCreate]) -> None:
    seen_ids = set()
    for index, item in enumerate(items):
        if item.id in seen_ids:
            raise RuleError("duplicate_item_id", f"items repeats id={item.id}", field=f"items.{index}.id")
        seen_ids.add(item.id)
