from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import create_foreign_key
from ridgecap.common.record_type import RecordType
from ridgecap.jobs.models import JobOwnedRecord


class DelayCause(StrEnum):
    RAIN = "rain"
    WEATHER = "weather"
    MATERIALS = "materials"
    TRADES = "trades"
    INSPECTION = "inspection"
    SITE = "site"
    CUSTOMER = "customer"
    OTHER = "other"


CAUSE_LABELS = {
    DelayCause.RAIN: "Rain",
    DelayCause.WEATHER: "Heat or wind",
    DelayCause.MATERIALS: "Materials",
    DelayCause.TRADES: "Trades",
    DelayCause.INSPECTION: "Permit or inspection",
    DelayCause.SITE: "Site conditions",
    DelayCause.CUSTOMER: "Owner's decision",
    DelayCause.OTHER: "Other",
}


class Delay(JobOwnedRecord):
    __tablename__ = "delay"
    __table_args__ = (Index(None, "company_id", "occurred_on"),)
    record_type = RecordType.DELAY

    # The stage that `day_count` working days are added to.
    stage_id: Mapped[UUID] = mapped_column(create_foreign_key("job_stage.id"), index=True)
    author_id: Mapped[UUID] = mapped_column(create_foreign_key("member.id"))
    cause: Mapped[DelayCause]
    day_count: Mapped[int]
    occurred_on: Mapped[date]
    note: Mapped[str]
    shared_with_customer: Mapped[bool]
    created_at: Mapped[datetime]
