import subprocess
import sys
from contextlib import asynccontextmanager

from httpx import ASGITransport, AsyncClient
from pydantic import SecretStr

from ridgecap.app import create_app
from tests.mail.processes import TIMEOUT_SECONDS
from tests.support.authentication import MemberAuth
from tests.support.clock import FakeClock


def create_app_on_database(settings, database_url):
    return create_app(settings.model_copy(update={"database_url": SecretStr(database_url)}), FakeClock())


@asynccontextmanager
async def open_client(app, member=None):
    """Start `app`, which then has a connection pool of its own, and yield a client for it."""
    async with app.router.lifespan_context(app):
        auth = MemberAuth(member, app.state.resources) if member else None
        async with AsyncClient(transport=ASGITransport(app), base_url="http://api", auth=auth) as client:
            yield client


def run_module(arguments, environment):
    command = [sys.executable, "-m", *arguments]
    return subprocess.run(command, env=environment, capture_output=True, text=True, timeout=TIMEOUT_SECONDS)
