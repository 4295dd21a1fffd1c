import json
import logging
import socket
from io import StringIO

import pytest
import structlog

from dev.server.databases import open_temporary_database
from ridgecap.logs.configuration import configure_logging


@pytest.fixture
def empty_database_url():
    with open_temporary_database() as url:
        yield url


@pytest.fixture
def closed_port():
    """A port that is bound and never listened on, so connections to it are refused."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


@pytest.fixture
def environment(settings, closed_port):
    """The whole environment of a production process."""
    return {
        "DATABASE_URL": settings.database_url.get_secret_value(),
        "BROKER_URL": "memory://",
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "STORAGE_URL": settings.storage_url,
        "PUBLIC_URL": settings.public_url,
        "SMTP_HOST": settings.smtp_host,
        "SMTP_PORT": str(closed_port),
        "SMTP_FROM": settings.smtp_from,
    }


class LogOutput(StringIO):
    def find_entry(self, event):
        return next(
            entry for entry in map(json.loads, self.getvalue().splitlines()) if entry["event"] == event
        )


@pytest.fixture
def log_output(monkeypatch):
    """Apply the production logging configuration, and collect what it writes."""
    root_logger = logging.getLogger()
    monkeypatch.setattr(root_logger, "handlers", [])
    # The test client logs each URL that it requests.
    monkeypatch.setattr(logging.getLogger("httpx"), "disabled", True)
    configure_logging()
    output = LogOutput()
    root_logger.handlers[0].setStream(output)
    yield output
    root_logger.setLevel(logging.WARNING)
    logging.captureWarnings(False)
    structlog.reset_defaults()
