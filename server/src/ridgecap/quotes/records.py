from datetime import date
from decimal import Decimal
from typing import Self
from uuid import UUID

from pydantic import Field, ValidationInfo, model_validator

from ridgecap.common.fields import Timestamp
from ridgecap.common.schemas import RecordModel
from ridgecap.quotes.models import LineItem, QuoteSnapshot, QuoteStatus, UnpricedLineItem


class QuoteItemRecord(LineItem):
    sort: int


class PortalQuoteItem(UnpricedLineItem):
    unit_price: Decimal | None = Field(description="Null with `hideLinePrices`, except on an allowance.")
    sort: int


class QuoteHeader(RecordModel):
    """The fields that both staff and the customer receive."""

    number: int
    version: int
    status: QuoteStatus
    discount: Decimal
    subtotal: Decimal
    total: Decimal
    inclusions: str
    exclusions: str
    terms: str
    valid_until: date | None
    hide_line_prices: bool
    customer_member_id: UUID | None
    joint_owner_id: UUID | None
    snapshot: QuoteSnapshot | None
    sent_at: Timestamp | None
    responded_at: Timestamp | None
    responded_by: UUID | None
    decline_reason: str | None
    accepted_by_name: str | None
    paper_signed_on: date | None
    paper_photo_path: str | None


class PortalQuote(QuoteHeader):
    items: list[PortalQuoteItem]

    # In the schema, so that it applies to every route that returns a quote to a customer.
    @model_validator(mode="after")
    def remove_hidden_prices(self) -> Self:
        for item in self.items:
            if self.hide_line_prices and not item.kind.is_allowance:
                item.unit_price = None
        return self

    @model_validator(mode="after")
    def remove_other_customers_details(self, info: ValidationInfo) -> Self:
        if self.snapshot and info.context:
            self.snapshot = self.snapshot.redact_for_customer(info.context["actor_email"])
        if self.responded_by is None or self.responded_by not in (
            self.customer_member_id,
            self.joint_owner_id,
        ):
            self.decline_reason = None
        return self


class QuoteSummary(QuoteHeader):
    lead_id: UUID
    paper_recorded_by: UUID | None
    is_backfilled: bool
    created_by: UUID
    created_at: Timestamp


class QuoteRecord(QuoteSummary):
    items: list[QuoteItemRecord] | None = Field(
        default=None,
        description="Null in a sync page for an old quote, or if `omitUnchangedItems` applies.",
    )
