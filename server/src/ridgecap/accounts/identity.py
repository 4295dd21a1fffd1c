from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.accounts.models import Account
from ridgecap.accounts.schemas import AccountSummary, Identity, Membership
from ridgecap.common.errors import UnauthorizedError
from ridgecap.companies.models import Company
from ridgecap.members.models import Member


async def list_active_memberships(session: AsyncSession, account_id: UUID) -> list[Membership]:
    query = (
        select(
            Member.id.label("member_id"), Member.company_id, Company.name.label("company_name"), Member.role
        )
        .join_from(Member, Company)
        .where(Member.auth_uid == account_id, Member.active)
        .order_by(Company.name, Company.id)
    )
    return [Membership.model_validate(row) for row in await session.execute(query)]


async def find_active_member_id(session: AsyncSession, account_id: UUID, company_id: UUID) -> UUID | None:
    return await session.scalar(
        select(Member.id).where(Member.auth_uid == account_id, Member.company_id == company_id, Member.active)
    )


async def get_account(session: AsyncSession, account_id: UUID) -> Account:
    account = await session.get(Account, account_id)
    if account is None:
        raise UnauthorizedError("account_deleted", f"account {account_id} does not exist")
    return account


async def load_identity(session: AsyncSession, account_id: UUID, member_id: UUID | None) -> Identity:
    """Raise UnauthorizedError if `member_id` is set and is not an active membership of the account."""
    account = await get_account(session, account_id)
    memberships = await list_active_memberships(session, account_id)
    membership = next((candidate for candidate in memberships if candidate.member_id == member_id), None)
    if member_id and membership is None:
        raise UnauthorizedError("member_deactivated", f"member {member_id} has active=false")
    return Identity(
        account=AccountSummary.model_validate(account), membership=membership, memberships=memberships
    )
