"""Pages that go from rows to JSON without Pydantic, which takes several times as long for 5,000 rows."""

from collections.abc import Mapping
from datetime import datetime
from functools import cache
from itertools import starmap
from typing import Any
from uuid import UUID

import msgspec
from fastapi import Response
from pydantic import BaseModel
from sqlalchemy import ColumnClause, Select, bindparam, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.common.pagination import PageQuery

# PostgreSQL formats these types, since parsing them into Python objects is most of the cost of a row.
SQL_FORMATS: dict[object, str] = {
    UUID: "{column}::text",
    # The output of `format_timestamp`.
    datetime: """to_char({column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"')""",
}


@cache
def build_struct_type(schema: type[BaseModel]) -> type[msgspec.Struct]:
    return msgspec.defstruct(schema.__name__, list(schema.model_fields), rename="camel")


def select_json_page(item_schema: type[BaseModel], query: Select[Any]) -> Select[Any]:
    """Each field must be a column of `query`, and neither a JSON value nor a nullable timestamp."""
    columns: list[ColumnClause[Any]] = [
        literal_column(SQL_FORMATS.get(field.annotation, "{column}").format(column=f'page."{name}"'))
        for name, field in item_schema.model_fields.items()
    ]
    # In a subquery, so that the rows that OFFSET skips are not formatted.
    page_rows = query.offset(bindparam("offset")).limit(bindparam("row_limit")).subquery("page")
    return select(*columns).select_from(page_rows)


async def fetch_json_page(
    session: AsyncSession,
    item_schema: type[BaseModel],
    page_query: Select[Any],
    parameters: Mapping[str, object],
    page: PageQuery,
) -> Response:
    """Run a query from `select_json_page`. No validator or serializer of `item_schema` applies."""
    connection = await session.connection()
    result = await connection.execute(
        page_query, {**parameters, "offset": page.offset, "row_limit": page.row_limit}
    )
    rows = result.all()
    items = list(starmap(build_struct_type(item_schema), rows[: page.limit]))
    body = msgspec.json.encode({"items": items, "nextOffset": page.get_next_offset(len(rows))})
    return Response(body, media_type="application/json")
