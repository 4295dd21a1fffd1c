from tests.support.responses import get_error


async def plan_stage(client, stage, **body):
    return await client.patch(f"/stages/{stage.id}", json=body)


async def test_stage_may_start_and_end_on_same_day(supervisor_client, stage):
    response = await plan_stage(supervisor_client, stage, plannedStart="2027-03-08", plannedEnd="2027-03-08")

    assert (response.json()["plannedStart"], response.json()["plannedEnd"]) == ("2027-03-08", "2027-03-08")


async def test_start_after_stored_end_is_refused(supervisor_client, stage):
    await plan_stage(supervisor_client, stage, plannedEnd="2027-03-08")

    response = await plan_stage(supervisor_client, stage, plannedStart="2027-03-09")

    assert get_error(response) == (422, "end_before_start")


async def test_planned_date_can_be_cleared(supervisor_client, stage):
    await plan_stage(supervisor_client, stage, plannedStart="2027-03-08", plannedEnd="2027-03-12")

    response = await plan_stage(supervisor_client, stage, plannedEnd=None)

    assert (response.json()["plannedStart"], response.json()["plannedEnd"]) == ("2027-03-08", None)


async def test_edits_to_same_date_conflict(admin_client, supervisor_client, stage):
    await plan_stage(admin_client, stage, plannedEnd="2027-03-12")

    response = await plan_stage(
        supervisor_client, stage, plannedEnd="2027-03-19", expectedValues={"plannedEnd": None}
    )

    assert get_error(response) == (409, "conflict")


async def test_state_is_not_writable(supervisor_client, stage):
    response = await plan_stage(supervisor_client, stage, state="complete")

    assert response.json()["fields"] == {"state": "extra_forbidden"}
