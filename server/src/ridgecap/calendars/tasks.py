from sqlalchemy import select

from ridgecap.calendars.holiday_calendar import is_calendar_current, refresh_holiday_calendar
from ridgecap.calendars.models import HolidayCalendar
from ridgecap.companies.models import Company
from ridgecap.resources import Resources
from ridgecap.transactions.transaction import lock_company, open_transaction


async def refresh_holiday_calendars(resources: Resources) -> None:
    now = resources.clock()
    async with resources.create_read_session() as session:
        rows = await session.execute(
            select(Company, HolidayCalendar).outerjoin_from(Company, HolidayCalendar)
        )
        company_ids = [
            company.id
            for company, calendar in rows
            if not is_calendar_current(calendar, company, company.to_business_date(now))
        ]
    for company_id in company_ids:
        async with open_transaction(resources) as session:
            company = await lock_company(session, company_id)
            await refresh_holiday_calendar(session, company, company.to_business_date(now))
