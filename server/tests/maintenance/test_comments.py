from tests.jobs.support import list_events


async def create_comment(client, request, text="Any update?"):
    return await client.post("/comments", json={"requestId": str(request.id), "text": text})


async def test_caller_is_author(customer_client, customer, open_request):
    response = await create_comment(customer_client, open_request)

    assert (response.status_code, response.json()["authorId"]) == (201, str(customer.id))


async def test_comments_are_listed_oldest_first(clock, customer_client, sales_client, open_request):
    await create_comment(customer_client, open_request)
    clock.advance_time(minutes=5)
    await create_comment(sales_client, open_request, "Plumber is booked")

    response = await customer_client.get("/comments")

    assert [comment["text"] for comment in response.json()["items"]] == ["Any update?", "Plumber is booked"]


async def test_list_filters_by_request(factory, customer_client, job, open_request):
    await create_comment(customer_client, open_request)
    await create_comment(customer_client, await factory.create_request(job), "Door sticks too")

    response = await customer_client.get("/comments", params={"requestId": str(open_request.id)})

    assert [comment["text"] for comment in response.json()["items"]] == ["Any update?"]


async def test_comment_records_event_about_request(customer_client, admin_client, open_request):
    await create_comment(customer_client, open_request)

    [event] = await list_events(admin_client, "request_commented")
    assert event["subjectId"] == str(open_request.id)


async def test_blank_comment_is_refused(customer_client, open_request):
    response = await create_comment(customer_client, open_request, " ")

    assert response.json()["fields"] == {"text": "string_too_short"}


async def test_comment_is_accepted_on_closed_job(clock, customer_client, open_request):
    clock.set_time("2028-02-21T00:00+11:00")

    response = await create_comment(customer_client, open_request)

    assert response.status_code == 201


async def test_other_customer_cannot_comment(other_customer_client, open_request):
    response = await create_comment(other_customer_client, open_request)

    assert response.status_code == 404


async def test_other_customer_cannot_read_comment(customer_client, other_customer_client, open_request):
    comment = (await create_comment(customer_client, open_request)).json()

    response = await other_customer_client.get(f"/comments/{comment['id']}")

    assert response.status_code == 404
