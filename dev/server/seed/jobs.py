from dev.server.seed.checklists import simulate_checklist_changes
from dev.server.seed.claims import simulate_claim
from dev.server.seed.colours import simulate_colours
from dev.server.seed.construction import simulate_construction
from dev.server.seed.context import ApiClient, JsonObject, SeedContext, SeededJob
from dev.server.seed.documents import simulate_documents
from dev.server.seed.handover import simulate_handover
from dev.server.seed.maintenance import simulate_request
from dev.server.seed.messages import simulate_thread
from dev.server.seed.owners import add_joint_owner
from dev.server.seed.specs import DEMO_DATA, JobSpec
from dev.server.seed.timeline import Process
from dev.server.seed.variations import simulate_variation


async def simulate_job(
    context: SeedContext, spec: JobSpec, lead: JsonObject, consultant: ApiClient
) -> Process:
    timeline = context.timeline

    yield timeline.to_time(spec.contract_day, 10)
    supervisor = context.staff[spec.supervisor]
    body = {
        "contractDate": timeline.to_date(spec.contract_day),
        "address": lead["siteAddress"],
        "supervisorId": supervisor.member_id,
    }
    record = await consultant.send_request("POST", f"/leads/{lead['id']}/convert", body)
    joint_owner = (
        await add_joint_owner(context, spec.joint_owner, lead["id"], consultant) if spec.joint_owner else None
    )
    job = SeededJob(
        record["id"], spec, lead["name"], context.customers[lead["email"]], supervisor, joint_owner
    )

    timeline.add_process(simulate_claim(context, job, "Deposit", spec.contract_day))
    timeline.add_process(simulate_construction(context, job))
    timeline.add_process(simulate_checklist_changes(context, job))
    timeline.add_process(simulate_documents(context, job, record["address"]))
    if spec.colours:
        timeline.add_process(simulate_colours(context, job, spec.colours))
    for variation in DEMO_DATA.variations.get(job.customer_name, []):
        timeline.add_process(simulate_variation(context, job, variation))
    timeline.add_process(simulate_thread(context, job))
    if spec.handover:
        timeline.add_process(simulate_handover(context, job, spec.handover))
    for request in spec.requests:
        timeline.add_process(simulate_request(context, job, request))
