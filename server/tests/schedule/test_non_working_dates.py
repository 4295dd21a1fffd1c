from datetime import date, timedelta

import pytest

from ridgecap.calendars.non_working_dates import get_regional_holidays
from ridgecap.calendars.tasks import refresh_holiday_calendars
from tests.schedule.support import get_planned_finish
from tests.support.responses import get_error

SHUTDOWN = {"name": "Training", "startDate": "2027-04-08", "endDate": "2027-04-12"}


async def get_synced_calendar(client):
    [calendar] = (await client.get("/sync")).json()["records"]["holidayCalendar"]
    return calendar


@pytest.mark.parametrize(
    ("country", "region", "expected_subdivision"),
    [("AU", "victoria", "VIC"), ("NZ", "Auckland", "AUK"), ("NZ", "Hobbiton", None), ("AU", None, None)],
)
def test_region_resolves_to_subdivision(country, region, expected_subdivision):
    assert get_regional_holidays(country, region, 2027).subdivision == expected_subdivision


def test_country_without_calendar_has_no_holidays():
    assert get_regional_holidays("TA", None, 2027).holidays == []


def test_bank_holiday_is_working_day():
    assert date(2027, 8, 2) not in [
        holiday.date for holiday in get_regional_holidays("AU", "NSW", 2027).holidays
    ]


async def test_shutdown_replans_active_jobs(admin_client, job, stages):
    await admin_client.post("/shutdowns", json=SHUTDOWN)

    assert await get_planned_finish(admin_client, job) == "2027-04-21"


async def test_shutdown_before_work_resets_original_finish(admin_client, job, stages):
    await admin_client.post("/shutdowns", json=SHUTDOWN)

    assert (await admin_client.get(f"/jobs/{job.id}")).json()["originalFinish"] == "2027-04-21"


async def test_shutdown_after_work_started_keeps_original_finish(admin_client, job, stages):
    await admin_client.post(f"/stages/{stages[0].id}/complete")

    await admin_client.post("/shutdowns", json=SHUTDOWN)

    assert (await admin_client.get(f"/jobs/{job.id}")).json()["originalFinish"] == "2027-04-16"


async def test_shutdown_after_work_started_moves_due_finish(admin_client, job, stages):
    await admin_client.post(f"/stages/{stages[0].id}/complete")

    await admin_client.post("/shutdowns", json=SHUTDOWN)

    assert (await admin_client.get(f"/jobs/{job.id}")).json()["dueFinish"] == "2027-04-21"


async def test_extending_shutdown_replans_active_jobs(admin_client, job, stages):
    shutdown = (await admin_client.post("/shutdowns", json=SHUTDOWN)).json()
    end_date = date.fromisoformat(SHUTDOWN["endDate"]) + timedelta(weeks=1)

    await admin_client.patch(f"/shutdowns/{shutdown['id']}", json={"endDate": str(end_date)})

    assert await get_planned_finish(admin_client, job) == "2027-04-28"


async def test_deleting_shutdown_restores_finish(admin_client, job, stages):
    shutdown = (await admin_client.post("/shutdowns", json=SHUTDOWN)).json()

    await admin_client.delete(f"/shutdowns/{shutdown['id']}")

    assert await get_planned_finish(admin_client, job) == "2027-04-16"


@pytest.mark.parametrize(
    ("end_date", "expected_code"), [("2027-04-07", "end_before_start"), ("2028-04-08", "shutdown_too_long")]
)
async def test_invalid_shutdown_period_is_refused(admin_client, end_date, expected_code):
    response = await admin_client.post("/shutdowns", json=SHUTDOWN | {"endDate": end_date})

    assert get_error(response) == (422, expected_code)


async def test_region_change_replans_active_jobs(factory, admin_client, job):
    await factory.create_stage(job, duration_days=5)
    await admin_client.patch(f"/jobs/{job.id}", json={"startDate": "2027-10-29"})

    await admin_client.patch("/company", json={"region": "NSW"})

    assert await get_planned_finish(admin_client, job) == "2027-11-04"


async def test_region_change_syncs_holidays(admin_client):
    await admin_client.patch("/company", json={"region": "VIC"})

    holidays = (await get_synced_calendar(admin_client))["holidays"]
    assert {"date": "2027-11-02", "name": "Melbourne Cup Day"} in holidays


async def test_task_extends_horizon_in_new_year(resources, clock, admin_client):
    await admin_client.patch("/company", json={"region": "VIC"})
    clock.set_time("2028-01-01T00:00:00Z")

    await refresh_holiday_calendars(resources)

    clock.reset()
    assert (await get_synced_calendar(admin_client))["holidays"][-1]["date"].startswith("2033-")
