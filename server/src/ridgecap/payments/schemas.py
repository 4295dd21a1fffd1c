from uuid import UUID

from ridgecap.common.fields import BusinessDate, Money, ShortText
from ridgecap.common.schemas import UNSET, CreateRequestModel, RequestModel


class PaymentCreate(CreateRequestModel):
    claim_id: UUID
    amount: Money
    is_refund: bool = False
    paid_on: BusinessDate
    reference: ShortText = ""


class PaymentFields(RequestModel):
    amount: Money = UNSET
    paid_on: BusinessDate = UNSET
    reference: ShortText = UNSET


class PaymentUpdate(PaymentFields):
    expected_values: PaymentFields | None = None
