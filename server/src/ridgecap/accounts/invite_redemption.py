from datetime import datetime
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.accounts.codes import InvalidCodeError, hash_code
from ridgecap.accounts.credentials import authenticate_or_build_account, lock_or_add_account
from ridgecap.accounts.login_sessions import start_login_session
from ridgecap.accounts.models import Account
from ridgecap.accounts.schemas import InviteRedeem, Session
from ridgecap.common.errors import ApiError
from ridgecap.members.invitations import find_member_by_email
from ridgecap.members.models import Invite, Member
from ridgecap.resources import Resources
from ridgecap.transactions.transaction import lock_company, open_transaction


async def redeem_invite(resources: Resources, body: InviteRedeem) -> Session:
    async with resources.create_read_session() as session:
        invite = await get_redeemable_invite(resources, session, body)
    name = invite.name or body.email.partition("@")[0]
    account = await authenticate_or_build_account(
        resources, email=body.email, name=name, password=body.password
    )
    async with open_transaction(resources) as session:
        await lock_company(session, invite.company_id)
        # Read again under the lock: the invite may have been used or revoked during the password hash.
        invite = await get_redeemable_invite(resources, session, body)
        now = resources.clock()
        invite.used_at = now
        await lock_or_add_account(session, account)
        member = await join_company(session, invite, account, now)
        return await start_login_session(resources, session, account_id=account.id, member_id=member.id)


async def get_redeemable_invite(resources: Resources, session: AsyncSession, body: InviteRedeem) -> Invite:
    code_hash = hash_code(body.code, email=body.email, settings=resources.settings)
    invite = await session.scalar(
        select(Invite).where(Invite.email == body.email, Invite.code_hash == code_hash)
    )
    if invite is None or invite.used_at is not None:
        raise InvalidCodeError
    if invite.is_expired(resources.clock()):
        raise ApiError(410, "invite_expired", f"the invite expired at {invite.expires_at.isoformat()}")
    return invite


async def join_company(session: AsyncSession, invite: Invite, account: Account, now: datetime) -> Member:
    """Link `account` to its pending customer member, or create its staff member."""
    member = await find_member_by_email(session, invite.company_id, invite.email)
    if member is None:
        member = Member(
            id=uuid4(),
            company_id=invite.company_id,
            role=invite.role,
            name=invite.name or account.name,
            email=invite.email,
            created_at=now,
            # The company's history before joining is not unread.
            updates_read_at=now,
        )
        session.add(member)
    member.auth_uid = account.id
    return member
