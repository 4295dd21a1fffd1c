"""Pages that go from rows to JSON without Pydantic, which takes several times as long for 5,000 rows."""

from datetime import datetime
from functools import cache
from itertools import starmap
from typing import Any
from uuid import UUID

import msgspec
from fastapi import Response
from pydantic import BaseModel
from sqlalchemy import ColumnClause, Select, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.common.pagination import PageQuery

# PostgreSQL formats these types, since parsing them into Python objects is most of the cost of a row.
SQL_FORMATS: dict[object, str] = {
    UUID: "{column}::text",
    # The output of `format_timestamp`.
    datetime: """to_char({column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"')""",
}


@cache
def build_columns(schema: type[BaseModel]) -> list[ColumnClause[Any]]:
    return [
        literal_column(SQL_FORMATS.get(field.annotation, "{column}").format(column=f'page."{name}"'))
        for name, field in schema.model_fields.items()
    ]


@cache
def build_struct_type(schema: type[BaseModel]) -> type[msgspec.Struct]:
    return msgspec.defstruct(schema.__name__, list(schema.model_fields), rename="camel")


async def fetch_json_page(
    session: AsyncSession, item_schema: type[BaseModel], query: Select[Any], page: PageQuery
) -> Response:
    """Return a `Page[item_schema]`. No validator or serializer of `item_schema` runs.

    Each field must be a column of `query`, and neither a JSON value nor a nullable timestamp.
    """
    # In a subquery, so that the rows that OFFSET skips are not formatted.
    page_rows = page.slice_query(query).subquery("page")
    connection = await session.connection()
    rows = (await connection.execute(select(*build_columns(item_schema)).select_from(page_rows))).all()
    items = list(starmap(build_struct_type(item_schema), rows[: page.limit]))
    body = msgspec.json.encode({"items": items, "nextOffset": page.get_next_offset(len(rows))})
    return Response(body, media_type="application/json")
