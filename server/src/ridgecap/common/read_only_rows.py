from collections.abc import Sequence
from typing import Any

from sqlalchemy import Select, inspect
from sqlalchemy.ext.asyncio import AsyncSession


async def fetch_read_only_rows(session: AsyncSession, query: Select[Any]) -> Sequence[object]:
    """Return the rows of a one-model `query`, to be serialized and nothing else.

    They are dicts, which cost a fraction of ORM instances, unless the model has child rows to load.
    """
    if inspect(query.column_descriptions[0]["entity"]).relationships:
        return (await session.scalars(query)).all()
    connection = await session.connection()
    result = await connection.execute(query)
    column_names = [str(name) for name in result.keys()]  # noqa: SIM118 (a Result iterates over its rows)
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]
