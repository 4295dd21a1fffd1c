from collections import defaultdict
from collections.abc import Sequence
from typing import Any

from sqlalchemy import Select, any_, inspect, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import RelationshipProperty

RowDict = dict[str, Any]


async def fetch_dicts(session: AsyncSession, query: Select[Any]) -> list[RowDict]:
    connection = await session.connection()
    result = await connection.execute(query)
    column_names = [str(name) for name in result.keys()]  # noqa: SIM118 (a Result iterates over its rows)
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


async def add_child_rows(
    session: AsyncSession, parents: list[RowDict], relationship: RelationshipProperty[Any]
) -> None:
    [foreign_key] = relationship.remote_side
    parent_ids = literal([parent["id"] for parent in parents], ARRAY(foreign_key.type))
    query = select(relationship.mapper).where(foreign_key == any_(parent_ids))
    children_by_parent_id = defaultdict(list)
    for child in await fetch_dicts(session, query.order_by(*relationship.order_by or ())):
        children_by_parent_id[child[foreign_key.name]].append(child)
    for parent in parents:
        parent[relationship.key] = children_by_parent_id[parent["id"]]


async def fetch_read_only_rows(session: AsyncSession, query: Select[Any]) -> Sequence[object]:
    """Return the rows of a one-model `query` with their child rows, to be serialized and nothing else.

    They are dicts, which cost a fraction of ORM instances.
    """
    rows = await fetch_dicts(session, query)
    if rows:
        for relationship in inspect(query.column_descriptions[0]["entity"]).relationships:
            await add_child_rows(session, rows, relationship)
    return rows
