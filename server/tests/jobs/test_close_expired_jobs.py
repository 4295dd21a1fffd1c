import pytest

from ridgecap.jobs.tasks import close_expired_jobs
from tests.jobs.support import start_maintenance


@pytest.fixture(autouse=True)
async def maintenance_job(factory, job):
    return await start_maintenance(factory, job)


async def get_cursor(client):
    return (await client.get("/sync")).json()["cursor"]


async def pull_job_statuses(client, cursor):
    page = (await client.get("/sync", params={"cursor": cursor})).json()
    return [job["status"] for job in page["records"]["job"]]


async def test_job_closes_at_midnight_in_company_time_zone(resources, clock, admin_client):
    cursor = await get_cursor(admin_client)
    clock.set_time("2028-02-20T13:00Z")

    await close_expired_jobs(resources)

    assert await pull_job_statuses(admin_client, cursor) == ["closed"]


async def test_job_is_unchanged_on_last_day_of_maintenance(resources, clock, admin_client):
    cursor = await get_cursor(admin_client)
    clock.set_time("2028-02-20T12:59Z")

    await close_expired_jobs(resources)

    assert await pull_job_statuses(admin_client, cursor) == []


async def test_second_run_changes_nothing(resources, clock, admin_client):
    clock.set_time("2028-02-20T13:00Z")
    await close_expired_jobs(resources)
    cursor = await get_cursor(admin_client)

    await close_expired_jobs(resources)

    assert await pull_job_statuses(admin_client, cursor) == []
