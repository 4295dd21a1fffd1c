import asyncio
from functools import cache
from uuid import UUID

from sqlalchemy import CompoundSelect, Select, bindparam, select
from sqlalchemy.dialects.postgresql import array

from ridgecap.common.record_type import RecordType
from ridgecap.events.models import Event
from ridgecap.events.records import EventRecord
from ridgecap.events.visibility import select_visible_events
from ridgecap.jobs.visibility import select_visible_job_ids
from ridgecap.live.topics import ChangeNotification
from ridgecap.members.actor_parameters import create_actor_placeholder, get_actor_parameters
from ridgecap.members.models import Role
from ridgecap.quotes.models import Quote
from ridgecap.quotes.visibility import select_visible_quotes
from ridgecap.sync.models import RecordChange
from ridgecap.transactions.context import Context


@cache
def build_topic_query() -> CompoundSelect[UUID]:
    customer = create_actor_placeholder(Role.CUSTOMER)
    quote_ids = select_visible_quotes(customer).with_only_columns(Quote.id)
    return select_visible_job_ids(customer).union_all(quote_ids)


@cache
def build_event_query(role: Role) -> Select[Event]:
    actor = create_actor_placeholder(role)
    new_event_ids = select(RecordChange.record_id).where(
        RecordChange.company_id == actor.company_id,
        RecordChange.record_type == RecordType.EVENT,
        RecordChange.sequence.between(bindparam("first_sequence"), bindparam("last_sequence")),
    )
    return (
        select_visible_events(actor)
        .where(Event.id.in_(new_event_ids), Event.recipient_ids.contains(array([actor.id])))
        .order_by(Event.created_at)
    )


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
            record_ids = await context.session.scalars(
                build_topic_query(), get_actor_parameters(context.actor)
            )
            self.topics = {self.company_id, self.member_id, *record_ids}

    async def fetch_new_events(self, context: Context) -> list[EventRecord]:
        sequences = {"first_sequence": self.event_cursor + 1, "last_sequence": context.company.last_sequence}
        events = await context.session.scalars(
            build_event_query(context.actor.role), get_actor_parameters(context.actor) | sequences
        )
        self.event_cursor = context.company.last_sequence
        return [context.serialize(EventRecord, event) for event in events]
