from ridgecap.messages.models import Message


async def insert_message(factory, job, author, **overrides):
    return await factory.insert_row(
        Message,
        overrides,
        company_id=job.company_id,
        job_id=job.id,
        number=1,
        author_id=author.id,
        text="The slab is poured",
        photo_paths=[],
        recipient_ids=[],
        occurred_at=factory.now,
        created_at=factory.now,
    )


async def send_message(client, job, text="When is the slab poured?", **fields):
    response = await client.post("/messages", json={"jobId": str(job.id), "text": text, **fields})
    return response.raise_for_status().json()


async def mark_read(client, message):
    return (await client.post(f"/messages/{message['id']}/read")).raise_for_status().json()


async def list_messages(client, job):
    return (await client.get("/messages", params={"jobId": str(job.id)})).json()["items"]
