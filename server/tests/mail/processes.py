"""A real redis-server and a real Celery worker, as child processes of a test."""

import asyncio
import socket
import sys
from contextlib import asynccontextmanager

from pydantic import SecretStr

TIMEOUT_SECONDS = 90


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        return server_socket.getsockname()[1]


async def wait_for_output(process, text):
    """Return once `process` has written `text`. If it exits first, raise with its output."""
    try:
        await asyncio.wait_for(process.stdout.readuntil(text.encode()), TIMEOUT_SECONDS)
    except asyncio.IncompleteReadError as error:
        raise RuntimeError(f"the process exited before writing {text!r}:\n{error.partial.decode()}") from None


@asynccontextmanager
async def run_process(command, *, ready_text, **options):
    process = await asyncio.create_subprocess_exec(
        *command, stdout=asyncio.subprocess.PIPE, stderr=asyncio.subprocess.STDOUT, **options
    )
    try:
        await wait_for_output(process, ready_text)
        yield process
    finally:
        if process.returncode is None:
            process.kill()
        await process.communicate()


def run_redis(port, working_directory):
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return run_process(command, ready_text="Ready to accept connections", cwd=working_directory)


def run_worker(settings):
    """Run the production entry point, with `settings` as its whole environment."""
    environment = {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
        if value is not None
    }
    worker_options = ["--pool=solo", "--loglevel=INFO", "--without-mingle"]
    command = [sys.executable, "-m", "celery", "--app=ridgecap.worker", "worker", *worker_options]
    return run_process(command, ready_text=" ready.", env=environment)
