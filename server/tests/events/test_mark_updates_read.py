import asyncio


async def mark_read(client, read_at):
    response = await client.post("/updates/read", json={"readAt": read_at})
    return response.json()["updatesReadAt"]


async def test_read_time_is_returned_in_utc(customer_client):
    assert await mark_read(customer_client, "2027-02-20T11:00:00+11:00") == "2027-02-20T00:00:00.000000Z"


async def test_read_time_is_capped_at_server_time(sales_client):
    assert await mark_read(sales_client, "2030-01-01T00:00:00Z") == "2027-03-01T00:00:00.000000Z"


async def test_read_time_never_decreases(customer_client):
    await mark_read(customer_client, "2027-02-20T00:00:00Z")

    assert await mark_read(customer_client, "2027-02-10T00:00:00Z") == "2027-02-20T00:00:00.000000Z"


async def test_latest_of_concurrent_read_times_is_kept(customer_client, customer):
    await asyncio.gather(
        *(mark_read(customer_client, f"2027-02-{day}T00:00:00Z") for day in range(20, 14, -1))
    )

    response = await customer_client.get(f"/members/{customer.id}")

    assert response.json()["updatesReadAt"] == "2027-02-20T00:00:00.000000Z"
