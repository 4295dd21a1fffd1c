"""Pages that PostgreSQL serializes. For 5,000 rows, that is several times faster than Pydantic."""

from datetime import datetime
from functools import cache
from typing import Any

from fastapi import Response
from pydantic import BaseModel
from pydantic_core import to_json
from sqlalchemy import ColumnClause, Select, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.common.pagination import PageQuery

# The output of `format_timestamp`.
TIMESTAMP_SQL = """to_char({column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"')"""


@cache
def build_json_column(schema: type[BaseModel]) -> ColumnClause[str]:
    """Return the expression that serializes a row of the subquery `page` as `schema`."""
    values = []
    for name, field in schema.model_fields.items():
        column = f'page."{name}"'
        value = TIMESTAMP_SQL.format(column=column) if field.annotation is datetime else column
        values.append(f'{value} AS "{field.alias}"')
    return literal_column(f"(SELECT row_to_json(item)::text FROM (SELECT {', '.join(values)}) AS item)")  # noqa: S608


async def fetch_json_page(
    session: AsyncSession, item_schema: type[BaseModel], query: Select[Any], page: PageQuery
) -> Response:
    """Return a `Page[item_schema]`. No validator or serializer of `item_schema` runs.

    Each field must be a column of `query` that holds text, a UUID, a date or a non-null timestamp.
    """
    # In a subquery, so that the rows that OFFSET skips are not serialized.
    rows = page.slice_query(query).subquery("page")
    connection = await session.connection()
    items = (await connection.scalars(select(build_json_column(item_schema)).select_from(rows))).all()
    next_offset = to_json(page.get_next_offset(len(items))).decode()
    body = f'{{"items":[{",".join(items[: page.limit])}],"nextOffset":{next_offset}}}'
    return Response(body, media_type="application/json")
