from dev.server.seed.accounts import (
    CUSTOMER_FIRST_UNREAD_DAY,
    DEMO_ACCOUNTS,
    redeem_invite,
    simulate_reading_updates,
)
from dev.server.seed.context import ApiClient, SeedContext
from dev.server.seed.specs import JointOwnerSpec


async def add_joint_owner(
    context: SeedContext, spec: JointOwnerSpec, lead_id: str, consultant: ApiClient
) -> ApiClient | None:
    """Only an owner with a demo login joins. Any other keeps an unused invite, and None is returned."""
    await consultant.send_request("POST", f"/leads/{lead_id}/owners", spec.model_dump())
    has_login = any(account["email"] == spec.email for account in DEMO_ACCOUNTS)
    if not has_login:
        return None
    owner = context.customers[spec.email] = await redeem_invite(context, spec.email)
    context.timeline.add_process(simulate_reading_updates(context, owner, CUSTOMER_FIRST_UNREAD_DAY))
    return owner
