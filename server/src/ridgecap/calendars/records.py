from datetime import date

from ridgecap.calendars.models import PublicHoliday
from ridgecap.common.schemas import RecordModel


class HolidayCalendarRecord(RecordModel):
    subdivision: str | None
    holidays: list[PublicHoliday]


class ShutdownRecord(RecordModel):
    name: str
    start_date: date
    end_date: date
