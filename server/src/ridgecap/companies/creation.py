from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.accounts.access_tokens import AccessClaims
from ridgecap.accounts.identity import find_active_member_id
from ridgecap.accounts.login_sessions import issue_tokens, lock_login_session
from ridgecap.accounts.models import Account
from ridgecap.accounts.schemas import Session
from ridgecap.calendars.holiday_calendar import refresh_holiday_calendar
from ridgecap.claims.billing_settings import build_billing_settings
from ridgecap.companies.models import Company
from ridgecap.companies.schemas import CompanyCreate
from ridgecap.companies.starter_catalogue import build_starter_catalogue
from ridgecap.companies.starter_checklists import DEFAULT_HANDOVER_CHECKLIST, build_starter_stages
from ridgecap.companies.tax_numbers import check_tax_number
from ridgecap.members.models import Member, Role
from ridgecap.resources import Resources
from ridgecap.transactions.transaction import open_transaction

AUSTRALIAN_GST_RATE = Decimal("10.00")


async def create_company(resources: Resources, claims: AccessClaims, body: CompanyCreate) -> Session:
    """A retry with the same `body.id` creates nothing, and signs in to the company of the first request."""
    async with open_transaction(resources) as session:
        login_session = await lock_login_session(session, claims.login_session_id)
        member_id = await find_active_member_id(session, claims.account_id, body.id)
        if member_id is None:
            company = add_company(session, body, resources.clock())
            await refresh_holiday_calendar(session, company, company.to_business_date(company.created_at))
            member_id = (await add_first_admin(session, company, claims.account_id)).id
        return await issue_tokens(resources, session, login_session, member_id)


def add_company(session: AsyncSession, body: CompanyCreate, now: datetime) -> Company:
    check_tax_number(body.tax_number, body.country)
    company = Company(
        **body.model_dump(exclude={"use_starter_stages", "use_starter_colours"}),
        tax_rate=AUSTRALIAN_GST_RATE if body.country == "AU" else Decimal("0.00"),
        handover_checklist=list(DEFAULT_HANDOVER_CHECKLIST),
        created_at=now,
    )
    session.add(company)
    starter_stages = build_starter_stages(company) if body.use_starter_stages else []
    session.add_all([*starter_stages, build_billing_settings(company.id, starter_stages)])
    if body.use_starter_colours:
        session.add_all(build_starter_catalogue(company))
    return company


async def add_first_admin(session: AsyncSession, company: Company, account_id: UUID) -> Member:
    account = await session.get_one(Account, account_id)
    admin = Member(
        id=uuid4(),
        company_id=company.id,
        auth_uid=account.id,
        role=Role.ADMIN,
        name=account.name,
        email=account.email,
        created_at=company.created_at,
    )
    session.add(admin)
    return admin
