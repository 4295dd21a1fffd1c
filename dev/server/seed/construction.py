"""Plans a job's stages back to back, and does the work that was planned before `JobSpec.stop_day`."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from dev.server.seed.claims import simulate_claim
from dev.server.seed.context import JsonObject, SeedContext, SeededJob
from dev.server.seed.schedule import simulate_delay
from dev.server.seed.specs import DEMO_DATA, NoteSpec
from dev.server.seed.timeline import Process
from dev.server.seed.uploads import upload_photos
from ridgecap.checklists.schemas import ChecklistItemUpdate
from ridgecap.stages.service import update_checklist_item


class Tick(NamedTuple):
    item_id: UUID
    occurred_at: datetime


async def simulate_construction(context: SeedContext, job: SeededJob) -> Process:
    timeline = context.timeline
    if job.spec.start_day is None:
        return

    yield timeline.to_time(job.spec.contract_day, 15)
    stages = await job.supervisor.list_records(f"/stages?jobId={job.id}")
    start_day = job.spec.start_day
    await job.supervisor.send_request("PATCH", f"/jobs/{job.id}", {"startDate": timeline.to_date(start_day)})
    for stage in stages:
        days = range(start_day, start_day + stage["durationDays"])
        timeline.add_process(simulate_stage(context, job, stage, days))
        start_day = days.stop

    stage_ids = {stage["name"]: stage["id"] for stage in stages}
    for delay in DEMO_DATA.delays.get(job.customer_name, []):
        timeline.add_process(simulate_delay(context, job, delay, stage_ids[delay.stage]))
    for note in job.spec.notes:
        stage_id = stage_ids[note.stage] if note.stage else None
        timeline.add_process(simulate_note(context, job, note, note.day, stage_id))


async def simulate_stage(context: SeedContext, job: SeededJob, stage: JsonObject, days: range) -> Process:
    """Tick the checklist at even intervals over `days`, then complete the stage."""
    timeline = context.timeline
    for note in DEMO_DATA.stages[stage["name"]].notes:
        if days[note.day] < job.spec.stop_day:
            timeline.add_process(simulate_note(context, job, note, days[note.day], stage["id"]))

    ticks = []
    for item_number, item in enumerate(stage["checklist"], start=1):
        day = days[item_number * len(days) // len(stage["checklist"]) - 1]
        if day < job.spec.stop_day:
            ticks.append(Tick(UUID(item["id"]), timeline.to_time(day, 11)))

    # The first tick records an event, so it is sent when it occurs. The others share one batch.
    for tick_group in filter(None, (ticks[:1], ticks[1:])):
        yield tick_group[-1].occurred_at
        async with job.supervisor.open_batch() as batch:
            for tick in tick_group:
                update = ChecklistItemUpdate(done=True, occurred_at=tick.occurred_at)
                await update_checklist_item(batch, UUID(stage["id"]), tick.item_id, update)

    if len(ticks) == len(stage["checklist"]):
        yield timeline.to_time(days[-1], 16)
        await job.supervisor.send_request("POST", f"/stages/{stage['id']}/complete")
        timeline.add_process(simulate_claim(context, job, stage["name"], days[-1]))


async def simulate_note(
    context: SeedContext, job: SeededJob, spec: NoteSpec, day: int, stage_id: str | None
) -> Process:
    yield context.timeline.to_time(day, 14)
    author = context.staff[spec.author] if spec.author else job.supervisor
    # Only the supervisor writes notes on site.
    latitude, longitude = job.spec.coordinates if author is job.supervisor else (None, None)
    body = {
        "jobId": job.id,
        "stageId": stage_id,
        "text": spec.text,
        "photoPaths": await upload_photos(context, job, author, spec.photos),
        "lat": latitude,
        "lng": longitude,
        "sharedWithCustomer": spec.is_shared,
    }
    await author.send_request("POST", "/notes", body)
