from decimal import Decimal
from uuid import UUID

from dev.server.seed.context import SeedContext, SeededJob
from dev.server.seed.specs import DEMO_DATA, ColoursSpec
from dev.server.seed.timeline import Process
from dev.server.seed.variations import simulate_colour_approval
from ridgecap.selections.schemas import SelectionUpdate
from ridgecap.selections.service import update_selection


async def simulate_colours(context: SeedContext, job: SeededJob, spec: ColoursSpec) -> Process:
    """The customer submits the scheme only if it covers every category."""
    yield context.timeline.to_time(spec.day, 20)
    selections = await job.customer.list_records(f"/selections?jobId={job.id}")
    selection_ids = {selection["categoryId"]: UUID(selection["id"]) for selection in selections}
    scheme = DEMO_DATA.colour_schemes[spec.scheme]
    options = {category: context.options[category, name] for category, name in scheme.items()}
    owners = [job.customer, job.joint_owner] if job.joint_owner else [job.customer]
    for index, owner in enumerate(owners):
        async with owner.open_batch() as batch:
            for option in list(options.values())[index :: len(owners)]:
                selection_id = selection_ids[option["categoryId"]]
                await update_selection(batch, selection_id, SelectionUpdate(option_id=option["id"]))

    if len(options) == len(selections):
        total = sum(Decimal(option["upgradePrice"]) for option in options.values())
        await job.customer.send_request(
            "POST", "/selections/submit", {"jobId": job.id, "expectedTotal": str(total)}
        )
        context.timeline.add_process(simulate_colour_approval(context, job, spec.day))

    if spec.unlock:
        yield context.timeline.to_time(spec.unlock.day, 9)
        selection_id = selection_ids[options[spec.unlock.category]["categoryId"]]
        await job.supervisor.send_request(
            "POST", f"/selections/{selection_id}/unlock", {"reason": spec.unlock.reason}
        )
