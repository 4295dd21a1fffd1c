"""The production entry points, as child processes."""

import asyncio
import json
import sys
from contextlib import asynccontextmanager

import pytest
from httpx import AsyncClient
from websockets.asyncio.client import connect

from ridgecap.common.clock import get_system_time
from ridgecap.common.task_queue import create_celery
from ridgecap.request_id import REQUEST_ID_HEADER
from ridgecap.settings import load_settings
from tests.mail.processes import TIMEOUT_SECONDS, find_free_port, run_process, run_redis
from tests.operations.support import run_module
from tests.support.authentication import MemberAuth
from tests.support.sockets import receive_message, wait_for_close_code

CELERY_ARGUMENTS = ["celery", "--quiet", "--app=ridgecap.worker"]


@asynccontextmanager
async def run_api(environment):
    """Yield the process and its host and port, once it accepts connections."""
    port = find_free_port()
    command = [sys.executable, "-m", "ridgecap.main", f"--port={port}"]
    async with run_process(command, ready_text="Uvicorn running on", env=environment) as process:
        await process.stdout.readline()
        yield process, f"127.0.0.1:{port}"


async def read_entries_until(process, text):
    """Return the log entries up to the first whose event contains `text`."""
    entries = []
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not entries or text not in entries[-1]["event"]:
            entries.append(json.loads(await process.stdout.readline()))
    return entries


@pytest.fixture
def admin_auth(resources, clock, admin):
    clock.set_time(get_system_time().isoformat())
    return MemberAuth(admin, resources)


@pytest.fixture
async def worker(environment, tmp_path):
    """A worker on a Redis of its own, which `environment` then names."""
    redis_port = find_free_port()
    environment["BROKER_URL"] = f"redis://127.0.0.1:{redis_port}/0"
    command = [sys.executable, "-m", *CELERY_ARGUMENTS, "worker", "--concurrency=1", "--without-mingle"]
    async with (
        run_redis(redis_port, tmp_path),
        run_process(command, ready_text=" ready.", env=environment) as process,
    ):
        await process.stdout.readline()
        yield process
        # SIGKILL would leave the pool's child process running.
        process.terminate()
        await process.wait()


@pytest.mark.parametrize(
    "arguments",
    [["ridgecap.main"], [*CELERY_ARGUMENTS, "worker"], [*CELERY_ARGUMENTS, "beat"]],
    ids=["api", "worker", "beat"],
)
def test_entry_point_names_its_missing_settings_and_exits(environment, arguments):
    del environment["DATABASE_URL"], environment["JWT_SECRET"]

    result = run_module(arguments, environment)

    assert (result.returncode, result.stdout + result.stderr) == (
        1,
        "Invalid environment variables. DATABASE_URL: Field required; JWT_SECRET: Field required\n",
    )


@pytest.mark.parametrize("name", ["DATABASE_URL", "BROKER_URL", "JWT_SECRET", "STORAGE_URL"])
def test_invalid_setting_is_named_without_its_value(monkeypatch, environment, name):
    for variable_name, value in (environment | {name: "private-value"}).items():
        monkeypatch.setenv(variable_name, value)

    with pytest.raises(SystemExit, match=name) as exit_info:
        load_settings()

    assert "private-value" not in str(exit_info.value)


async def test_sigterm_closes_open_sockets_and_stops_cleanly(environment, admin_auth):
    async with run_api(environment) as (api, address), connect(f"ws://{address}/live") as socket:
        await socket.send(json.dumps({"token": admin_auth.create_token()}))
        await receive_message(socket)

        api.terminate()

        entries = await read_entries_until(api, "Application shutdown complete")
        assert await wait_for_close_code(socket) == 1012
        assert {entry["level"] for entry in entries} == {"info"}


async def test_api_process_logs_no_query_string(environment):
    async with run_api(environment) as (api, address), AsyncClient() as client:
        async with connect(f"ws://{address}/live?token=private-value"):
            await client.get(f"http://{address}/health?token=private-value")

        entries = await read_entries_until(api, "request_finished")

    assert "private-value" not in json.dumps(entries)


async def test_worker_logs_a_task_under_the_id_of_its_request(environment, worker, admin_auth):
    async with run_api(environment) as (_, address), AsyncClient(auth=admin_auth) as client:
        response = await client.post(f"http://{address}/exports", json={})

    *_, entry = await read_entries_until(worker, "succeeded")

    assert entry["task"] == "exports.build_export"
    assert entry["request_id"] == response.headers[REQUEST_ID_HEADER]


async def test_failed_task_is_logged_without_the_exception_message(environment, worker):
    with create_celery(environment["BROKER_URL"]) as celery:
        # Python quotes a 32-character id in the error that it raises for a non-hexadecimal one.
        celery.send_task("exports.build_export", ["private".ljust(32, "x")])
        celery.send_task("transactions.delete_old_idempotency_records")

    entries = await read_entries_until(worker, "succeeded")

    [failure] = [entry for entry in entries if entry["level"] == "error"]
    assert (failure["event"], failure["exception"]["type"]) == ("task_failed", "builtins.ValueError")
    assert "private" not in json.dumps(entries)
