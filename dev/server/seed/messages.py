from datetime import timedelta

from dev.server.seed.context import SeedContext, SeededJob
from dev.server.seed.specs import DEMO_DATA
from dev.server.seed.timeline import Process
from dev.server.seed.uploads import upload_photos


async def simulate_thread(context: SeedContext, job: SeededJob) -> Process:
    timeline = context.timeline
    previous_day_and_hour = None
    for spec in DEMO_DATA.messages.get(job.customer_name, []):
        if (spec.day, spec.hour) == previous_day_and_hour:
            yield timeline.get_time() + timedelta(minutes=2)
        else:
            yield timeline.to_time(spec.day, spec.hour)
        previous_day_and_hour = (spec.day, spec.hour)

        author = context.staff[spec.staff] if spec.staff else job.customer
        photo_paths = await upload_photos(context, job, author, spec.photos)
        body = {"jobId": job.id, "text": spec.text, "photoPaths": photo_paths}
        message = await author.send_request("POST", "/messages", body)
        if spec.is_read:
            for reader in (job.customer, job.supervisor, context.staff["admin"], context.staff["sales"]):
                await reader.send_request("POST", f"/messages/{message['id']}/read")
