from uuid import UUID

from sqlalchemy import select

from ridgecap.common.errors import RuleError
from ridgecap.common.patching import apply_patch, get_sent_fields
from ridgecap.common.phones import normalize_phone_field
from ridgecap.members.invitations import revoke_invites
from ridgecap.members.models import Member, Role
from ridgecap.members.schemas import MemberUpdate, ProfileUpdate
from ridgecap.members.visibility import select_visible_members
from ridgecap.transactions.context import Context, WriteContext


async def get_member(context: Context, member_id: UUID) -> Member:
    return await context.fetch_by_id(select_visible_members(context.actor), member_id)


async def update_member(context: WriteContext, member_id: UUID, body: MemberUpdate) -> Member:
    member = await get_member(context, member_id)
    if member.is_deleted:
        raise RuleError("member_deleted", f"the account of member {member_id} has been deleted")
    was_customer = member.is_customer
    apply_patch(member, changes=get_sent_fields(body), expected=get_sent_fields(body.expected_values))
    if member.is_customer != was_customer:
        message = "role cannot change between customer and a staff role"
        raise RuleError("role_change_not_allowed", message, field="role")
    await check_has_active_admin(context)
    if not member.active:
        await revoke_invites(context, member.email)
    return member


def update_profile(context: WriteContext, body: ProfileUpdate) -> Member:
    country = context.company.country
    apply_patch(
        context.actor,
        changes=normalize_phone_field(get_sent_fields(body), country),
        expected=normalize_phone_field(get_sent_fields(body.expected_values), country),
    )
    return context.actor


async def check_has_active_admin(context: Context) -> None:
    query = select(Member.id).where(
        Member.company_id == context.company.id, Member.role == Role.ADMIN, Member.active
    )
    if await context.session.scalar(query.limit(1)) is None:
        raise RuleError("last_admin", "a company requires one member with role=admin and active=true")
