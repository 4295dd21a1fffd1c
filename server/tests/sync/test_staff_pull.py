import asyncio

from ridgecap.jobs.models import JobStatus
from ridgecap.quotes.models import QuoteStatus
from tests.support.responses import get_error, list_ids


async def pull_page(client, **params):
    return (await client.get("/sync", params=params)).json()


async def test_page_holds_only_changes_after_cursor(factory, sales, sales_client, lead):
    cursor = (await pull_page(sales_client))["cursor"]
    new_lead = await factory.create_lead(sales)

    page = await pull_page(sales_client, cursor=cursor)

    assert list_ids(page["records"]["lead"]) == [str(new_lead.id)]


async def test_deletion_is_reported(sales_client, lead):
    cursor = (await pull_page(sales_client))["cursor"]
    await sales_client.delete(f"/leads/{lead.id}")

    page = await pull_page(sales_client, cursor=cursor)

    assert page["deleted"] == [{"recordType": "lead", "recordId": str(lead.id)}]


async def test_first_page_includes_company_changed_last(factory, company, sales_client, lead):
    await factory.update_row(company, name="Wattle Homes")

    page = await pull_page(sales_client, limit=1)

    assert list_ids(page["records"]["company"]) == [str(company.id)]


async def test_records_of_another_company_are_excluded(other_company_client, lead):
    page = await pull_page(other_company_client)

    assert page["records"]["lead"] == []


async def test_refused_write_does_not_advance_cursor(sales_client, lead):
    cursor = (await pull_page(sales_client))["cursor"]

    await sales_client.patch(f"/leads/{lead.id}", json={"name": "Amara", "status": "won"})

    assert (await pull_page(sales_client))["cursor"] == cursor


async def test_draft_quote_includes_items(factory, sales_client, lead):
    await factory.create_quote(lead)

    [quote] = (await pull_page(sales_client))["records"]["quote"]

    assert [item["description"] for item in quote["items"]] == ["Base house"]


async def test_superseded_quote_omits_items(factory, sales_client, lead):
    await factory.create_quote(lead, status=QuoteStatus.SUPERSEDED)

    [quote] = (await pull_page(sales_client))["records"]["quote"]

    assert quote["items"] is None


async def test_closed_job_omits_stages(factory, sales_client, job):
    await factory.create_stage(job)
    await factory.update_row(job, status=JobStatus.CLOSED)

    page = await pull_page(sales_client)

    assert page["records"]["jobStage"] == []


async def test_stages_of_closed_job_load_on_demand(factory, sales_client, job):
    stage = await factory.create_stage(job)
    await factory.update_row(job, status=JobStatus.CLOSED)

    response = await sales_client.get(f"/sync/jobs/{job.id}")

    assert list_ids(response.json()["jobStage"]) == [str(stage.id)]


async def test_customer_cannot_pull_staff_records(customer_client):
    assert get_error(await customer_client.get("/sync")) == (403, "forbidden")


async def test_paging_reader_misses_no_change_from_eight_writers(sales_client):
    async def create_leads():
        for _ in range(25):
            await sales_client.post("/leads", json={"name": "Amara", "phone": "0412 345 678"})

    writers = asyncio.gather(*(create_leads() for _ in range(8)))
    received_ids, cursor, is_caught_up = set(), 0, False
    while not is_caught_up:
        had_writers_finished = writers.done()
        page = await pull_page(sales_client, cursor=cursor, limit=7)
        received_ids.update(list_ids(page["records"]["lead"]))
        cursor = page["cursor"]
        is_caught_up = had_writers_finished and cursor == page["latestCursor"]

    assert len(received_ids) == 200
