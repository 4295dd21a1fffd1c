"""Giving each changed record its company's next sequence number.

The counter lives on the locked company row. A timestamp or a database sequence is assigned before
commit, so a reader could advance its cursor past a transaction that commits later.
"""

from collections import defaultdict
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import event, text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session, UOWTransaction

from ridgecap.common.models import Record
from ridgecap.common.record_type import RecordType
from ridgecap.live.topics import NOTIFY_CHANNEL, build_notification, list_topics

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
    SELECT pg_notify(:channel, :payload)
""")


@dataclass
class CompanyChanges:
    is_deleted_by_record: dict[tuple[RecordType, UUID], bool] = field(default_factory=dict)
    topics: set[UUID] = field(default_factory=set)


def get_pending_changes(session: Session | AsyncSession) -> dict[UUID, CompanyChanges]:
    changes_by_company: dict[UUID, CompanyChanges] = session.info.setdefault(
        "pending_changes", defaultdict(CompanyChanges)
    )
    return changes_by_company


def mark_changed(session: Session | AsyncSession, record: Record, *, is_deleted: bool = False) -> None:
    """Call it for changes that the flush hook cannot see: bulk statements, cascades and child rows."""
    changes = get_pending_changes(session)[record.get_company_id()]
    changes.is_deleted_by_record[record.record_type, record.id] = is_deleted
    changes.topics.update(filter(None, list_topics(record)))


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
        records = changes.is_deleted_by_record
        parameters = {
            "company_id": company_id,
            "change_count": len(records),
            "types": [record_type.value for record_type, _ in records],
            "ids": [record_id for _, record_id in records],
            "deletions": list(records.values()),
            "channel": NOTIFY_CHANNEL,
            "payload": build_notification(company_id, changes.topics).model_dump_json(),
        }
        await session.execute(WRITE_CHANGES_STATEMENT, parameters)
