from collections.abc import AsyncIterator, Mapping
from zoneinfo import ZoneInfo

from sqlalchemy.orm import selectinload

from ridgecap.exports.cells import format_cell
from ridgecap.exports.tables import Column, Table
from ridgecap.exports.uploads import Upload
from ridgecap.sync.visibility import VISIBILITY_QUERIES
from ridgecap.transactions.context import Context

# Small, because each quote in a batch brings up to 1,000 items.
BATCH_SIZE = 100


def read_value(row: object, column: Column, uploads_by_path: Mapping[str, Upload]) -> object:
    value = row
    for name in column:
        value = None if value is None else getattr(value, name)
    return replace_file_paths(value, uploads_by_path)


def replace_file_paths(value: object, uploads_by_path: Mapping[str, Upload]) -> object:
    """Replace each API path of a file with that file's name in the archive."""
    if isinstance(value, list):
        return [replace_file_paths(item, uploads_by_path) for item in value]
    if isinstance(value, str) and value in uploads_by_path:
        return uploads_by_path[value].archive_name
    return value


async def stream_rows(
    context: Context, table: Table, uploads_by_path: Mapping[str, Upload]
) -> AsyncIterator[list[str]]:
    query = VISIBILITY_QUERIES[table.record_type](context.actor)
    sort_columns = [
        query.selected_columns[name]
        for name in ("created_at", "job_id", "order", "id")
        if name in query.selected_columns
    ]
    query = query.order_by(*sort_columns).options(selectinload("*")).execution_options(yield_per=BATCH_SIZE)
    timezone = ZoneInfo(context.company.timezone)
    async for entity in await context.session.stream_scalars(query):
        record = context.serialize(table.record_schema, entity)
        parent_cells = [str(entity.id)] if table.child_field else []
        for row in getattr(record, table.child_field) if table.child_field else [record]:
            values = [read_value(row, column, uploads_by_path) for column in table.columns]
            yield parent_cells + [format_cell(value, timezone) for value in values]
