from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints, WithJsonSchema

from ridgecap.common.fields import BusinessDate, Money, ShortText, Text
from ridgecap.common.schemas import UNSET, CreateRequestModel, RequestModel

Percent = Annotated[Money, Field(le=100)]
InvoiceText = Annotated[Text, StringConstraints(max_length=1000)]
ExpectedAmount = Annotated[
    Decimal,
    Field(max_digits=20, decimal_places=2, description="The claim's amount as the admin saw it."),
    WithJsonSchema({"type": "string", "pattern": r"^-?\d+(\.\d+)?$"}),
]


class BillingSettingsFields(RequestModel):
    payment_terms_days: Annotated[int, Field(ge=0, le=365)] = UNSET
    account_name: ShortText = UNSET
    bank_code: ShortText = UNSET
    account_number: ShortText = UNSET
    payment_instructions: InvoiceText = UNSET


class BillingSettingsUpdate(BillingSettingsFields):
    expected_values: BillingSettingsFields | None = None


class StageShareFields(RequestModel):
    stage_id: UUID = Field(description="A stage template for the company's schedule, or a stage of the job.")
    percent: Percent


class ScheduleFields(RequestModel):
    """The percentages total 100, or 0 for no schedule. An omitted stage has no claim."""

    deposit_percent: Percent
    stage_shares: list[StageShareFields] = Field(max_length=1000)


class ScheduleUpdate(ScheduleFields):
    expected_values: ScheduleFields | None = None


class ClaimIssue(RequestModel):
    expected_amount: ExpectedAmount


class ClaimVoid(RequestModel):
    expected_amount: ExpectedAmount
    reason: Annotated[InvoiceText, StringConstraints(min_length=1)]


class AdjustmentCreate(CreateRequestModel):
    """`id` is the id of the new claim."""

    expected_amount: ExpectedAmount


class AccountingQuery(RequestModel):
    """Both dates are inclusive."""

    start_date: BusinessDate | None = None
    end_date: BusinessDate | None = None
