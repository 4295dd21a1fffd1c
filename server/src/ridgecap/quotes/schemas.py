from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from ridgecap.common.fields import DECIMAL_STRING_SCHEMA, Email, Money, RequiredLongText, ShortText, Text
from ridgecap.common.pagination import PageQuery
from ridgecap.common.schemas import UNSET, CreateRequestModel, RequestModel
from ridgecap.quotes.models import QuoteStatus


def normalize_quantity(quantity: Decimal) -> Decimal:
    """Match the form that PostgreSQL returns: 3 decimals and no negative zero."""
    return abs(quantity).quantize(Decimal("0.001"))


Quantity = Annotated[
    Decimal,
    Field(ge=0, le=Decimal("999999999.999"), decimal_places=3),
    AfterValidator(normalize_quantity),
    DECIMAL_STRING_SCHEMA,
]


class QuoteQuery(PageQuery):
    lead_id: UUID | None = None
    status: QuoteStatus | None = None


class QuoteItemCreate(CreateRequestModel):
    description: Annotated[Text, StringConstraints(min_length=1, max_length=2000)]
    qty: Quantity
    unit: ShortText = ""
    unit_price: Money


QuoteItems = Annotated[
    list[QuoteItemCreate], Field(max_length=1000, description="Each item's index becomes its `sort`.")
]


class QuoteCreate(CreateRequestModel):
    lead_id: UUID
    items: QuoteItems = Field(default_factory=list)
    discount: Money = Decimal("0.00")


class QuoteFields(RequestModel):
    items: QuoteItems = UNSET
    discount: Money = UNSET


class QuoteUpdate(QuoteFields):
    expected_values: QuoteFields | None = None


class QuoteSend(RequestModel):
    expected_total: Money | None = Field(default=None, description="The total that the sender saw.")


class QuoteDecline(RequestModel):
    reason: RequiredLongText


class QuoteRecipientUpdate(RequestModel):
    email: Email
