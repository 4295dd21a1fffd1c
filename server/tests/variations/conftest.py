import pytest

from tests.variations.builders import approve_variation, create_draft, list_variations, post_action


@pytest.fixture
def send_latest(sales_client):
    async def send():
        latest_variation = (await list_variations(sales_client))[-1]
        return (await post_action(sales_client, latest_variation, "send")).raise_for_status().json()

    return send


@pytest.fixture
def approve_latest(customer_client, send_latest):
    async def approve():
        return (await approve_variation(customer_client, await send_latest())).raise_for_status().json()

    return approve


@pytest.fixture
async def draft(supervisor_client, job):
    return await create_draft(supervisor_client, job)


@pytest.fixture
async def sent_variation(draft, send_latest):
    return await send_latest()


@pytest.fixture
async def approved_variation(draft, approve_latest):
    return await approve_latest()
