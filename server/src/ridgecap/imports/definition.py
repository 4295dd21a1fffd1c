from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Any, Generic

from ridgecap.imports.headers import FieldDefinition
from ridgecap.imports.rows import ParsedT, Row
from ridgecap.imports.schemas import ImportField, ImportOptions
from ridgecap.members.models import Role
from ridgecap.transactions.context import Context, WriteContext

# The values of one record to write, by column name.
RecordValues = dict[str, Any]


@dataclass(frozen=True)
class ParseSettings:
    country: str
    currency: str
    # The percentage to add to every price: 0 if the file's prices include tax.
    added_tax_rate: Decimal


@dataclass(frozen=True)
class ImportDefinition(Generic[ParsedT]):
    """One kind of import."""

    roles: Sequence[Role]
    fields: Sequence[FieldDefinition]
    # A column must be mapped to at least one field of each group.
    required_fields: Sequence[Sequence[ImportField]]
    # Runs in a worker thread, with no database access.
    parse_rows: Callable[[list[Row], ParseSettings], list[ParsedT]]
    # Compares the rows with the stored records, sets their outcomes and returns what to write.
    plan_records: Callable[[Context, ImportOptions, list[ParsedT]], Awaitable[list[RecordValues]]]
    save_records: Callable[[WriteContext, ImportOptions, list[RecordValues]], Awaitable[None]]
