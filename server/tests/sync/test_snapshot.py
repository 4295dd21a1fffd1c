from datetime import timedelta

from ridgecap.jobs.models import JobStatus
from ridgecap.leads.models import LeadStatus
from ridgecap.quotes.models import QuoteStatus
from ridgecap.sync.working_set import JOB_DETAIL_TYPES
from tests.support.responses import get_error, list_ids
from tests.support.vectors import load_vectors
from tests.sync.support import collect_ids, pull_all_pages, pull_page, pull_remaining_pages


def test_job_detail_types_agree_with_app():
    assert list(JOB_DETAIL_TYPES) == load_vectors("job-detail-types")


async def test_pages_hold_every_record_once(factory, sales, sales_client):
    leads = [await factory.create_lead(sales) for _ in range(5)]

    pages = await pull_all_pages(sales_client, limit=2)

    assert sorted(collect_ids(pages, "lead")) == sorted(str(lead.id) for lead in leads)


async def test_open_lead_precedes_lead_of_closed_job(factory, sales, sales_client, job):
    open_lead = await factory.create_lead(sales, status=LeadStatus.QUOTED)
    await sales_client.patch(f"/leads/{job.lead_id}", json={"notes": "Changed last"})
    await factory.update_row(job, status=JobStatus.CLOSED)

    pages = await pull_all_pages(sales_client, limit=1)

    assert collect_ids(pages, "lead") == [str(open_lead.id), str(job.lead_id)]


async def test_shutdowns_precede_stages(factory, admin_client, job):
    await factory.create_stage(job)
    body = {"name": "Summer", "startDate": "2027-12-20", "endDate": "2028-01-07"}
    shutdown = (await admin_client.post("/shutdowns", json=body)).raise_for_status().json()

    pages = await pull_all_pages(admin_client, limit=1)

    stage_index = next(index for index, page in enumerate(pages) if page["records"]["jobStage"])
    assert collect_ids(pages[:stage_index], "shutdown") == [shutdown["id"]]


async def test_percent_rises_with_each_page(factory, sales, sales_client):
    for _ in range(5):
        await factory.create_lead(sales)

    pages = await pull_all_pages(sales_client, limit=2)

    percents = [page["snapshot"]["percent"] for page in pages[:-1]]
    assert len(percents) > 1
    assert percents == sorted(set(percents))


async def test_record_changed_between_pages_is_delivered(sales_client, lead):
    first_page = await pull_page(sales_client, limit=1)
    await sales_client.patch(f"/leads/{lead.id}", json={"name": "Renamed"})

    pages = await pull_remaining_pages(sales_client, first_page, limit=1)

    assert {record["name"] for page in pages for record in page["records"]["lead"]} == {"Renamed"}


async def test_closed_job_arrives_without_stages_or_quote_items(factory, sales_client, job):
    await factory.create_stage(job)
    await factory.update_row(job, status=JobStatus.CLOSED)

    records = (await pull_page(sales_client))["records"]

    assert list_ids(records["job"]) == [str(job.id)]
    assert records["jobStage"] == []
    assert [quote["items"] for quote in records["quote"]] == [None]


async def test_long_expired_quote_omits_items(factory, clock, sales_client, lead):
    await factory.create_quote(
        lead, status=QuoteStatus.SENT, valid_until=clock().date() - timedelta(days=100)
    )

    [quote] = (await pull_page(sales_client))["records"]["quote"]

    assert quote["items"] is None


async def test_later_change_to_closed_job_is_delivered(factory, sales_client, job):
    await factory.update_row(job, status=JobStatus.CLOSED)
    cursor = (await pull_page(sales_client))["cursor"]
    stage = await factory.create_stage(job)

    response = await sales_client.get("/sync", params={"cursor": cursor, "includeClosedJobs": True})

    assert list_ids(response.json()["records"]["jobStage"]) == [str(stage.id)]


async def test_detail_of_closed_job_includes_quote_items(factory, sales_client, job):
    await factory.update_row(job, status=JobStatus.CLOSED)

    [quote] = (await sales_client.get(f"/sync/jobs/{job.id}")).json()["quote"]

    assert [item["description"] for item in quote["items"]] == ["Base house"]


async def test_unknown_position_is_refused(sales_client):
    response = await sales_client.get("/sync", params={"snapshot": "middle"})

    assert get_error(response) == (422, "invalid_snapshot")
