from pydantic_core import from_json
from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker, create_async_engine


def parse_database_url(database_url: str) -> URL:
    """Select the psycopg driver for a `postgres://` or `postgresql://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> AsyncEngine:
    # No pool_pre_ping, which costs each request a round trip. After a PostgreSQL restart, the first
    # failed statement invalidates the whole pool, and its request answers 503.
    return create_async_engine(
        parse_database_url(database_url),
        isolation_level="READ COMMITTED",
        pool_size=10,
        max_overflow=5,
        pool_timeout=10,
        hide_parameters=True,
        json_deserializer=from_json,
        connect_args={
            "options": "-c timezone=UTC",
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
