from pydantic import Field

from ridgecap.common.fields import LongText, RequiredShortText
from ridgecap.common.schemas import UNSET, CreateRequestModel, RequestModel
from ridgecap.quotes.schemas import QuoteItems


class HouseTemplateCreate(CreateRequestModel):
    name: RequiredShortText
    items: QuoteItems = Field(default_factory=list)
    inclusions: LongText = ""
    exclusions: LongText = ""


class HouseTemplateFields(RequestModel):
    name: RequiredShortText = UNSET
    items: QuoteItems = UNSET
    inclusions: LongText = UNSET
    exclusions: LongText = UNSET


class HouseTemplateUpdate(HouseTemplateFields):
    expected_values: HouseTemplateFields | None = None
