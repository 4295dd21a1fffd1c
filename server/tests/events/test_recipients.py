import pytest


@pytest.fixture
async def completed_stage(factory, job, supervisor_client, admin):
    stage = await factory.create_stage(job, checklist=[])
    await factory.create_stage(job, order=1)
    await supervisor_client.post(f"/stages/{stage.id}/complete", json={})


async def get_completion_event(client):
    events = (await client.get("/events")).json()["items"]
    return next(event for event in events if event["kind"] == "stage_completed")


async def test_customer_is_recipient(completed_stage, customer_client):
    assert (await get_completion_event(customer_client))["isRecipient"] is True


async def test_admin_is_recipient(completed_stage, admin_client):
    assert (await get_completion_event(admin_client))["isRecipient"] is True


async def test_actor_is_not_recipient(completed_stage, supervisor_client):
    assert (await get_completion_event(supervisor_client))["isRecipient"] is False


async def test_unconcerned_staff_member_is_not_recipient(completed_stage, sales_client):
    assert (await get_completion_event(sales_client))["isRecipient"] is False


async def test_other_recipients_are_not_disclosed(completed_stage, customer_client):
    assert "recipientIds" not in await get_completion_event(customer_client)
