"""Run the API, the mail catcher and a Celery worker on a temporary database, until SIGTERM or SIGINT.

When ready, it writes one line to standard output: {"apiUrl": ..., "inboxUrl": ..., "apiEnvironment": ...}.
`apiEnvironment` holds the variables with which dev.server.api_process serves the same data.
A request with an ISO 8601 timestamp in its X-Test-Time header is handled as if sent at that time.
"""

import argparse
import asyncio
import json
import signal
import socket
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import uvicorn
from celery.contrib.testing.worker import start_worker
from fastapi import FastAPI

from dev.server.api import allow_preview_origins
from dev.server.databases import migrate_database, open_temporary_database
from dev.server.mail_catcher import create_inbox_app
from dev.server.request_clock import apply_time_header, get_request_time
from dev.server.seed import seed_database
from dev.server.settings import HOST, create_local_settings
from ridgecap.accounts.passwords import PASSWORD_CONTEXT
from ridgecap.app import create_app
from ridgecap.common.clock import get_system_time
from ridgecap.settings import Settings
from ridgecap.tasks import create_worker

POLL_INTERVAL_SECONDS = 0.02


def minimize_password_cost() -> None:
    """Use bcrypt's lowest cost, since a test suite signs in hundreds of times."""
    PASSWORD_CONTEXT.update(bcrypt_sha256__rounds=4)


def create_test_app(settings: Settings) -> FastAPI:
    app = create_app(settings, get_request_time)
    app.middleware("http")(apply_time_header)
    allow_preview_origins(app)
    return app


@contextmanager
def serve_in_thread(app: FastAPI, listening_socket: socket.socket) -> Iterator[str]:
    """Yield the base URL once `app` accepts requests."""
    port = listening_socket.getsockname()[1]
    server = uvicorn.Server(uvicorn.Config(app, log_level="warning", timeout_graceful_shutdown=2))
    thread = threading.Thread(target=server.run, args=([listening_socket],))
    thread.start()
    try:
        while not server.started:
            thread.join(POLL_INTERVAL_SECONDS)
            if not thread.is_alive():
                raise SystemExit(f"Cannot start the HTTP server on {HOST}:{port}")
        yield f"http://{HOST}:{port}"
    finally:
        server.should_exit = True
        thread.join()


@contextmanager
def run_worker_in_thread(settings: Settings) -> Iterator[None]:
    celery = create_worker(settings)
    celery.conf.broker_transport_options = {"polling_interval": POLL_INTERVAL_SECONDS}
    with start_worker(celery, perform_ping_check=False):
        yield


@contextmanager
def run_test_server(*, should_seed: bool) -> Iterator[dict[str, object]]:
    with (
        open_temporary_database() as database_url,
        TemporaryDirectory(prefix="ridgecap-files-") as storage_directory,
        socket.create_server((HOST, 0)) as smtp_socket,
        socket.create_server((HOST, 0)) as inbox_socket,
        socket.create_server((HOST, 0)) as api_socket,
    ):
        migrate_database(database_url)
        settings = create_local_settings(
            database_url=database_url,
            # The API and the worker share this process, so no child process can outlive a killed test run.
            broker_url="memory://",
            storage_directory=Path(storage_directory),
            smtp_port=smtp_socket.getsockname()[1],
            api_port=api_socket.getsockname()[1],
        )
        if should_seed:
            asyncio.run(seed_database(settings, get_system_time()))
        with (
            serve_in_thread(create_inbox_app(smtp_socket), inbox_socket) as inbox_url,
            run_worker_in_thread(settings),
            serve_in_thread(create_test_app(settings), api_socket) as api_url,
        ):
            environment = {"TEST_DATABASE_URL": database_url, "TEST_STORAGE_DIRECTORY": storage_directory}
            yield {"apiUrl": api_url, "inboxUrl": inbox_url, "apiEnvironment": environment}


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--seed", action="store_true", help="create the demo company")
    arguments = parser.parse_args()

    stop_event = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda _number, _frame: stop_event.set())

    minimize_password_cost()
    with run_test_server(should_seed=arguments.seed) as description:
        print(json.dumps(description), flush=True)
        stop_event.wait()


if __name__ == "__main__":
    main()
