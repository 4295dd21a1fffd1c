from collections.abc import Sequence

from pydantic_core import to_json
from sqlalchemy import JSON, cast, func, literal, literal_column, select
from sqlalchemy.dialects.postgresql import insert

from ridgecap.common.models import CompanyOwnedRecord
from ridgecap.imports.definition import RecordValues
from ridgecap.sync.change_log import mark_changed
from ridgecap.transactions.context import WriteContext


async def upsert_records(
    context: WriteContext, model: type[CompanyOwnedRecord], records: Sequence[RecordValues]
) -> None:
    """Insert or replace `records` by id, in one statement. Every record must have the same keys."""
    if not records:
        return
    names = list(records[0])
    # One JSON parameter, because binding each value separately takes seconds for 20,000 records.
    payload = cast(literal(to_json(records).decode()), JSON)
    source = func.json_populate_recordset(literal_column(f"NULL::{model.__tablename__}"), payload)
    statement = insert(model).from_select(names, select(source.table_valued(*names)), include_defaults=False)
    new_values = {name: statement.excluded[name] for name in names}
    await context.session.execute(statement.on_conflict_do_update(index_elements=["id"], set_=new_values))
    for record in records:
        mark_changed(context.session, model(id=record["id"], company_id=context.company.id))
