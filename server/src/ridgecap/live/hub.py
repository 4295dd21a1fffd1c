"""One LISTEN connection for each process, fanned out to that process's sockets."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg
from sqlalchemy import URL

from ridgecap.live.topics import NOTIFY_CHANNEL, ChangeNotification
from ridgecap.logs.configuration import get_logger

logger = get_logger(__name__)

RECONNECT_DELAY_SECONDS = 1
LISTENER_APPLICATION_NAME = "ridgecap-listener"

Subscriber = Callable[[ChangeNotification], None]


class ChangeHub:
    def __init__(self) -> None:
        self.subscribers: defaultdict[UUID, set[Subscriber]] = defaultdict(set)

    @contextmanager
    def add_subscriber(self, company_id: UUID, subscriber: Subscriber) -> Iterator[None]:
        self.subscribers[company_id].add(subscriber)
        try:
            yield
        finally:
            self.subscribers[company_id].discard(subscriber)

    def publish_notification(self, notification: ChangeNotification) -> None:
        for subscriber in self.subscribers.get(notification.company_id, ()):
            subscriber(notification)


async def forward_notifications(hub: ChangeHub, database_url: URL) -> None:
    async with await psycopg.AsyncConnection.connect(
        database_url.set(drivername="postgresql").render_as_string(hide_password=False),
        autocommit=True,
        application_name=LISTENER_APPLICATION_NAME,
        # The connection only reads, so keepalives are the only way to notice that its peer has gone.
        keepalives_idle=30,
        keepalives_interval=5,
    ) as connection:
        await connection.execute(f"LISTEN {NOTIFY_CHANNEL}")
        # NOTIFY is not durable, so anything may have changed while no connection was listening.
        for company_id in hub.subscribers:
            hub.publish_notification(ChangeNotification(company_id=company_id, topics=None))
        async for notify in connection.notifies():
            hub.publish_notification(ChangeNotification.model_validate_json(notify.payload))


async def run_listener(hub: ChangeHub, database_url: URL) -> None:
    while True:
        try:
            await forward_notifications(hub, database_url)
        except psycopg.Error as error:
            logger.warning("listener_disconnected", error_type=type(error).__name__)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def open_change_hub(database_url: URL) -> AsyncIterator[ChangeHub]:
    hub = ChangeHub()
    listener_task = asyncio.create_task(run_listener(hub, database_url))
    try:
        yield hub
    finally:
        listener_task.cancel()
        with suppress(asyncio.CancelledError):
            await listener_task
