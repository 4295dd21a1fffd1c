from ridgecap.maintenance.models import RequestStatus
from tests.support.responses import list_ids


async def test_list_filters_by_status(factory, sales_client, job, open_request):
    await factory.create_request(job, status=RequestStatus.RESOLVED)

    response = await sales_client.get("/maintenance-requests", params={"status": "open"})

    assert list_ids(response.json()["items"]) == [str(open_request.id)]


async def test_list_filters_by_job(factory, sales, customer, sales_client, job, open_request):
    await factory.create_request(await factory.create_job(sales, customer))

    response = await sales_client.get("/maintenance-requests", params={"jobId": str(job.id)})

    assert list_ids(response.json()["items"]) == [str(open_request.id)]


async def test_customer_reads_request_of_own_job(customer_client, open_request):
    response = await customer_client.get(f"/maintenance-requests/{open_request.id}")

    assert response.json()["title"] == "Tap drips"


async def test_other_customer_cannot_read_request(other_customer_client, open_request):
    response = await other_customer_client.get(f"/maintenance-requests/{open_request.id}")

    assert response.status_code == 404


async def test_other_company_lists_no_requests(other_company_client, open_request):
    response = await other_company_client.get("/maintenance-requests")

    assert response.json()["items"] == []
