from dev.server.seed.context import SeedContext, SeededJob
from dev.server.seed.photos import render_signature
from dev.server.seed.specs import DefectSpec, HandoverSpec
from dev.server.seed.timeline import Process
from dev.server.seed.uploads import upload_photos


async def simulate_handover(context: SeedContext, job: SeededJob, spec: HandoverSpec) -> Process:
    timeline = context.timeline
    for defect in spec.defects:
        timeline.add_process(simulate_defect(context, job, defect))

    yield timeline.to_time(spec.day, 13)
    [handover] = await job.supervisor.list_records(f"/handovers?jobId={job.id}")
    for item in handover["checklist"]:
        await job.supervisor.send_request(
            "PUT", f"/handovers/{handover['id']}/checklist/{item['id']}", {"done": True}
        )

    if spec.is_signed:
        yield timeline.to_time(spec.day, 14)
        signature_path = await job.customer.upload_image(render_signature(job.customer_name))
        body = {"jobId": job.id, "signerName": job.customer_name, "signaturePath": signature_path}
        await job.customer.send_request("POST", "/handover/sign", body)


async def simulate_defect(context: SeedContext, job: SeededJob, spec: DefectSpec) -> Process:
    yield context.timeline.to_time(spec.day, 10)
    photo_paths = await upload_photos(context, job, job.supervisor, spec.photos)
    body = {"jobId": job.id, "description": spec.description, "area": spec.area, "photoPaths": photo_paths}
    defect = await job.supervisor.send_request("POST", "/defects", body)

    if spec.fix_day is not None:
        yield context.timeline.to_time(spec.fix_day, 12)
        await job.supervisor.send_request("PATCH", f"/defects/{defect['id']}", {"fixed": True})
