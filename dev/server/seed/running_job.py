"""A home that was under way before the company started using the app. Its customer is not invited yet."""

from dev.server.seed.context import SeedContext
from dev.server.seed.timeline import Process

LAST_FINISHED_STAGE = "Frame"


async def simulate_running_job(context: SeedContext) -> Process:
    timeline = context.timeline

    yield timeline.to_time(0, 9)
    admin = context.staff["admin"]
    templates = await admin.list_records("/stage-templates")
    finished_count = [template["name"] for template in templates].index(LAST_FINISHED_STAGE) + 1
    body = {
        "name": "Ruth Okafor",
        "email": "ruth.okafor@example.com",
        "phone": "0491 570 110",
        "address": "3 Grevillea Way, Sunbury",
        "supervisorId": admin.member_id,
        "contractPrice": "412000.00",
        "contractDate": timeline.to_date(-110),
        "completedTemplateIds": [template["id"] for template in templates[:finished_count]],
        "startDate": timeline.to_date(-2),
        "areColoursChosen": True,
        "billedAmount": "120000.00",
        "paidAmount": "98000.00",
    }
    await admin.send_request("POST", "/running-jobs", body)
