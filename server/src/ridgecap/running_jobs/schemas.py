from uuid import UUID

from pydantic import Field

from ridgecap.common.fields import BusinessDate, Email, Money, RequiredShortText, ShortText
from ridgecap.common.schemas import UNSET, CreateRequestModel, RequestModel


class RunningJobCreate(CreateRequestModel):
    """`id` is the id of the new job."""

    name: RequiredShortText = Field(description="The customer's name.")
    email: Email
    phone: ShortText | None = None
    address: RequiredShortText
    supervisor_id: UUID | None = None
    contract_price: Money
    contract_date: BusinessDate
    completed_template_ids: list[UUID] = Field(
        max_length=1000, description="The stage templates whose stages are already complete."
    )
    start_date: BusinessDate | None = Field(default=None, description="The other stages are planned from it.")
    are_colours_chosen: bool = Field(description="If true, the job gets no colour selections.")
    billed_amount: Money
    paid_amount: Money
    due_on: BusinessDate | None = Field(
        default=None, description="When the unpaid part is due. Defaults to the company's payment terms."
    )


class OpeningBalanceFields(RequestModel):
    contract_price: Money = UNSET
    stage_ids: list[UUID] = Field(
        default=UNSET, max_length=1000, description="The stages that get no claim of their own."
    )
    billed_amount: Money = UNSET
    paid_amount: Money = UNSET
    due_on: BusinessDate = UNSET


class OpeningBalanceUpdate(OpeningBalanceFields):
    """`contractPrice` and `stageIds` cannot change while one of the job's instalments is issued."""

    expected_values: OpeningBalanceFields | None = None
