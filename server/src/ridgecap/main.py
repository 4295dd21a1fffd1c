"""Production entry point of the API: `python -m ridgecap.main`."""

import argparse
import gc

import uvicorn
from fastapi import FastAPI

from ridgecap.app import create_app
from ridgecap.logs.configuration import configure_logging
from ridgecap.logs.task_log import configure_task_logging
from ridgecap.settings import load_settings

# A client sends one message, which holds its access token.
MAX_SOCKET_MESSAGE_BYTES = 4096
SHUTDOWN_TIMEOUT_SECONDS = 20
# Above the 60 s that proxies commonly keep an idle connection, so that none reuses a closed one.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
# With uvicorn's 5 s, a busy host's supervisor kills each child while it is still importing this module.
CHILD_HEALTH_CHECK_TIMEOUT_SECONDS = 60
GARBAGE_COLLECTION_THRESHOLD = 50_000


def reduce_garbage_collection() -> None:
    """With the defaults, a large page triggers full collections that traverse every imported module."""
    gc.freeze()
    gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)


def create_production_app() -> FastAPI:
    configure_logging()
    configure_task_logging()
    app = create_app(load_settings())
    reduce_garbage_collection()
    return app


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    arguments = parser.parse_args()

    # With WEB_CONCURRENCY above 1 this process is only a supervisor, and never calls the factory.
    load_settings()
    configure_logging()
    uvicorn.run(
        "ridgecap.main:create_production_app",
        factory=True,
        host=arguments.host,
        port=arguments.port,
        log_config=None,
        access_log=False,
        server_header=False,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        # Messages are a few bytes long, and each socket would hold the buffers of a compressor.
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=CHILD_HEALTH_CHECK_TIMEOUT_SECONDS,
    )


if __name__ == "__main__":
    main()
