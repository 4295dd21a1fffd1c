from ridgecap.leads.models import Lead
from ridgecap.members.models import Member
from ridgecap.transactions.context import Context


async def fetch_buyer_name(context: Context, lead: Lead) -> str:
    """Return the name that a quote or invoice is made out to, which includes the joint owner's."""
    if lead.joint_owner_id is None:
        return lead.name
    joint_owner = await context.session.get_one(Member, lead.joint_owner_id)
    # A couple's lead is often named after both already.
    is_named = f" {joint_owner.name.casefold()} " in f" {lead.name.casefold()} "
    return lead.name if is_named or joint_owner.is_deleted else f"{lead.name} and {joint_owner.name}"
