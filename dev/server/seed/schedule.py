from datetime import date

from dev.server.seed.context import ApiClient, SeedContext, SeededJob
from dev.server.seed.specs import DelaySpec
from dev.server.seed.timeline import Process


async def create_shutdown(admin: ApiClient, today: date) -> None:
    """Create the next Christmas break. One in the past would overlap the simulated work."""
    year = today.year if today < date(today.year, 12, 22) else today.year + 1
    period = {"startDate": date(year, 12, 22), "endDate": date(year + 1, 1, 9)}
    await admin.send_request("POST", "/shutdowns", {"name": "Christmas break", **period})


async def simulate_delay(context: SeedContext, job: SeededJob, spec: DelaySpec, stage_id: str) -> Process:
    yield context.timeline.to_time(spec.day, 15)
    body = {
        "stageId": stage_id,
        "cause": spec.cause,
        "dayCount": spec.day_count,
        "occurredOn": context.timeline.to_date(spec.day),
        "note": spec.note,
        "sharedWithCustomer": spec.is_shared,
    }
    await job.supervisor.send_request("POST", "/delays", body)
