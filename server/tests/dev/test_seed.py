from contextlib import contextmanager
from datetime import UTC, date, datetime

import psycopg
import pytest
from httpx import ASGITransport, AsyncClient

from dev.server.databases import migrate_database, open_temporary_database
from dev.server.seed import seed_database
from dev.server.seed.accounts import DEMO_ACCOUNTS
from dev.server.seed.timeline import Timeline
from dev.server.settings import create_local_settings
from dev.server.test_server import minimize_password_cost
from ridgecap.app import create_app

# Five minutes into a Monday in Melbourne, so that no working hour of today has passed.
NOW = datetime(2027, 2, 28, 13, 5, tzinfo=UTC)
TODAY = "2027-03-01"
PASSWORDS = {account["email"]: account["password"] for account in DEMO_ACCOUNTS}


@contextmanager
def open_empty_settings(storage_directory):
    minimize_password_cost()
    with open_temporary_database() as database_url:
        migrate_database(database_url)
        yield create_local_settings(
            database_url=database_url,
            broker_url="memory://",
            storage_directory=storage_directory,
            smtp_port=1025,
        )


def query_column(settings, statement):
    with psycopg.connect(settings.database_url.get_secret_value()) as connection:
        return [value for (value,) in connection.execute(statement)]


@pytest.fixture(scope="module")
async def seeded_settings(tmp_path_factory):
    with open_empty_settings(tmp_path_factory.mktemp("seed")) as settings:
        await seed_database(settings, NOW)
        yield settings


@pytest.fixture(scope="module")
async def client(seeded_settings):
    app = create_app(seeded_settings, lambda: NOW)
    async with (
        app.router.lifespan_context(app),
        AsyncClient(transport=ASGITransport(app), base_url="http://api") as client,
    ):
        yield client


async def sign_in(client, email):
    response = await client.post("/auth/login", json={"email": email, "password": PASSWORDS[email]})
    return response.raise_for_status().json()


async def get_as(client, email, path):
    session = await sign_in(client, email)
    response = await client.get(path, headers={"Authorization": f"Bearer {session['accessToken']}"})
    return response.raise_for_status()


async def list_as(client, email, path):
    return (await get_as(client, email, path)).json()["items"]


@pytest.mark.parametrize("account", DEMO_ACCOUNTS, ids=lambda account: account["email"])
async def test_demo_account_signs_in_with_its_role(client, account):
    session = await sign_in(client, account["email"])

    assert session["membership"]["role"] == account["role"]


@pytest.mark.parametrize(
    ("path", "field", "expected"),
    [
        ("/leads", "status", {"new", "contacted", "quoted", "won", "lost"}),
        ("/leads", "source", {"web", "referral", "display_home", "other"}),
        ("/quotes", "status", {"draft", "sent", "accepted", "declined", "superseded"}),
        ("/jobs", "status", {"pre_construction", "construction", "handover", "maintenance", "closed"}),
        ("/maintenance-requests", "status", {"open", "scheduled", "in_progress", "resolved", "rejected"}),
        ("/maintenance-requests", "priority", {"low", "normal", "urgent"}),
        ("/defects", "fixed", {True, False}),
        ("/members", "active", {True, False}),
        ("/colour-options", "active", {True, False}),
    ],
)
async def test_records_cover_every_value(client, path, field, expected):
    records = await list_as(client, "admin@example.com", path)

    assert {record[field] for record in records} == expected


async def test_quotes_have_12_to_32_items(client):
    quotes = await list_as(client, "sales@example.com", "/quotes")

    item_counts = [len(quote["items"]) for quote in quotes if not quote["isBackfilled"]]
    assert (min(item_counts), max(item_counts)) == (12, 32)


async def test_house_templates_are_whole_houses(client):
    templates = await list_as(client, "sales@example.com", "/house-templates")

    item_counts = {template["name"]: len(template["items"]) for template in templates}
    assert item_counts == {"Acacia 24": 150, "Hakea 21": 144, "Waratah 32": 156}


async def test_main_customer_is_at_lock_up(client):
    stages = await list_as(client, "priya.nair@example.com", "/stages")

    assert [stage["name"] for stage in stages if stage["state"] == "in_progress"] == ["Lock-up"]


