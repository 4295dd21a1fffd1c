"""Which records are work in hand. A staff replica leaves out the detail of old quotes and closed jobs."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, any_, exists, false, literal
from sqlalchemy.dialects.postgresql import ARRAY

from ridgecap.common.read_only_rows import fetch_dicts, fetch_read_only_rows
from ridgecap.common.record_type import RecordType
from ridgecap.jobs.models import Job, JobStatus
from ridgecap.leads.models import Lead, LeadStatus
from ridgecap.members.models import Member, Role
from ridgecap.messages.models import Message
from ridgecap.quotes.models import Quote, QuoteItem, QuoteStatus
from ridgecap.sync.visibility import VISIBILITY_QUERIES
from ridgecap.transactions.context import Context

JOB_DETAIL_TYPES = (
    RecordType.JOB_STAGE,
    RecordType.DELAY,
    RecordType.NOTE,
    RecordType.SELECTION,
    RecordType.HANDOVER,
    RecordType.EVENT,
)
# A closed job still takes messages, and staff have to see that one is unread.
CLOSED_JOB_MESSAGE_AGE = timedelta(days=30)
SUMMARY_ONLY_QUOTE_STATUSES = (QuoteStatus.SUPERSEDED, QuoteStatus.DECLINED)
RECENT_LEAD_AGE = timedelta(days=30)
RECENT_EXPIRY_AGE = timedelta(days=90)


def build_closed_job_condition(context: Context, is_match: ColumnElement[bool]) -> ColumnElement[bool]:
    return exists().where(Job.company_id == context.company.id, Job.status == JobStatus.CLOSED, is_match)


def build_old_quote_condition(context: Context) -> ColumnElement[bool]:
    is_long_expired = Quote.valid_until.is_not(None) & (Quote.valid_until < context.today - RECENT_EXPIRY_AGE)
    return (
        Quote.status.in_(SUMMARY_ONLY_QUOTE_STATUSES)
        | ((Quote.status == QuoteStatus.SENT) & is_long_expired)
        | build_closed_job_condition(context, Job.quote_id == Quote.id)
    )


def build_unchanged_items_condition(cursor: int) -> ColumnElement[bool]:
    """An edit replaces all of a quote's items. Only a backfilled quote's one item is updated in place."""
    return ~Quote.is_backfilled & exists().where(QuoteItem.quote_id == Quote.id, QuoteItem.sequence <= cursor)


def build_old_lead_condition(context: Context) -> ColumnElement[bool]:
    is_idle = (
        Lead.status.not_in((LeadStatus.QUOTED, LeadStatus.WON))
        & Lead.follow_up_on.is_(None)
        & (Lead.updated_at < context.now - RECENT_LEAD_AGE)
    )
    return is_idle | build_closed_job_condition(context, Job.lead_id == Lead.id)


def build_recent_message_condition(context: Context) -> ColumnElement[bool]:
    return Message.created_at > context.now - CLOSED_JOB_MESSAGE_AGE


def build_history_condition(
    context: Context, record_type: RecordType, query: Select[Any]
) -> ColumnElement[bool]:
    """Whether a row of `query` can wait for the work in hand. Only a change to the row can make it false."""
    match record_type:
        case RecordType.MEMBER:
            return Member.role == Role.CUSTOMER
        case RecordType.LEAD:
            return build_old_lead_condition(context)
        case RecordType.QUOTE:
            return build_old_quote_condition(context)
        case RecordType.JOB:
            return Job.status == JobStatus.CLOSED
        case _ if "job_id" in query.selected_columns:
            return build_closed_job_condition(context, Job.id == query.selected_columns.job_id)
        case _:
            return false()


async def load_working_set_rows(
    context: Context,
    record_type: RecordType,
    record_ids: Collection[UUID],
    *,
    include_closed_jobs: bool,
    items_cursor: int | None = None,
) -> Sequence[object]:
    """With `items_cursor`, a quote has its items only if they changed after that sequence."""
    query = VISIBILITY_QUERIES[record_type](context.actor)
    columns = query.selected_columns
    query = query.where(columns.id == any_(literal(list(record_ids), ARRAY(Uuid))))
    if record_type is RecordType.QUOTE:
        is_final = Quote.status.in_(SUMMARY_ONLY_QUOTE_STATUSES)
        is_summary_only = is_final if include_closed_jobs else build_old_quote_condition(context)
        if items_cursor is not None:
            is_summary_only |= build_unchanged_items_condition(items_cursor)
        return await load_quotes(context, query, is_summary_only)
    if include_closed_jobs:
        return await fetch_read_only_rows(context.session, query)
    if record_type in JOB_DETAIL_TYPES:
        query = query.where(~exists().where(Job.id == columns.job_id, Job.status == JobStatus.CLOSED))
    if record_type is RecordType.MESSAGE:
        is_job_open = exists().where(Job.id == Message.job_id, Job.status != JobStatus.CLOSED)
        query = query.where(is_job_open | build_recent_message_condition(context))
    return await fetch_read_only_rows(context.session, query)


async def load_quotes(
    context: Context, query: Select[Quote], is_summary_only: ColumnElement[bool]
) -> Sequence[object]:
    quotes_with_items = await fetch_read_only_rows(context.session, query.where(~is_summary_only))
    return [*quotes_with_items, *await fetch_dicts(context.session, query.where(is_summary_only))]
