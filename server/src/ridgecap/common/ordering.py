"""Reordering a company's list of records, such as its stage template or colour categories."""

from collections.abc import Sequence
from typing import Protocol
from uuid import UUID

from pydantic import Field

from ridgecap.common.schemas import RequestModel


class OrderedRecord(Protocol):
    id: UUID
    order: int


class OrderUpdate(RequestModel):
    ids: list[UUID] = Field(
        max_length=1000, description="Unknown ids are ignored. Records that are not listed go last."
    )


def apply_order(records: Sequence[OrderedRecord], ordered_ids: Sequence[UUID]) -> None:
    """Renumber `records` from 0: those in `ordered_ids` first, then the others in their current order.

    A queued request can predate a colleague's creation or deletion, so the two lists need not match.
    """
    index_by_id = {record_id: index for index, record_id in enumerate(ordered_ids)}
    sorted_records = sorted(
        records, key=lambda record: (index_by_id.get(record.id, len(ordered_ids)), record.order)
    )
    for index, record in enumerate(sorted_records):
        record.order = index
