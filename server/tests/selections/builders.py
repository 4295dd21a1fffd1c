async def choose_option(client, selection, option):
    return await client.patch(f"/selections/{selection.id}", json={"optionId": str(option.id)})


async def submit_selections(client, job, expected_total):
    return await client.post(
        "/selections/submit", json={"jobId": str(job.id), "expectedTotal": expected_total}
    )


async def unlock_selection(client, selection, reason="Out of stock"):
    return await client.post(f"/selections/{selection.id}/unlock", json={"reason": reason})


async def get_selection(client, selection):
    return (await client.get(f"/selections/{selection.id}")).json()


async def list_events(customer_client, kind):
    return [
        event for event in (await customer_client.get("/portal")).json()["event"] if event["kind"] == kind
    ]