async def test_main_customer_has_four_unsubmitted_colours(client):
    selections = await list_as(client, "priya.nair@example.com", "/selections")

    assert [selection["status"] for selection in selections if selection["optionId"]] == ["open"] * 4


async def test_main_customer_can_download_a_shared_photo(client):
    notes = await list_as(client, "priya.nair@example.com", "/notes")

    response = await get_as(client, "priya.nair@example.com", notes[0]["photoPaths"][0])

    assert response.headers["Content-Type"] == "image/jpeg"


async def test_main_customer_has_unread_updates(seeded_settings):
    unread_counts = query_column(
        seeded_settings,
        """SELECT count(*) FROM event
           JOIN job ON job.id = event.job_id JOIN member ON member.id = job.customer_member_id
           WHERE member.email = 'priya.nair@example.com' AND event.created_at > member.updates_read_at""",
    )

    assert unread_counts == [9]


async def test_prospective_customer_has_one_sent_quote(client):
    quotes = await list_as(client, "mei.lin@example.com", "/quotes")

    assert [quote["status"] for quote in quotes] == ["sent"]


@pytest.mark.parametrize(
    ("email", "expected"),
    [
        ("mei.lin@example.com", []),
        ("zoe.papadopoulos@example.com", ["handover"]),
        ("daniel.osei@example.com", ["closed", "maintenance"]),
    ],
)
async def test_customer_has_jobs_with_statuses(client, email, expected):
    jobs = await list_as(client, email, "/jobs")

    assert sorted(job["status"] for job in jobs) == expected


async def test_unsigned_handover_has_a_finished_checklist(client):
    [handover] = await list_as(client, "zoe.papadopoulos@example.com", "/handovers")

    assert {item["done"] for item in handover["checklist"]} == {True}


async def test_one_stage_is_late(client):
    stages = await list_as(client, "supervisor@example.com", "/stages?limit=100")

    planned_stages = [stage for stage in stages if stage["plannedEnd"] and stage["state"] != "complete"]
    assert [stage["name"] for stage in planned_stages if stage["plannedEnd"] < TODAY] == ["Frame"]


async def test_one_job_missed_the_colour_deadline(seeded_settings):
    addresses = query_column(
        seeded_settings,
        """SELECT job.address FROM job JOIN company ON company.id = job.company_id
           WHERE colours_submitted_at IS NULL AND contract_date + selection_deadline_days < '2027-03-01'""",
    )

    assert addresses == ["21 Kurrajong Street, Tarneit"]


async def test_outbox_holds_only_the_valid_invites(seeded_settings):
    recipients = query_column(seeded_settings, "SELECT recipient FROM outbox_email ORDER BY recipient")

    assert recipients == ["grace.achieng@example.com", "lachlan.reid@example.com"]


async def test_second_run_creates_no_company(seeded_settings):
    await seed_database(seeded_settings, NOW)

    assert query_column(seeded_settings, "SELECT name FROM company") == ["Banksia Homes"]


async def test_interrupted_run_leaves_no_account(tmp_path, monkeypatch):
    def raise_error(*_arguments):
        raise InterruptedError

    # The catalogue's photos are drawn after the admin has registered and created the company.
    monkeypatch.setattr("dev.server.seed.catalogue.render_texture", raise_error)
    with open_empty_settings(tmp_path) as settings:
        with pytest.raises(InterruptedError):
            await seed_database(settings, NOW)

        assert query_column(settings, "SELECT email FROM account") == []


@pytest.mark.parametrize(
    ("end_time", "day", "expected"),
    [
        ("2027-03-01T00:05+11:00", -1, date(2027, 2, 26)),
        ("2027-03-03T12:00+11:00", 3, date(2027, 3, 9)),
        ("2027-03-06T12:00+11:00", 0, date(2027, 3, 9)),
        ("2027-03-07T12:00+11:00", -1, date(2027, 3, 5)),
    ],
)
def test_days_skip_weekends_and_holidays(end_time, day, expected):
    assert Timeline(datetime.fromisoformat(end_time)).to_date(day) == expected
