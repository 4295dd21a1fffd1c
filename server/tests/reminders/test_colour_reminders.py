"""The `job` fixture's deadline is 17 March 2027. Melbourne is at UTC+11 throughout March."""

import asyncio

import pytest

from ridgecap.reminders.tasks import send_colour_reminders
from ridgecap.selections.models import SelectionStatus
from ridgecap.tasks import create_worker
from tests.jobs.support import start_maintenance
from tests.mail.support import pop_subjects

DUE_TIME = "2027-03-14T09:00+11:00"
OVERDUE_TIME = "2027-03-18T09:00+11:00"
DUE = ("colours_due", "2027-03-17")
OVERDUE = ("colours_overdue", "2027-03-17")


@pytest.fixture
async def category(factory, company):
    return await factory.create_category(company)


@pytest.fixture(autouse=True)
async def option(factory, category):
    return await factory.create_option(category)


@pytest.fixture(autouse=True)
async def selection(factory, job, category):
    return await factory.create_selection(job, category)


@pytest.fixture
def run_task_at(resources, clock):
    async def run(*timestamps):
        for timestamp in timestamps:
            clock.set_time(timestamp)
            await send_colour_reminders(resources)

    return run


async def list_reminders(client):
    """Return (kind, due date) for each reminder, oldest first."""
    events = (await client.get("/events")).json()["items"]
    return [
        (event["kind"], event["details"]["dueDate"]) for event in reversed(events) if not event["actorId"]
    ]


@pytest.mark.parametrize(
    ("timestamp", "expected"),
    [
        ("2027-03-13T17:00+11:00", []),
        ("2027-03-14T09:00+11:00", [DUE]),
        ("2027-03-17T17:59+11:00", [DUE]),
        ("2027-03-18T09:00+11:00", [OVERDUE]),
    ],
)
async def test_reminder_follows_the_company_date(run_task_at, customer_client, timestamp, expected):
    await run_task_at(timestamp)

    assert await list_reminders(customer_client) == expected


@pytest.mark.parametrize("timestamp", ["2027-03-18T08:59+11:00", "2027-03-18T18:00+11:00"])
async def test_nothing_is_recorded_outside_business_hours(run_task_at, customer_client, timestamp):
    await run_task_at(timestamp)

    assert await list_reminders(customer_client) == []


async def test_hours_are_those_of_the_company_time_zone(run_task_at, factory, company, customer_client):
    await factory.update_row(company, timezone="Australia/Perth")

    await run_task_at(OVERDUE_TIME)

    assert await list_reminders(customer_client) == []


async def test_each_reminder_is_recorded_once(run_task_at, customer_client):
    await run_task_at(DUE_TIME, "2027-03-15T09:00+11:00", OVERDUE_TIME, "2027-03-25T09:00+11:00")

    assert await list_reminders(customer_client) == [DUE, OVERDUE]


async def test_concurrent_runs_record_one_reminder(run_task_at, customer_client):
    await asyncio.gather(run_task_at(DUE_TIME), run_task_at(DUE_TIME))

    assert await list_reminders(customer_client) == [DUE]


async def test_extended_deadline_has_its_own_reminder(run_task_at, factory, company, customer_client):
    await run_task_at(DUE_TIME)
    await factory.update_row(company, selection_deadline_days=40)

    await run_task_at("2027-03-24T09:00+11:00")

    assert await list_reminders(customer_client) == [DUE, ("colours_due", "2027-03-27")]


async def test_submitted_colours_need_no_reminder(run_task_at, factory, selection, customer_client):
    await factory.update_row(selection, status=SelectionStatus.LOCKED)

    await run_task_at(DUE_TIME, OVERDUE_TIME)

    assert await list_reminders(customer_client) == []


async def test_category_without_an_active_option_needs_no_reminder(
    run_task_at, factory, option, customer_client
):
    await factory.update_row(option, active=False)

    await run_task_at(DUE_TIME)

    assert await list_reminders(customer_client) == []


async def test_unsubmitted_choice_of_an_inactive_option_needs_a_reminder(
    run_task_at, factory, selection, option, customer_client
):
    await factory.update_row(selection, option_id=option.id)
    await factory.update_row(option, active=False)

    await run_task_at(DUE_TIME)

    assert await list_reminders(customer_client) == [DUE]


async def test_handed_over_job_needs_no_reminder(run_task_at, factory, job, customer_client):
    await start_maintenance(factory, job)

    await run_task_at(OVERDUE_TIME)

    assert await list_reminders(customer_client) == []


@pytest.mark.parametrize(
    ("unlock_time", "expected"), [("2027-03-17T12:00+11:00", [OVERDUE]), ("2027-03-18T08:00+11:00", [])]
)
async def test_unlocked_selection_is_overdue_only_if_unlocked_by_the_deadline(
    run_task_at, clock, factory, selection, admin_client, unlock_time, expected
):
    await factory.update_row(selection, status=SelectionStatus.LOCKED)
    clock.set_time(unlock_time)
    response = await admin_client.post(f"/selections/{selection.id}/unlock", json={"reason": "Discontinued"})
    response.raise_for_status()

    await run_task_at(OVERDUE_TIME)

    assert await list_reminders(admin_client) == expected


async def test_customer_is_emailed_both_reminders(run_task_at, resources, customer):
    await run_task_at(DUE_TIME, OVERDUE_TIME)

    assert await pop_subjects(resources, customer.email) == [
        "Colours for 1 Test Street are overdue",
        "Your colours are due by 17 March 2027",
    ]


async def test_seller_is_emailed_only_the_overdue_reminder(run_task_at, resources, sales):
    await run_task_at(DUE_TIME, OVERDUE_TIME)

    assert await pop_subjects(resources, sales.email) == ["Colours for 1 Test Street are overdue"]


async def test_beat_runs_the_task_every_hour(settings):
    schedule = create_worker(settings).conf.beat_schedule

    assert schedule["reminders.send_colour_reminders"]["schedule"] == 3600
