from uuid import UUID

from sqlalchemy import select

from ridgecap.accounts.access_tokens import AccessClaims
from ridgecap.accounts.credentials import lock_account
from ridgecap.accounts.identity import find_active_member_id
from ridgecap.accounts.login_sessions import issue_tokens, lock_login_session, start_login_session
from ridgecap.accounts.models import Account
from ridgecap.accounts.schemas import Session
from ridgecap.common.errors import NotFoundError, UnauthorizedError
from ridgecap.members.models import Member
from ridgecap.resources import Resources
from ridgecap.transactions.transaction import open_transaction


async def log_in(resources: Resources, account: Account) -> Session:
    """Start a login session for an `account` whose password the caller has verified or set."""
    async with open_transaction(resources) as session:
        await lock_account(session, account)
        members = (await session.scalars(select(Member).where(Member.auth_uid == account.id))).all()
        active_member_ids = [member.id for member in members if member.active]
        if members and not active_member_ids:
            message = f"every member of account {account.id} has active=false"
            raise UnauthorizedError("member_deactivated", message)
        member_id = active_member_ids[0] if len(active_member_ids) == 1 else None
        return await start_login_session(resources, session, account_id=account.id, member_id=member_id)


async def select_company(resources: Resources, claims: AccessClaims, company_id: UUID) -> Session:
    async with open_transaction(resources) as session:
        login_session = await lock_login_session(session, claims.login_session_id)
        member_id = await find_active_member_id(session, claims.account_id, company_id)
        if member_id is None:
            raise NotFoundError(f"the account has no active membership with companyId={company_id}")
        return await issue_tokens(resources, session, login_session, member_id)
