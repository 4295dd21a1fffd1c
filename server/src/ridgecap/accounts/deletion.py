"""Deleting an account. Its members stay, without personal details, because company records refer to them."""

from sqlalchemy import Select, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.accounts.credentials import lock_account
from ridgecap.accounts.email_codes import delete_email_codes
from ridgecap.accounts.models import Account
from ridgecap.common.errors import RuleError
from ridgecap.mail.models import OutboxEmail
from ridgecap.mail.outbox import enqueue_email
from ridgecap.members.models import Invite, Member, Role
from ridgecap.resources import Resources
from ridgecap.transactions.models import IdempotentRequest
from ridgecap.transactions.transaction import lock_company, open_transaction


async def delete_account(resources: Resources, account: Account) -> None:
    async with open_transaction(resources) as session:
        locked_account = await lock_account(session, account)
        # Companies are locked in id order, so that two deletions cannot deadlock.
        query = select(Member).where(Member.auth_uid == account.id).order_by(Member.company_id)
        for member in (await session.scalars(query)).all():
            await lock_company(session, member.company_id)
            await session.refresh(member)
            await leave_company(session, member)
        await delete_email_codes(session, account.email)
        await session.execute(delete(OutboxEmail).where(OutboxEmail.recipient == account.email))
        # Cascades to the login sessions, and from them to refresh tokens and push tokens.
        await session.delete(locked_account)
        enqueue_email(
            session,
            recipient=account.email,
            subject="Your Ridgecap account was deleted",
            template_name="account_deleted",
            variables={},
            now=resources.clock(),
        )


async def leave_company(session: AsyncSession, member: Member) -> None:
    invite_query = select(Invite).where(Invite.company_id == member.company_id)
    # A company that loses its last admin loses every invite, so that nobody joins it.
    if await is_last_admin(session, member):
        await close_company(session, member)
    else:
        invite_query = invite_query.where(Invite.email == member.email)
    for invite in await session.scalars(invite_query):
        await session.delete(invite)
    # Stored responses can quote the member's details.
    await session.execute(delete(IdempotentRequest).where(IdempotentRequest.member_id == member.id))
    anonymize_member(member)


def select_other_active_members(member: Member) -> Select[Member]:
    return select(Member).where(Member.company_id == member.company_id, Member.active, Member.id != member.id)


async def is_last_admin(session: AsyncSession, member: Member) -> bool:
    other_admins = select_other_active_members(member).where(Member.role == Role.ADMIN)
    return member.role is Role.ADMIN and not await session.scalar(select(other_admins.exists()))


async def close_company(session: AsyncSession, last_admin: Member) -> None:
    """Deactivate the customers: none can become an admin, and nobody would read their requests."""
    other_members = (await session.scalars(select_other_active_members(last_admin))).all()
    if not all(member.is_customer for member in other_members):
        message = f"member {last_admin.id} is the last admin of a company that has other active staff"
        raise RuleError("successor_admin_required", message)
    for customer in other_members:
        customer.active = False


def anonymize_member(member: Member) -> None:
    member.auth_uid = None
    member.active = False
    member.name = "Former customer" if member.is_customer else "Former staff member"
    member.email = ""
    member.phone = None
