from sqlalchemy import Select, false, select

from ridgecap.calendars.models import HolidayCalendar, Shutdown
from ridgecap.members.models import Member


def select_visible_holiday_calendars(actor: Member) -> Select[HolidayCalendar]:
    query = select(HolidayCalendar).where(HolidayCalendar.company_id == actor.company_id)
    return query.where(false()) if actor.is_customer else query


def select_visible_shutdowns(actor: Member) -> Select[Shutdown]:
    query = select(Shutdown).where(Shutdown.company_id == actor.company_id)
    return query.where(false()) if actor.is_customer else query
