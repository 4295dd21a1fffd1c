"""A job of two five-day stages, planned for 5 to 9 and 12 to 16 April 2027."""


async def plan_two_stages(factory, client, job):
    stages = [await factory.create_stage(job, order=order, duration_days=5, checklist=[]) for order in (0, 1)]
    (await client.patch(f"/jobs/{job.id}", json={"startDate": "2027-04-05"})).raise_for_status()
    return stages


async def list_planned_dates(client, job):
    stages = (await client.get(f"/stages?jobId={job.id}")).json()["items"]
    return [(stage["plannedStart"], stage["plannedEnd"]) for stage in stages]


async def get_planned_finish(client, job):
    return (await list_planned_dates(client, job))[-1][1]


async def log_delay(client, stage, headers=None, **fields):
    body = {"stageId": str(stage.id), "cause": "rain", "dayCount": 2, "occurredOn": "2027-04-06", **fields}
    return await client.post("/delays", json=body, headers=headers)
