from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from pydantic.alias_generators import to_snake
from sqlalchemy import select

from ridgecap.common.record_type import RecordType
from ridgecap.jobs.visibility import select_visible_jobs
from ridgecap.sync.models import RecordChange
from ridgecap.sync.schemas import SNAPSHOT_START, DeletedRecord, StaffRecords, SyncPage, SyncQuery
from ridgecap.sync.snapshot import read_snapshot_page
from ridgecap.sync.visibility import VISIBILITY_QUERIES
from ridgecap.sync.working_set import JOB_DETAIL_TYPES, load_working_set_rows
from ridgecap.transactions.context import Context


async def list_changes(context: Context, query: SyncQuery) -> Sequence[RecordChange]:
    if query.snapshot == SNAPSHOT_START:
        return []
    change_query = (
        select(RecordChange)
        .where(RecordChange.company_id == context.company.id, RecordChange.sequence > query.cursor)
        .order_by(RecordChange.sequence)
        .limit(query.limit)
    )
    return (await context.session.scalars(change_query)).all()


async def build_sync_page(context: Context, query: SyncQuery) -> SyncPage:
    """`context.session` must read from one snapshot, so that the records agree with the cursor."""
    changes = await list_changes(context, query)
    changed_ids: defaultdict[RecordType, set[UUID]] = defaultdict(set)
    if query.cursor == 0 or query.snapshot == SNAPSHOT_START:
        # No screen can render without these two, wherever they fall in the order of the pages.
        changed_ids[RecordType.COMPANY].add(context.company.id)
        changed_ids[RecordType.MEMBER].add(context.actor.id)
    for change in changes:
        if not change.is_deleted:
            changed_ids[change.record_type].add(change.record_id)

    rows_by_field: defaultdict[str, list[object]] = defaultdict(list)
    for record_type, record_ids in changed_ids.items():
        rows_by_field[to_snake(record_type)] += await load_working_set_rows(
            context,
            record_type,
            record_ids,
            include_closed_jobs=query.include_closed_jobs,
            items_cursor=query.cursor if query.omit_unchanged_items else None,
        )
    progress = None
    if query.snapshot:
        snapshot_ids, progress = await read_snapshot_page(context, query.snapshot, query.limit)
        for record_type, record_ids in snapshot_ids.items():
            rows_by_field[to_snake(record_type)] += await load_working_set_rows(
                context, record_type, record_ids - changed_ids[record_type], include_closed_jobs=False
            )
    return SyncPage(
        epoch=context.company.sync_epoch,
        role=context.actor.role,
        cursor=changes[-1].sequence if changes else context.company.last_sequence,
        latest_cursor=context.company.last_sequence,
        snapshot=progress,
        records=context.serialize(StaffRecords, rows_by_field),
        deleted=[context.serialize(DeletedRecord, change) for change in changes if change.is_deleted],
    )


async def build_job_detail(context: Context, job_id: UUID) -> StaffRecords:
    job = await context.fetch_by_id(select_visible_jobs(context.actor), job_id)
    rows_by_field = {
        "quote": await load_working_set_rows(
            context, RecordType.QUOTE, [job.quote_id], include_closed_jobs=True
        )
    }
    for record_type in JOB_DETAIL_TYPES:
        query = VISIBILITY_QUERIES[record_type](context.actor)
        rows = await context.session.scalars(query.where(query.selected_columns.job_id == job.id))
        rows_by_field[to_snake(record_type)] = rows.all()
    return context.serialize(StaffRecords, rows_by_field)
