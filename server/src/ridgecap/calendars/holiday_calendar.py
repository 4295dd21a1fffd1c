from datetime import date

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.calendars.models import HolidayCalendar
from ridgecap.calendars.non_working_dates import RegionalHolidays, get_regional_holidays
from ridgecap.companies.models import Company
from ridgecap.schedule.replanning import replan_active_jobs


def is_calendar_current(calendar: HolidayCalendar | None, company: Company, today: date) -> bool:
    expected = get_regional_holidays(company.country, company.region, today.year)
    return calendar is not None and RegionalHolidays(calendar.subdivision, calendar.holidays) == expected


async def refresh_holiday_calendar(session: AsyncSession, company: Company, today: date) -> None:
    """If the region, the year or the library's data has changed, store the holidays and replan."""
    calendar = await session.scalar(select(HolidayCalendar).where(HolidayCalendar.company_id == company.id))
    if is_calendar_current(calendar, company, today):
        return
    regional = get_regional_holidays(company.country, company.region, today.year)
    calendar = calendar or HolidayCalendar(company_id=company.id)
    calendar.subdivision, calendar.holidays = regional.subdivision, regional.holidays
    session.add(calendar)
    await replan_active_jobs(session, company, today)
