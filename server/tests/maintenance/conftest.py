import pytest

from tests.jobs.support import start_maintenance


@pytest.fixture
async def maintenance_job(factory, job):
    return await start_maintenance(factory, job)


@pytest.fixture
async def open_request(factory, maintenance_job):
    return await factory.create_request(maintenance_job)
