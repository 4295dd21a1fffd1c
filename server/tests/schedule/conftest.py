import pytest

from tests.schedule.support import plan_two_stages


@pytest.fixture
async def stages(factory, supervisor_client, job):
    return await plan_two_stages(factory, supervisor_client, job)
