from decimal import Decimal

from ridgecap.common.schemas import RecordModel
from ridgecap.quotes.models import LineKind


class PriceListItemRecord(RecordModel):
    code: str | None
    description: str
    unit: str
    unit_price: Decimal
    section: str
    kind: LineKind
