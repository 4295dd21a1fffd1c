from dev.server.seed.context import JsonObject, SeedContext, SeededJob
from dev.server.seed.photos import render_signature
from dev.server.seed.specs import AllowanceCostSpec, OutcomeSpec, VariationSpec
from dev.server.seed.timeline import Process
from ridgecap.variations.models import VariationStatus

# A colour variation drafted on this day or later is left as a draft.
FIRST_UNSENT_COLOURS_DAY = -10


async def simulate_variation(
    context: SeedContext, job: SeededJob, spec: VariationSpec | AllowanceCostSpec
) -> Process:
    yield context.timeline.to_time(spec.day, 11)
    if isinstance(spec, AllowanceCostSpec):
        draft = await record_allowance_cost(job, spec)
    else:
        body = {
            "jobId": job.id,
            "reason": spec.reason,
            "items": [item._asdict() for item in spec.items],
            "extraWorkingDays": spec.extra_working_days,
        }
        draft = await job.supervisor.send_request("POST", "/variations", body)
    if spec.status is not VariationStatus.DRAFT:
        context.timeline.add_process(simulate_outcome(context, job, draft, spec))


async def simulate_colour_approval(context: SeedContext, job: SeededJob, submission_day: int) -> Process:
    if submission_day >= FIRST_UNSENT_COLOURS_DAY:
        return
    spec = OutcomeSpec(day=submission_day + 1, status=VariationStatus.APPROVED)
    yield context.timeline.to_time(spec.day, 9)
    for variation in await list_variations(job):
        if variation["source"] == "colours":
            context.timeline.add_process(simulate_outcome(context, job, variation, spec))


async def simulate_outcome(
    context: SeedContext, job: SeededJob, draft: JsonObject, spec: OutcomeSpec
) -> Process:
    path = f"/variations/{draft['id']}"
    await job.supervisor.send_request("POST", f"{path}/send", {"expectedTotal": draft["total"]})

    yield context.timeline.to_time(spec.day, 16)
    if spec.status is VariationStatus.APPROVED:
        signature_path = await job.customer.upload_image(render_signature(job.customer_name))
        body = {"signerName": job.customer_name, "signaturePath": signature_path}
        await job.customer.send_request("POST", f"{path}/approve", body)
    elif spec.status is VariationStatus.DECLINED:
        await (job.joint_owner or job.customer).send_request(
            "POST", f"{path}/decline", {"reason": spec.decline_reason}
        )
    elif spec.status is VariationStatus.WITHDRAWN:
        await job.supervisor.send_request("POST", f"{path}/withdraw")


async def record_allowance_cost(job: SeededJob, spec: AllowanceCostSpec) -> JsonObject:
    """Return the variation that the cost drafts."""
    job_record = await job.supervisor.send_request("GET", f"/jobs/{job.id}")
    quote = await job.supervisor.send_request("GET", f"/quotes/{job_record['quoteId']}")
    [item_id] = [item["id"] for item in quote["items"] if item["description"] == spec.allowance]
    body = {"jobId": job.id, "itemId": item_id, "actualCost": spec.actual_cost}
    await job.supervisor.send_request("POST", "/allowance-costs", body)
    return (await list_variations(job))[-1]


async def list_variations(job: SeededJob) -> list[JsonObject]:
    return await job.supervisor.list_records(f"/variations?jobId={job.id}")
