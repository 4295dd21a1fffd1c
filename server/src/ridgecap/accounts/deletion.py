"""Deleting an account. Its members stay, without personal details, because company records refer to them."""

from sqlalchemy import delete, select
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
    role_query = select(Member.role).where(
        Member.company_id == member.company_id, Member.active, Member.id != member.id
    )
    remaining_roles = set(await session.scalars(role_query.distinct()))
    if remaining_roles and Role.ADMIN not in remaining_roles and member.role is Role.ADMIN:
        message = f"member {member.id} is the last admin of a company that has other active members"
        raise RuleError("successor_admin_required", message)

    invite_query = select(Invite).where(Invite.company_id == member.company_id)
    # A company that nobody is left in loses every invite, so that nobody joins it without an admin.
    if remaining_roles:
        invite_query = invite_query.where(Invite.email == member.email)
    for invite in await session.scalars(invite_query):
        await session.delete(invite)
    # Stored responses can quote the member's details.
    await session.execute(delete(IdempotentRequest).where(IdempotentRequest.member_id == member.id))
    anonymize_member(member)


def anonymize_member(member: Member) -> None:
    member.auth_uid = None
    member.active = False
    member.name = "Former customer" if member.is_customer else "Former staff member"
    member.email = ""
    member.phone = None
