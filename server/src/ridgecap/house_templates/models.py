from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import CompanyOwnedRecord, PydanticJson
from ridgecap.common.record_type import RecordType
from ridgecap.quotes.models import LineItem


class HouseTemplate(CompanyOwnedRecord):
    """A quote copies a template and keeps no reference to it."""

    __tablename__ = "house_template"
    __table_args__ = (Index(None, "company_id"),)
    record_type = RecordType.HOUSE_TEMPLATE

    name: Mapped[str]
    items: Mapped[list[LineItem]] = mapped_column(PydanticJson(list[LineItem]))
    inclusions: Mapped[str]
    exclusions: Mapped[str]
