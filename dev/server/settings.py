"""The settings that the development processes hand in. None of these values is safe in production."""

from pathlib import Path

from sqlalchemy import make_url

from dev.server.databases import PROJECT_DIRECTORY, get_database_name, get_database_url, replace_database_name
from ridgecap.settings import Settings

HOST = "127.0.0.1"
API_PORT = 8000
SMTP_PORT = 1025
INBOX_PORT = 8025
DATA_DIRECTORY = PROJECT_DIRECTORY / ".data"


def get_broker_database_url() -> str:
    """The broker creates `kombu_*` tables, so it has a database that Alembic does not manage."""
    database_url = get_database_url()
    return replace_database_name(database_url, f"{get_database_name(database_url)}_broker")


def create_local_settings(
    *, database_url: str, broker_url: str, storage_directory: Path, smtp_port: int, api_port: int = API_PORT
) -> Settings:
    return Settings(
        database_url=database_url,
        broker_url=broker_url,
        jwt_secret="development-only-secret-of-32-bytes",
        storage_url=storage_directory.as_uri(),
        smtp_host=HOST,
        smtp_port=smtp_port,
        smtp_starttls=False,
        smtp_username=None,
        smtp_password=None,
        smtp_from="ridgecap@example.com",
        public_url=f"http://{HOST}:{api_port}",
        # The seed, the test suites and every local user share one client address.
        max_failures_per_address=1_000_000,
        max_codes_per_address=1_000_000,
    )


def create_dev_settings() -> Settings:
    broker_url = make_url(get_broker_database_url()).set(drivername="sqla+postgresql+psycopg")
    return create_local_settings(
        database_url=get_database_url(),
        broker_url=broker_url.render_as_string(hide_password=False),
        storage_directory=DATA_DIRECTORY / "files",
        smtp_port=SMTP_PORT,
    )
