from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.companies.models import Company
from ridgecap.members.models import Member
from ridgecap.resources import Resources
from ridgecap.transactions.context import Context


async def load_member_context(resources: Resources, session: AsyncSession, member_id: UUID) -> Context:
    """Return a context for work that has no access token. It does not authorize the member."""
    member = await session.get_one(Member, member_id)
    company = await session.get_one(Company, member.company_id)
    return Context(session, resources.settings, company, member, resources.clock())
