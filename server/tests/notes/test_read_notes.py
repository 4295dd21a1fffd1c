from tests.support.responses import list_ids


async def list_note_ids(client, **filters):
    return list_ids((await client.get("/notes", params=filters)).json()["items"])


async def test_notes_are_listed_newest_first(factory, clock, sales, sales_client, job, note):
    clock.advance_time(hours=1)
    newer_note = await factory.create_note(job, sales)

    assert await list_note_ids(sales_client) == [str(newer_note.id), str(note.id)]


async def test_list_filters_by_job(factory, sales, customer, sales_client, job, note):
    await factory.create_note(await factory.create_job(sales, customer), sales)

    assert await list_note_ids(sales_client, jobId=str(job.id)) == [str(note.id)]


async def test_list_filters_by_stage(factory, sales, sales_client, job, note):
    stage = await factory.create_stage(job)
    stage_note = await factory.create_note(job, sales, stage_id=stage.id)

    assert await list_note_ids(sales_client, stageId=str(stage.id)) == [str(stage_note.id)]


async def test_customer_lists_only_shared_notes(customer_client, note, shared_note):
    assert await list_note_ids(customer_client) == [str(shared_note.id)]


async def test_staff_note_has_coordinates(sales_client, shared_note):
    record = (await sales_client.get(f"/notes/{shared_note.id}")).json()
    page = (await sales_client.get("/notes")).json()

    assert (record["lat"], record["lng"]) == (-37.8, 144.9)
    assert page["items"] == [record]


async def test_customer_note_omits_coordinates(customer_client, shared_note):
    record = (await customer_client.get(f"/notes/{shared_note.id}")).json()
    page = (await customer_client.get("/notes")).json()

    assert record.keys().isdisjoint({"lat", "lng"})
    assert page["items"] == [record]


async def test_customer_cannot_read_private_note(customer_client, note):
    response = await customer_client.get(f"/notes/{note.id}")

    assert response.status_code == 404


async def test_other_customer_cannot_read_shared_note(other_customer_client, shared_note):
    response = await other_customer_client.get(f"/notes/{shared_note.id}")

    assert response.status_code == 404
