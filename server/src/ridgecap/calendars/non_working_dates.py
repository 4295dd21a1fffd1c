from dataclasses import dataclass
from datetime import date, timedelta
from functools import lru_cache

from holidays import PUBLIC, country_holidays
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.calendars.models import PublicHoliday, Shutdown
from ridgecap.companies.models import Company
from ridgecap.schedule.working_days import WorkingDays

PAST_YEAR_COUNT = 3
FUTURE_YEAR_COUNT = 5


@dataclass(frozen=True)
class RegionalHolidays:
    subdivision: str | None
    holidays: list[PublicHoliday]


@lru_cache(maxsize=256)
def get_regional_holidays(country: str, region: str | None, current_year: int) -> RegionalHolidays:
    """`region` is free text. One that is not a subdivision's code or name gets the national holidays."""
    try:
        national_calendar = country_holidays(country)
    except NotImplementedError:
        return RegionalHolidays(None, [])
    codes = {code: code for code in national_calendar.subdivisions} | national_calendar.subdivisions_aliases
    subdivision = {name.casefold(): code for name, code in codes.items()}.get((region or "").casefold())
    calendar = country_holidays(
        country,
        subdiv=subdivision,
        years=range(current_year - PAST_YEAR_COUNT, current_year + FUTURE_YEAR_COUNT + 1),
        categories=PUBLIC,
        # Without it, names follow the locale of the process.
        language=national_calendar.default_language,
    )
    holidays = [PublicHoliday(date=day, name=name) for day, name in sorted(calendar.items())]
    return RegionalHolidays(subdivision, holidays)


async def fetch_working_days(session: AsyncSession, company: Company, today: date) -> WorkingDays:
    holidays = get_regional_holidays(company.country, company.region, today.year).holidays
    dates = {holiday.date for holiday in holidays}
    for shutdown in await session.scalars(select(Shutdown).where(Shutdown.company_id == company.id)):
        day_count = (shutdown.end_date - shutdown.start_date).days + 1
        dates.update(shutdown.start_date + timedelta(days=offset) for offset in range(day_count))
    return WorkingDays(frozenset(dates))
