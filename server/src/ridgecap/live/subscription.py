import asyncio
from uuid import UUID

from sqlalchemy import select

from ridgecap.common.record_type import RecordType
from ridgecap.events.models import Event
from ridgecap.events.records import EventRecord
from ridgecap.events.visibility import select_visible_events
from ridgecap.jobs.visibility import select_visible_job_ids
from ridgecap.live.topics import ChangeNotification
from ridgecap.quotes.models import Quote
from ridgecap.quotes.visibility import select_visible_quotes
from ridgecap.sync.models import RecordChange
from ridgecap.transactions.context import Context


class Subscription:
    """Decides which of a company's notifications concern one socket. A burst of them wakes it once."""

    def __init__(self, context: Context) -> None:
        self.company_id = context.company.id
        self.member_id = context.actor.id
        self.event_cursor = context.company.last_sequence
        # None matches every notification: always for staff, and for a customer while their topics load.
        self.topics: set[UUID] | None = None
        # Both start set, so that a new socket catches up on whatever it missed.
        self.needs_refresh = True
        self.has_changes = asyncio.Event()
        self.has_changes.set()

    def handle_notification(self, notification: ChangeNotification) -> None:
        if self.topics is None or notification.has_any_topic(self.topics):
            # A change to a customer's records may add or remove one of their topics.
            self.needs_refresh |= self.topics is not None or notification.has_any_topic({self.member_id})
            self.has_changes.set()

    async def refresh_topics(self, context: Context) -> None:
        if context.actor.is_customer:
            self.topics = None
            quote_ids = select_visible_quotes(context.actor).with_only_columns(Quote.id)
            record_ids = await context.session.scalars(
                select_visible_job_ids(context.actor).union_all(quote_ids)
            )
            self.topics = {self.company_id, self.member_id, *record_ids}

    async def fetch_new_events(self, context: Context) -> list[EventRecord]:
        new_event_ids = select(RecordChange.record_id).where(
            RecordChange.company_id == self.company_id,
            RecordChange.record_type == RecordType.EVENT,
            RecordChange.sequence.between(self.event_cursor + 1, context.company.last_sequence),
        )
        events = await context.session.scalars(
            select_visible_events(context.actor)
            .where(Event.id.in_(new_event_ids), Event.recipient_ids.contains([self.member_id]))
            .order_by(Event.created_at)
        )
        self.event_cursor = context.company.last_sequence
        return [context.serialize(EventRecord, event) for event in events]
