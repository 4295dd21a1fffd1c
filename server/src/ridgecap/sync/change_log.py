"""Giving each changed record its company's next sequence number.

The counter lives on the locked company row. A timestamp or a database sequence is assigned before
commit, so a reader could advance its cursor past a transaction that commits later.
"""

from uuid import UUID

from sqlalchemy import event, text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session, UOWTransaction

from ridgecap.common.models import Record
from ridgecap.common.record_type import RecordType

NOTIFY_CHANNEL = "records_changed"

# company id -> (record type, record id) -> is_deleted
PendingChanges = dict[UUID, dict[tuple[RecordType, UUID], bool]]

WRITE_CHANGES_STATEMENT = text("""
    WITH counter AS (
        UPDATE company SET last_sequence = last_sequence + :change_count
        WHERE id = :company_id
        RETURNING last_sequence - :change_count AS previous_sequence
    ), upserted AS (
        INSERT INTO record_change (company_id, record_type, record_id, is_deleted, sequence)
        SELECT :company_id, record_type, record_id, is_deleted, previous_sequence + position
        FROM counter, unnest(CAST(:types AS text[]), CAST(:ids AS uuid[]), CAST(:deletions AS boolean[]))
            WITH ORDINALITY AS change (record_type, record_id, is_deleted, position)
        ON CONFLICT (company_id, record_type, record_id)
        DO UPDATE SET sequence = excluded.sequence, is_deleted = excluded.is_deleted
    )
    SELECT pg_notify(:channel, CAST(:company_id AS text))
""")


def get_pending_changes(session: Session | AsyncSession) -> PendingChanges:
    pending_changes: PendingChanges = session.info.setdefault("pending_changes", {})
    return pending_changes


def mark_changed(session: Session | AsyncSession, record: Record, *, is_deleted: bool = False) -> None:
    """Call it for changes that the flush hook cannot see: bulk statements, cascades and child rows."""
    company_changes = get_pending_changes(session).setdefault(record.get_company_id(), {})
    company_changes[record.record_type, record.id] = is_deleted


@event.listens_for(Session, "after_flush")
def collect_flushed_records(session: Session, _flush_context: UOWTransaction) -> None:
    for row in (*session.new, *filter(session.is_modified, session.dirty)):
        if isinstance(row, Record):
            mark_changed(session, row)
    for row in session.deleted:
        if isinstance(row, Record):
            mark_changed(session, row, is_deleted=True)


async def write_record_changes(session: AsyncSession) -> None:
    for company_id, changes in get_pending_changes(session).items():
        parameters = {
            "company_id": company_id,
            "change_count": len(changes),
            "types": [record_type.value for record_type, _ in changes],
            "ids": [record_id for _, record_id in changes],
            "deletions": list(changes.values()),
            "channel": NOTIFY_CHANNEL,
        }
        await session.execute(WRITE_CHANGES_STATEMENT, parameters)
