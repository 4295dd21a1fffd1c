"""Loading records for a staff replica. The detail of old quotes and closed jobs is left out."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, Uuid, any_, exists, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import selectinload

from ridgecap.common.read_only_rows import fetch_read_only_rows
from ridgecap.common.record_type import RecordType
from ridgecap.jobs.models import Job, JobStatus
from ridgecap.messages.models import Message
from ridgecap.quotes.models import Quote, QuoteStatus
from ridgecap.quotes.records import QuoteSummary
from ridgecap.sync.visibility import VISIBILITY_QUERIES
from ridgecap.transactions.context import Context

JOB_DETAIL_TYPES = (RecordType.JOB_STAGE, RecordType.DELAY, RecordType.NOTE, RecordType.EVENT)
# A closed job still takes messages, and staff have to see that one is unread.
CLOSED_JOB_MESSAGE_AGE = timedelta(days=30)
SUMMARY_ONLY_QUOTE_STATUSES = (QuoteStatus.SUPERSEDED, QuoteStatus.DECLINED)


async def load_working_set_rows(
    context: Context, record_type: RecordType, record_ids: Collection[UUID]
) -> Sequence[object]:
    query = VISIBILITY_QUERIES[record_type](context.actor)
    columns = query.selected_columns
    query = query.where(columns.id == any_(literal(list(record_ids), ARRAY(Uuid))))
    if record_type is RecordType.QUOTE:
        return await load_quotes(context, query)
    if record_type in JOB_DETAIL_TYPES:
        query = query.where(~exists().where(Job.id == columns.job_id, Job.status == JobStatus.CLOSED))
    if record_type is RecordType.MESSAGE:
        is_job_open = exists().where(Job.id == Message.job_id, Job.status != JobStatus.CLOSED)
        query = query.where(is_job_open | (Message.created_at > context.now - CLOSED_JOB_MESSAGE_AGE))
    return await fetch_read_only_rows(context.session, query)


async def load_quotes(context: Context, query: Select[Quote]) -> list[Quote | QuoteSummary]:
    is_summary_only = Quote.status.in_(SUMMARY_ONLY_QUOTE_STATUSES)
    current_quotes = await context.session.scalars(
        query.where(~is_summary_only).options(selectinload(Quote.items))
    )
    old_quotes = await context.session.scalars(query.where(is_summary_only))
    return [*current_quotes, *(context.serialize(QuoteSummary, quote) for quote in old_quotes)]
