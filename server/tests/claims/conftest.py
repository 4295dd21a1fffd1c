from functools import partial

import pytest

from tests.claims.support import create_billed_job


@pytest.fixture
def create_job(factory, sales, customer, admin_client):
    return partial(create_billed_job, factory, sales, customer, admin_client)


@pytest.fixture
async def job(create_job):
    """A contract of 1,000.00: Deposit 100.00, Stage 1 400.00 and Stage 2 500.00."""
    return await create_job()


@pytest.fixture
async def deposit(job):
    return await job.issue_claim("Deposit", "100.00")
