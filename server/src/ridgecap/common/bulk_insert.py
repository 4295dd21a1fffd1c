from collections.abc import Mapping, Sequence
from functools import cache

from pydantic_core import to_json
from sqlalchemy import JSON, Text, bindparam, cast, func, literal_column, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.common.models import Base

RowValues = Mapping[str, object]


@cache
def build_bulk_insert(model: type[Base], column_names: tuple[str, ...]) -> Insert:
    # One JSON parameter, because binding each value separately takes seconds for 20,000 rows.
    payload = cast(bindparam("rows", type_=Text), JSON)
    source = func.json_populate_recordset(literal_column(f"NULL::{model.__tablename__}"), payload)
    values = select(source.table_valued(*column_names))
    return insert(model).from_select(column_names, values, include_defaults=False)


async def execute_bulk_insert(session: AsyncSession, statement: Insert, rows: Sequence[RowValues]) -> None:
    connection = await session.connection()
    await connection.execute(statement, {"rows": to_json(rows).decode()})


async def insert_rows(session: AsyncSession, model: type[Base], rows: Sequence[RowValues]) -> None:
    """Insert `rows` in one statement. Each must have the same keys, and no Python default applies."""
    if rows:
        await execute_bulk_insert(session, build_bulk_insert(model, tuple(rows[0])), rows)


async def upsert_rows(session: AsyncSession, model: type[Base], rows: Sequence[RowValues]) -> None:
    """Like `insert_rows`, but replace a stored row that has the same id."""
    if rows:
        statement = build_bulk_insert(model, tuple(rows[0]))
        new_values = {name: statement.excluded[name] for name in rows[0]}
        upsert = statement.on_conflict_do_update(index_elements=["id"], set_=new_values)
        await execute_bulk_insert(session, upsert, rows)
