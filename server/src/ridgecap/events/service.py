from datetime import datetime
from uuid import UUID

from sqlalchemy import Select

from ridgecap.events.models import Event
from ridgecap.events.schemas import EventQuery
from ridgecap.events.visibility import select_visible_events
from ridgecap.members.models import Member
from ridgecap.transactions.context import Context, WriteContext


def select_events(context: Context, filters: EventQuery) -> Select[Event]:
    query = select_visible_events(context.actor).order_by(Event.created_at.desc(), Event.id.desc())
    return query.where(Event.job_id == filters.job_id) if filters.job_id else query


async def get_event(context: Context, event_id: UUID) -> Event:
    return await context.fetch_by_id(select_visible_events(context.actor), event_id)


async def mark_updates_read(context: WriteContext, read_at: datetime) -> Member:
    actor = context.actor
    read_at = context.cap_timestamp(read_at)
    if actor.updates_read_at is None or read_at > actor.updates_read_at:
        actor.updates_read_at = read_at
    return actor
