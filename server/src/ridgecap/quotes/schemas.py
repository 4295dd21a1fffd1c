from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from ridgecap.common.fields import (
    DECIMAL_STRING_SCHEMA,
    BusinessDate,
    Email,
    FilePath,
    LongText,
    Money,
    RequiredLongText,
    RequiredShortText,
    ShortText,
    Text,
)
from ridgecap.common.pagination import PageQuery
from ridgecap.common.schemas import UNSET, CreateRequestModel, RequestModel
from ridgecap.quotes.models import LineKind, QuoteStatus

# 1,000 descriptions of 2,000 three-byte characters are 6 MB, and a PATCH repeats them in expectedValues.
MAX_QUOTE_BODY_BYTES = 16 * 1024 * 1024


def normalize_quantity(quantity: Decimal) -> Decimal:
    """Match the form that PostgreSQL returns: 3 decimals and no negative zero."""
    return abs(quantity).quantize(Decimal("0.001"))


Quantity = Annotated[
    Decimal,
    Field(ge=0, le=Decimal("999999999.999"), decimal_places=3),
    AfterValidator(normalize_quantity),
    DECIMAL_STRING_SCHEMA,
]
LineDescription = Annotated[Text, StringConstraints(min_length=1, max_length=2000)]


class QuoteQuery(PageQuery):
    lead_id: UUID | None = None
    status: QuoteStatus | None = None


class QuoteItemCreate(CreateRequestModel):
    description: LineDescription
    qty: Quantity
    unit: ShortText = ""
    unit_price: Money
    section: ShortText = ""
    kind: LineKind = LineKind.STANDARD


QuoteItems = Annotated[
    list[QuoteItemCreate],
    Field(max_length=1000, description="Stored in this order, with each section made contiguous."),
]


class QuoteCreate(CreateRequestModel):
    """An omitted `inclusions`, `exclusions`, `terms` or `validUntil` takes the company's default."""

    lead_id: UUID
    items: QuoteItems = Field(default_factory=list)
    discount: Money = Decimal("0.00")
    inclusions: LongText = UNSET
    exclusions: LongText = UNSET
    terms: LongText = UNSET
    valid_until: BusinessDate | None = None
    hide_line_prices: bool = False


class QuoteFields(RequestModel):
    items: QuoteItems = UNSET
    discount: Money = UNSET
    inclusions: LongText = UNSET
    exclusions: LongText = UNSET
    terms: LongText = UNSET
    valid_until: BusinessDate | None = None
    hide_line_prices: bool = UNSET


class QuoteUpdate(QuoteFields):
    expected_values: QuoteFields | None = None


class QuoteTerms(RequestModel):
    inclusions: LongText
    exclusions: LongText
    terms: LongText
    valid_until: BusinessDate | None


class QuoteSend(RequestModel):
    expected_total: Money | None = Field(default=None, description="The total that the sender saw.")
    expected_hide_line_prices: bool | None = Field(
        default=None, description="The value of `hideLinePrices` that the sender saw."
    )
    expected_terms: QuoteTerms | None = Field(default=None, description="The terms that the sender saw.")


class QuoteExtend(RequestModel):
    valid_until: BusinessDate


class QuotePaperAcceptance(RequestModel):
    signer_name: RequiredShortText
    signed_on: BusinessDate
    photo_path: FilePath


class QuoteDecline(RequestModel):
    reason: RequiredLongText


class QuoteRecipientUpdate(RequestModel):
    email: Email
