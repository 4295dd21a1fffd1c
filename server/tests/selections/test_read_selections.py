from tests.support.responses import list_ids


async def test_list_follows_category_order(factory, customer_client, job, roof, bricks):
    brick_selection = await factory.create_selection(job, bricks)
    roof_selection = await factory.create_selection(job, roof)

    response = await customer_client.get("/selections")

    assert list_ids(response.json()["items"]) == [str(roof_selection.id), str(brick_selection.id)]


async def test_list_filters_by_job(factory, sales, customer, sales_client, job, roof, empty_selection):
    await factory.create_selection(await factory.create_job(sales, customer), roof)

    response = await sales_client.get("/selections", params={"jobId": str(job.id)})

    assert list_ids(response.json()["items"]) == [str(empty_selection.id)]


async def test_another_customer_sees_no_selection(other_customer_client, empty_selection):
    assert (await other_customer_client.get("/selections")).json()["items"] == []
