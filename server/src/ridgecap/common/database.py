import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from pydantic_core import from_json
from sqlalchemy import URL, make_url
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker, create_async_engine

MAX_CONNECTION_COUNT = 15
POOL_TIMEOUT_SECONDS = 10


class ConnectionQueue:
    """Admits requests to the pool in order of arrival.

    The pool lets a new request take the connection that was freed for a waiting one. Under load, some
    requests would time out while later ones are served.
    """

    def __init__(self) -> None:
        self.semaphore = asyncio.Semaphore(MAX_CONNECTION_COUNT)

    @asynccontextmanager
    async def reserve_connection(self) -> AsyncIterator[None]:
        try:
            async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
                await self.semaphore.acquire()
        except TimeoutError:
            raise PoolTimeoutError(f"no connection was free within {POOL_TIMEOUT_SECONDS} seconds") from None
        try:
            yield
        finally:
            self.semaphore.release()


def parse_database_url(database_url: str) -> URL:
    """Select the psycopg driver for a `postgres://` or `postgresql://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> AsyncEngine:
    # No pool_pre_ping, which costs each request a round trip. After a PostgreSQL restart, the first
    # failed statement invalidates the whole pool, and its request answers 503.
    return create_async_engine(
        parse_database_url(database_url),
        isolation_level="READ COMMITTED",
        pool_size=MAX_CONNECTION_COUNT,
        # An overflow connection is closed on release, so each burst of pulls would open it again.
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
        json_deserializer=from_json,
        connect_args={
            # Compiling a query with many subqueries takes several times as long as running it.
            "options": "-c timezone=UTC -c jit=off",
            "connect_timeout": 5,
            # A host that fails over sends no reset, and the kernel's defaults wait 15 minutes or more.
            "keepalives_idle": 30,
            "keepalives_interval": 5,
            "tcp_user_timeout": 60_000,
        },
    )


def create_session_factory(
    engine: AsyncEngine, **execution_options: object
) -> async_sessionmaker[AsyncSession]:
    """`execution_options` are set and reset on each use of a connection."""
    bind = engine.execution_options(**execution_options) if execution_options else engine
    return async_sessionmaker(bind, expire_on_commit=False)
