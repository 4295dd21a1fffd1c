from tests.jobs.support import get_job_status, list_events, start_maintenance
from tests.support.responses import get_error


async def reopen_stage(client, stage, reason="Failed inspection"):
    return await client.post(f"/stages/{stage.id}/reopen", json={"reason": reason})


async def test_reopened_stage_is_in_progress(supervisor_client, completed_stage):
    response = await reopen_stage(supervisor_client, completed_stage)

    assert (response.json()["state"], response.json()["actualEnd"]) == ("in_progress", None)


async def test_reopening_returns_job_to_construction(supervisor_client, job, completed_stage):
    await reopen_stage(supervisor_client, completed_stage)

    assert await get_job_status(supervisor_client, job) == "construction"


async def test_reopening_records_reason(supervisor_client, completed_stage):
    await reopen_stage(supervisor_client, completed_stage)

    [event] = await list_events(supervisor_client, "stage_reopened")
    assert event["details"]["reason"] == "Failed inspection"


async def test_customer_does_not_see_reopening_event(supervisor_client, customer_client, completed_stage):
    await reopen_stage(supervisor_client, completed_stage)

    events = (await customer_client.get("/portal")).json()["event"]
    assert {event["kind"] for event in events} == {"stage_completed", "handover_ready"}


async def test_reopening_requires_reason(supervisor_client, completed_stage):
    response = await reopen_stage(supervisor_client, completed_stage, reason=" ")

    assert response.json()["fields"] == {"reason": "string_too_short"}


async def test_repeated_reopening_succeeds(supervisor_client, completed_stage):
    await reopen_stage(supervisor_client, completed_stage)

    response = await reopen_stage(supervisor_client, completed_stage)

    assert response.json()["state"] == "in_progress"


async def test_reopening_after_signing_is_refused(factory, supervisor_client, job, completed_stage):
    await start_maintenance(factory, job)

    response = await reopen_stage(supervisor_client, completed_stage)

    assert get_error(response) == (422, "handover_signed")


async def test_sales_consultant_cannot_reopen_stage(sales_client, completed_stage):
    response = await reopen_stage(sales_client, completed_stage)

    assert response.status_code == 403
