from ridgecap.common.fields import Money, RequiredShortText, ShortText
from ridgecap.common.schemas import UNSET, CreateRequestModel, RequestModel
from ridgecap.quotes.models import LineKind
from ridgecap.quotes.schemas import LineDescription


class PriceListItemCreate(CreateRequestModel):
    code: RequiredShortText | None = None
    description: LineDescription
    unit: ShortText = ""
    unit_price: Money
    section: ShortText = ""
    kind: LineKind = LineKind.STANDARD


class PriceListItemFields(RequestModel):
    code: RequiredShortText | None = None
    description: LineDescription = UNSET
    unit: ShortText = UNSET
    unit_price: Money = UNSET
    section: ShortText = UNSET
    kind: LineKind = UNSET


class PriceListItemUpdate(PriceListItemFields):
    expected_values: PriceListItemFields | None = None
