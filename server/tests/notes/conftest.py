import pytest


@pytest.fixture
async def note(factory, job, supervisor):
    return await factory.create_note(job, supervisor)


@pytest.fixture
async def shared_note(factory, job, supervisor):
    return await factory.create_note(job, supervisor, shared_with_customer=True, lat=-37.8, lng=144.9)
