import socket
from dataclasses import replace

import pytest

from dev.server.mailbox import Mailbox, serve_smtp


@pytest.fixture
def smtp_socket():
    """A bound socket, which refuses connections until a server listens on it."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket


@pytest.fixture
async def mailbox(smtp_socket):
    mailbox = Mailbox()
    async with serve_smtp(mailbox, smtp_socket):
        yield mailbox


@pytest.fixture
def worker_resources(resources, smtp_socket):
    overrides = {"smtp_port": smtp_socket.getsockname()[1], "smtp_starttls": False}
    return replace(resources, settings=resources.settings.model_copy(update=overrides))
