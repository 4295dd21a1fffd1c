from dev.server.seed.context import ApiClient, SeedContext
from dev.server.seed.specs import CallSpec
from dev.server.seed.timeline import Process


async def simulate_calls(
    context: SeedContext, calls: list[CallSpec], lead_id: str, consultant: ApiClient
) -> Process:
    for call in calls:
        yield context.timeline.to_time(call.day, 13)
        await consultant.send_request(
            "POST", f"/leads/{lead_id}/calls", {"outcome": call.outcome, "note": call.note}
        )
