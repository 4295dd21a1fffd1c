from decimal import Decimal
from uuid import UUID

from pydantic import Field

from ridgecap.common.fields import Timestamp
from ridgecap.common.schemas import RecordModel, ResponseModel
from ridgecap.quotes.models import QuoteSnapshot, QuoteStatus


class QuoteItemRecord(ResponseModel):
    id: UUID
    description: str
    qty: Decimal
    unit: str
    unit_price: Decimal
    sort: int


class QuoteHeader(RecordModel):
    """The fields that both staff and the customer receive."""

    number: int
    version: int
    status: QuoteStatus
    discount: Decimal
    subtotal: Decimal
    total: Decimal
    snapshot: QuoteSnapshot | None
    sent_at: Timestamp | None
    responded_at: Timestamp | None
    decline_reason: str | None


class PortalQuote(QuoteHeader):
    items: list[QuoteItemRecord]


class QuoteSummary(QuoteHeader):
    lead_id: UUID
    customer_member_id: UUID | None
    created_by: UUID
    created_at: Timestamp


class QuoteRecord(QuoteSummary):
    items: list[QuoteItemRecord] | None = Field(
        default=None, description="Null in a sync page if the quote is superseded or declined."
    )
