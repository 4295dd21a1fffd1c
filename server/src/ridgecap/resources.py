from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

from celery import Celery
from fastapi import Depends
from obstore.store import ObjectStore
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker
from starlette.requests import HTTPConnection

from ridgecap.common.clock import Clock
from ridgecap.common.database import ConnectionQueue, create_database_engine, create_session_factory
from ridgecap.common.task_queue import create_celery
from ridgecap.files.storage import create_object_store
from ridgecap.settings import Settings


@dataclass(frozen=True)
class Resources:
    """The configuration and connections that one API or worker process shares."""

    settings: Settings
    clock: Clock
    celery: Celery
    object_store: ObjectStore
    engine: AsyncEngine
    connection_queue: ConnectionQueue
    create_write_session: async_sessionmaker[AsyncSession]
    create_read_session: async_sessionmaker[AsyncSession]
    create_snapshot_session: async_sessionmaker[AsyncSession]


@asynccontextmanager
async def open_resources(settings: Settings, clock: Clock) -> AsyncIterator[Resources]:
    engine = create_database_engine(settings.database_url.get_secret_value())
    try:
        with create_celery(settings.broker_url.get_secret_value()) as celery:
            yield Resources(
                settings=settings,
                clock=clock,
                celery=celery,
                object_store=create_object_store(settings.storage_url),
                engine=engine,
                connection_queue=ConnectionQueue(),
                create_write_session=create_session_factory(engine),
                create_read_session=create_session_factory(engine, isolation_level="AUTOCOMMIT"),
                create_snapshot_session=create_session_factory(
                    engine, isolation_level="REPEATABLE READ", postgresql_readonly=True
                ),
            )
    finally:
        await engine.dispose()


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]
