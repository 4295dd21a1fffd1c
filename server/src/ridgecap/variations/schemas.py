from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints, WithJsonSchema

from ridgecap.common.fields import FilePath, Money, RequiredLongText, RequiredShortText, Text
from ridgecap.common.money import MAX_AMOUNT
from ridgecap.common.schemas import UNSET, CreateRequestModel, RequestModel
from ridgecap.quotes.schemas import QuoteItems

MAX_REASON_LENGTH = 2000

Reason = Annotated[Text, StringConstraints(min_length=1, max_length=MAX_REASON_LENGTH)]
WorkingDayCount = Annotated[int, Field(ge=0, le=365)]
SignedMoney = Annotated[
    Decimal,
    Field(ge=-MAX_AMOUNT, le=MAX_AMOUNT, decimal_places=2),
    WithJsonSchema({"type": "string", "pattern": r"^-?\d+(\.\d+)?$"}),
]


class VariationCreate(CreateRequestModel):
    job_id: UUID
    reason: Reason
    items: QuoteItems = Field(default_factory=list)
    extra_working_days: WorkingDayCount = 0


class VariationFields(RequestModel):
    reason: Reason = UNSET
    items: QuoteItems = UNSET
    extra_working_days: WorkingDayCount = UNSET


class VariationUpdate(VariationFields):
    expected_values: VariationFields | None = None


class VariationSend(RequestModel):
    expected_total: SignedMoney | None = Field(default=None, description="The total that the sender saw.")


class VariationApprove(RequestModel):
    signer_name: RequiredShortText
    signature_path: FilePath


class VariationDecline(RequestModel):
    reason: RequiredLongText


class AllowanceCostFields(RequestModel):
    actual_cost: Money | None = Field(description="Null if no cost had been recorded.")


class AllowanceCostSave(CreateRequestModel):
    """`id` applies only to the allowance's first cost. A correction keeps the existing record."""

    job_id: UUID
    item_id: UUID
    actual_cost: Money
    expected_values: AllowanceCostFields | None = None
