from tests.support.responses import list_ids


async def test_list_filters_by_job(factory, sales, customer, sales_client, job, stage):
    await factory.create_stage(await factory.create_job(sales, customer))

    response = await sales_client.get("/stages", params={"jobId": str(job.id)})

    assert list_ids(response.json()["items"]) == [str(stage.id)]


async def test_customer_stage_omits_checklist(customer_client, stage):
    record = (await customer_client.get(f"/stages/{stage.id}")).json()
    page = (await customer_client.get("/stages")).json()

    assert "checklist" not in record
    assert page["items"] == [record]


async def test_other_customer_cannot_read_stage(other_customer_client, stage):
    response = await other_customer_client.get(f"/stages/{stage.id}")

    assert response.status_code == 404
