from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import CompanyOwnedRecord
from ridgecap.common.record_type import RecordType

DEFAULT_DURATION_DAYS = 10


class StageTemplate(CompanyOwnedRecord):
    __tablename__ = "stage_template"
    __table_args__ = (Index(None, "company_id"),)
    record_type = RecordType.STAGE_TEMPLATE

    name: Mapped[str]
    order: Mapped[int]
    duration_days: Mapped[int] = mapped_column(default=DEFAULT_DURATION_DAYS)
    checklist: Mapped[list[str]]
    archived: Mapped[bool] = mapped_column(default=False)
