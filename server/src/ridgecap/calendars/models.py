from datetime import date

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import CompanyOwnedRecord, PydanticJson
from ridgecap.common.record_type import RecordType
from ridgecap.common.schemas import ResponseModel


class PublicHoliday(ResponseModel):
    date: date
    name: str


class HolidayCalendar(CompanyOwnedRecord):
    """The copy of the region's public holidays that phones plan with."""

    __tablename__ = "holiday_calendar"
    __table_args__ = (UniqueConstraint("company_id"),)
    record_type = RecordType.HOLIDAY_CALENDAR

    # The library's code for `Company.region`. None if only national holidays apply.
    subdivision: Mapped[str | None]
    holidays: Mapped[list[PublicHoliday]] = mapped_column(PydanticJson(list[PublicHoliday]))


class Shutdown(CompanyOwnedRecord):
    """A period without work on any site. It includes both of its dates."""

    __tablename__ = "shutdown"
    __table_args__ = (Index(None, "company_id"),)
    record_type = RecordType.SHUTDOWN

    name: Mapped[str]
    start_date: Mapped[date]
    end_date: Mapped[date]
