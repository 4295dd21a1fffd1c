from decimal import Decimal

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from ridgecap.common.models import CompanyOwnedRecord, create_non_negative_check
from ridgecap.common.record_type import RecordType
from ridgecap.quotes.models import LineKind


class PriceListItem(CompanyOwnedRecord):
    """A line copies an item and keeps no reference to it, so a price change alters no quote."""

    __tablename__ = "price_list_item"
    __table_args__ = (Index(None, "company_id"), create_non_negative_check("unit_price"))
    record_type = RecordType.PRICE_LIST_ITEM

    code: Mapped[str | None]
    description: Mapped[str]
    unit: Mapped[str]
    unit_price: Mapped[Decimal]
    section: Mapped[str]
    kind: Mapped[LineKind]
