"""Tailors the checklists of one job that is under construction."""

from dev.server.seed.context import SeedContext, SeededJob
from dev.server.seed.timeline import Process

CUSTOMER_NAME = "Priya Nair"
ADDED_ITEMS = {"Lock-up": "Alfresco posts and beams clad", "Completion": "Rainwater tank connected"}
NOT_APPLICABLE_REASONS = {"Floor coverings laid": "The owners are laying their own floors after handover"}


async def simulate_checklist_changes(context: SeedContext, job: SeededJob) -> Process:
    if job.customer_name != CUSTOMER_NAME:
        return

    yield context.timeline.to_time(-1, 9)
    for stage in await job.supervisor.list_records(f"/stages?jobId={job.id}"):
        url = f"/stages/{stage['id']}/checklist"
        if text := ADDED_ITEMS.get(stage["name"]):
            await job.supervisor.send_request("POST", url, {"text": text})
        for item in stage["checklist"]:
            if reason := NOT_APPLICABLE_REASONS.get(item["text"]):
                body = {"done": True, "notApplicableReason": reason}
                await job.supervisor.send_request("PUT", f"{url}/{item['id']}", body)
