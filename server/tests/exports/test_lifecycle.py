import asyncio
from dataclasses import replace

import pytest
from obstore.exceptions import GenericError
from obstore.store import LocalStore

from ridgecap.exports.progress import ExportProgress
from ridgecap.exports.tasks import build_export, delete_expired_exports, retry_pending_exports
from tests.exports.support import create_ready_export, fetch_export, request_export
from tests.mail.support import pop_subjects
from tests.support.responses import get_error, list_ids


class RecordingCelery:
    def __init__(self):
        self.tasks = []

    def send_task(self, name, arguments, **_options):
        self.tasks.append((name, *arguments))


@pytest.fixture
def fail_attempts(resources, tmp_path):
    """Return a function that runs attempts against an object store that refuses archives."""
    (tmp_path / "exports").touch()
    failing_resources = replace(resources, object_store=LocalStore(tmp_path))

    async def fail(export_id, attempt_count):
        for _ in range(attempt_count):
            with pytest.raises(GenericError):
                await build_export(failing_resources, export_id)

    return fail


async def list_export_ids(client):
    return list_ids((await client.get("/exports")).json()["items"])


async def count_archives(resources, company):
    return len(await resources.object_store.list(f"exports/{company.id}").collect_async())


async def test_new_export_is_pending(admin_client):
    export = await fetch_export(admin_client, await request_export(admin_client))

    assert (export["status"], export["progressPercent"], export["sizeBytes"]) == ("pending", 0, None)


async def test_only_an_admin_can_request_an_export(sales_client, supervisor_client, customer_client):
    clients = [sales_client, supervisor_client, customer_client]

    responses = [await client.post("/exports", json={}) for client in clients]

    assert [get_error(response) for response in responses] == [(403, "forbidden")] * 3


async def test_second_request_returns_the_pending_export(admin_client):
    export_id = await request_export(admin_client)

    assert await request_export(admin_client) == export_id


async def test_progress_is_visible_during_the_build(resources, admin_client):
    export_id = await request_export(admin_client)

    await ExportProgress(resources, export_id, step_count=5).finish_step()

    assert (await fetch_export(admin_client, export_id))["progressPercent"] == 19


async def test_built_export_is_ready_for_seven_days(resources, admin_client):
    export = await fetch_export(admin_client, await create_ready_export(resources, admin_client))

    assert (export["status"], export["expiresAt"]) == ("ready", "2027-03-08T00:00:00.000000Z")


async def test_duplicate_tasks_email_the_admin_once(resources, admin, admin_client):
    export_id = await request_export(admin_client)

    await asyncio.gather(*(build_export(resources, export_id) for _ in range(4)))
    await build_export(resources, export_id)

    assert await pop_subjects(resources, admin.email) == ["Your Ridgecap export is ready"]


async def test_deactivated_admin_is_not_emailed(resources, factory, admin, admin_client):
    export_id = await request_export(admin_client)
    await factory.update_row(admin, active=False)

    await build_export(resources, export_id)

    assert await pop_subjects(resources, admin.email) == []


async def test_beat_publishes_a_task_for_a_pending_export(resources, admin_client):
    export_id = await request_export(admin_client)
    celery = RecordingCelery()

    await retry_pending_exports(replace(resources, celery=celery))

    assert ("exports.build_export", str(export_id)) in celery.tasks


async def test_third_attempt_can_succeed(resources, admin_client, fail_attempts):
    export_id = await request_export(admin_client)
    await fail_attempts(export_id, 2)

    await build_export(resources, export_id)

    assert (await fetch_export(admin_client, export_id))["status"] == "ready"


async def test_export_is_reported_failed_after_three_attempts(resources, admin, admin_client, fail_attempts):
    export_id = await request_export(admin_client)
    await fail_attempts(export_id, 3)

    await build_export(resources, export_id)

    assert (await fetch_export(admin_client, export_id))["status"] == "failed"
    assert await pop_subjects(resources, admin.email) == ["Your Ridgecap export didn't finish"]


async def test_previous_export_stays_available_while_the_next_is_pending(resources, clock, admin_client):
    previous_id = await create_ready_export(resources, admin_client)
    clock.advance_time(hours=1)

    export_id = await request_export(admin_client)

    assert await list_export_ids(admin_client) == [str(export_id), str(previous_id)]


async def test_ready_export_replaces_the_previous_one(resources, admin_client):
    await create_ready_export(resources, admin_client)

    export_id = await create_ready_export(resources, admin_client)

    assert await list_export_ids(admin_client) == [str(export_id)]


async def test_expired_export_is_not_listed(resources, clock, admin_client):
    await create_ready_export(resources, admin_client)

    clock.advance_time(days=7)

    assert await list_export_ids(admin_client) == []


@pytest.mark.parametrize(("hours_since_expiry", "expected_count"), [(5, 1), (6, 0)])
async def test_archive_is_deleted_six_hours_after_expiry(
    resources, clock, company, admin_client, hours_since_expiry, expected_count
):
    await create_ready_export(resources, admin_client)
    clock.advance_time(days=7, hours=hours_since_expiry)

    await delete_expired_exports(resources)

    assert await count_archives(resources, company) == expected_count
