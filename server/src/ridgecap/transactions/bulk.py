from collections.abc import Sequence

from ridgecap.common.bulk_insert import RowValues, upsert_rows
from ridgecap.common.models import CompanyOwnedRecord
from ridgecap.sync.change_log import mark_changed
from ridgecap.transactions.context import WriteContext


async def upsert_records(
    context: WriteContext, model: type[CompanyOwnedRecord], records: Sequence[RowValues]
) -> None:
    """Insert or replace `records` by id, in one statement. Every record must have the same keys.

    It signals staff only. Customers are signalled by another record that the transaction changes, if any.
    """
    await context.session.flush()
    await upsert_rows(context.session, model, records)
    for record in records:
        mark_changed(context.session, model(id=record["id"], company_id=context.company.id))
