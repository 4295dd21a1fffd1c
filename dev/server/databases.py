"""Creating, migrating and dropping development and test databases on the server that DATABASE_URL names."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

PROJECT_DIRECTORY = Path(__file__).resolve().parents[2]
DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/ridgecap_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise SystemExit(f"DATABASE_URL={make_url(database_url)} has no database name")
    return database_name


def connect_to_server(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(
            replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot reach PostgreSQL at DATABASE_URL={make_url(database_url)}: {reason}"
        ) from None


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    with connect_to_server(database_url) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(get_database_name(database_url))))


def create_alembic_config(database_url: str) -> Config:
    return Config(PROJECT_DIRECTORY / "server" / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def open_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, empty database, and drop it on exit."""
    database_url = replace_database_name(get_database_url(), f"ridgecap_test_{secrets.token_hex(6)}")
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)
