from dev.server.seed.context import JsonObject, SeedContext, SeededJob
from dev.server.seed.specs import RequestSpec, RequestUpdateSpec
from dev.server.seed.timeline import Process
from dev.server.seed.uploads import upload_photos


async def simulate_request(context: SeedContext, job: SeededJob, spec: RequestSpec) -> Process:
    yield context.timeline.to_time(spec.day, 7)
    fields = spec.model_dump(include={"title", "description", "area", "priority"})
    photo_paths = await upload_photos(context, job, job.customer, spec.photos)
    body = {**fields, "jobId": job.id, "photoPaths": photo_paths}
    request = await job.customer.send_request("POST", "/maintenance-requests", body)

    for update in spec.updates:
        yield context.timeline.to_time(update.day, 10)
        await job.supervisor.send_request(
            "PATCH", f"/maintenance-requests/{request['id']}", build_changes(context, update)
        )
        if update.reply:
            yield context.timeline.to_time(update.day, 18)
            await job.customer.send_request(
                "POST", "/comments", {"requestId": request["id"], "text": update.reply}
            )


def build_changes(context: SeedContext, update: RequestUpdateSpec) -> JsonObject:
    changes: JsonObject = {"status": update.status, "comment": {"text": update.comment}}
    if update.assignee:
        changes["assigneeId"] = context.staff[update.assignee].member_id
    if update.scheduled_day is not None:
        changes["scheduledDate"] = context.timeline.to_date(update.scheduled_day)
    return changes
