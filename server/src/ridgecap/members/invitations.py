"""Issuing and revoking invites. An e-mail address has at most one unused invite in a company."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.accounts.codes import generate_code, hash_code
from ridgecap.attempts.counters import CODE_EMAIL_WINDOW, AttemptLimit, hash_key, increment_counter
from ridgecap.common.errors import RuleError
from ridgecap.jobs.email_hold import is_invite_held
from ridgecap.leads.models import Lead
from ridgecap.members.invite_email import enqueue_invite_email
from ridgecap.members.models import STAFF_ROLES, Invite, Member, Role
from ridgecap.members.schemas import InviteCreate
from ridgecap.members.visibility import select_visible_invites
from ridgecap.messages.models import ReadMarker
from ridgecap.quotes.models import Quote
from ridgecap.transactions.context import Context, WriteContext

INVITE_LIFETIME = timedelta(days=7)


async def get_invite(context: Context, invite_id: UUID) -> Invite:
    return await context.fetch_by_id(select_visible_invites(context.actor), invite_id)


async def invite_staff(context: WriteContext, body: InviteCreate) -> Invite:
    if await find_member_by_email(context.session, context.company.id, body.email):
        raise RuleError("already_member", "email belongs to a member of the company", field="email")
    previous_invite = await find_unused_invite(context, body.email)
    name = body.name or (previous_invite.name if previous_invite else "")
    return await issue_invite(context, invite_id=body.id, email=body.email, name=name, role=body.role)


async def get_or_create_customer(
    context: WriteContext, *, email: str, name: str, phone: str | None
) -> Member:
    """Return the active customer with `email`, and send them nothing."""
    member = await find_member_by_email(context.session, context.company.id, email)
    if member and member.is_deleted:
        raise RuleError("customer_deleted", "the recipient has deleted their account; change the recipient")
    invite = await find_unused_invite(context, email)
    invited_role = invite.role if invite and not invite.is_expired(context.now) else None
    if invited_role in STAFF_ROLES or (member and not member.is_customer):
        raise RuleError("email_belongs_to_staff", "email belongs to a staff member or invite", field="email")
    if member is None:
        member = Member(
            company_id=context.company.id,
            role=Role.CUSTOMER,
            name=name,
            email=email,
            phone=phone,
            created_at=context.now,
        )
        context.session.add(member)
        await context.session.flush()
    check_customer_is_active(member)
    return member


async def invite_pending_customer(context: WriteContext, member: Member) -> None:
    """Call it after giving `member` a quote. It skips one who is inactive, joined, invited or held."""
    if member.active and member.auth_uid is None and not await is_invite_held(context.session, member):
        invite = await find_unused_invite(context, member.email)
        if invite is None or invite.is_expired(context.now):
            await resend_invite(context, member)


async def resend_invite(context: WriteContext, member: Member) -> Invite:
    """Send a pending customer a new code, and revoke the previous one."""
    if member.auth_uid is not None:
        raise RuleError("already_member", f"member {member.id} already has an account")
    check_customer_is_active(member)
    if await is_invite_held(context.session, member):
        raise RuleError("customer_email_held", f"every job of member {member.id} has isEmailHeld=true")
    return await issue_invite(
        context, invite_id=uuid4(), email=member.email, name=member.name, role=member.role
    )


async def revoke_invites(context: WriteContext, email: str) -> None:
    if invite := await find_unused_invite(context, email):
        await context.session.delete(invite)
        # SQLAlchemy flushes inserts before deletes, so a replacement would violate uq_invite_unused.
        await context.session.flush()


async def revoke_invite_without_quote(context: WriteContext, customer_id: UUID) -> None:
    """Call it after taking a home from a customer. They keep their invite while they have another."""
    is_recipient = exists().where(Quote.customer_member_id == customer_id)
    is_joint_owner = exists().where(Lead.joint_owner_id == customer_id)
    if not await context.session.scalar(select(is_recipient | is_joint_owner)):
        customer = await context.session.get_one(Member, customer_id)
        await revoke_invites(context, customer.email)
        # A customer who never joined would otherwise stop that e-mail from being invited as staff.
        if customer.active and customer.auth_uid is None:
            await context.session.execute(delete(ReadMarker).where(ReadMarker.member_id == customer.id))
            await context.session.delete(customer)


async def delete_invite(context: WriteContext, invite_id: UUID) -> None:
    invite = await get_invite(context, invite_id)
    if invite.used_at is not None:
        raise RuleError("already_member", f"invite {invite_id} has been redeemed; deactivate its member")
    await context.session.delete(invite)


async def issue_invite(
    context: WriteContext, *, invite_id: UUID, email: str, name: str, role: Role
) -> Invite:
    # Counted for each company, so that the limit reveals nothing about the address's other invites.
    key_hash = hash_key(f"send_invite:{context.company.id}:{email}", context.settings)
    limit = AttemptLimit(key_hash, context.settings.max_codes_per_email, CODE_EMAIL_WINDOW)
    await increment_counter(context.session, limit, context.now)
    await revoke_invites(context, email)
    code = generate_code()
    invite = Invite(
        id=invite_id,
        company_id=context.company.id,
        email=email,
        name=name,
        role=role,
        code_hash=hash_code(code, email=email, settings=context.settings),
        expires_at=context.now + INVITE_LIFETIME,
        created_at=context.now,
    )
    context.session.add(invite)
    enqueue_invite_email(context, invite, code)
    return invite


async def find_member_by_email(session: AsyncSession, company_id: UUID, email: str) -> Member | None:
    return await session.scalar(select(Member).where(Member.company_id == company_id, Member.email == email))


async def find_unused_invite(context: Context, email: str) -> Invite | None:
    query = select_visible_invites(context.actor).where(Invite.email == email, Invite.used_at.is_(None))
    return await context.session.scalar(query)


def check_customer_is_active(member: Member) -> None:
    if not member.active:
        raise RuleError("customer_deactivated", f"customer {member.id} has active=false", field="email")
