from uuid import UUID

from ridgecap.common.fields import BusinessDate, DurationDays, LongText
from ridgecap.common.schemas import UNSET, CreateRequestModel, RequestModel
from ridgecap.delays.models import DelayCause


class DelayCreate(CreateRequestModel):
    stage_id: UUID
    cause: DelayCause
    day_count: DurationDays
    occurred_on: BusinessDate
    note: LongText = ""
    shared_with_customer: bool = False


class DelayFields(RequestModel):
    stage_id: UUID = UNSET
    cause: DelayCause = UNSET
    day_count: DurationDays = UNSET
    occurred_on: BusinessDate = UNSET
    note: LongText = UNSET
    shared_with_customer: bool = UNSET


class DelayUpdate(DelayFields):
    expected_values: DelayFields | None = None
