from pydantic.alias_generators import to_camel

from ridgecap.imports.definition import RecordValues
from ridgecap.imports.rows import Row
from ridgecap.imports.schemas import ImportField, RowOutcome, RowReason


def merge_values(row: Row, stored: RecordValues, new_values: RecordValues) -> RecordValues:
    """Apply a row to the record that it matches, and report what changes. A blank erases nothing."""
    changes = {name: value for name, value in new_values.items() if value not in (None, "", stored[name])}
    if not changes:
        row.mark_existing()
        return stored
    row.outcome = RowOutcome.UPDATED
    for name in changes:
        previous_value = "" if stored[name] is None else stored[name]
        row.add_message(RowReason.PREVIOUS_VALUE, ImportField(to_camel(name)), previous_value)
    return stored | changes
