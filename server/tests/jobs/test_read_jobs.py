from tests.jobs.support import get_job_status, start_maintenance
from tests.support.responses import list_ids


async def list_job_ids(client, **filters):
    return list_ids((await client.get("/jobs", params=filters)).json()["items"])


async def test_jobs_are_listed_newest_first(factory, admin, customer, sales_client, job):
    newer_job = await factory.create_job(admin, customer)

    assert await list_job_ids(sales_client) == [str(newer_job.id), str(job.id)]


async def test_mine_filter_matches_supervised_jobs(factory, admin, customer, supervisor_client, job):
    await factory.create_job(admin, customer)

    assert await list_job_ids(supervisor_client, mine=True) == [str(job.id)]


async def test_mine_filter_matches_sold_jobs(factory, admin, customer, sales_client, job):
    await factory.create_job(admin, customer)

    assert await list_job_ids(sales_client, mine=True) == [str(job.id)]


async def test_status_filter_omits_other_statuses(factory, admin, customer, admin_client, job):
    await start_maintenance(factory, await factory.create_job(admin, customer))

    assert await list_job_ids(admin_client, status="pre_construction") == [str(job.id)]


async def test_status_filter_derives_closed_from_date(factory, clock, admin_client, job):
    await start_maintenance(factory, job)

    clock.set_time("2028-02-21T00:00+11:00")

    assert await list_job_ids(admin_client, status="closed") == [str(job.id)]
    assert await list_job_ids(admin_client, status="maintenance") == []


async def test_job_reads_as_closed_after_maintenance_ends(factory, clock, customer_client, job):
    await start_maintenance(factory, job)

    clock.set_time("2028-02-21T00:00+11:00")

    assert await get_job_status(customer_client, job) == "closed"


async def test_staff_job_has_sales_fields(supervisor_client, job):
    record = (await supervisor_client.get(f"/jobs/{job.id}")).json()
    page = (await supervisor_client.get("/jobs")).json()

    assert record["leadId"] == str(job.lead_id)
    assert page["items"] == [record]


async def test_customer_job_omits_sales_fields(customer_client, job):
    record = (await customer_client.get(f"/jobs/{job.id}")).json()
    page = (await customer_client.get("/jobs")).json()

    assert record.keys().isdisjoint({"leadId", "soldBy"})
    assert page["items"] == [record]


async def test_other_customer_cannot_read_job(other_customer_client, job):
    response = await other_customer_client.get(f"/jobs/{job.id}")

    assert response.status_code == 404


async def test_other_company_lists_no_jobs(other_company_client, job):
    assert await list_job_ids(other_company_client) == []
