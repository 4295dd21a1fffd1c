from ridgecap.common.fields import BusinessDate, ClientTimestamp, RequiredLongText
from ridgecap.common.schemas import RequestModel


class StageFields(RequestModel):
    planned_start: BusinessDate | None = None
    planned_end: BusinessDate | None = None


class StageUpdate(StageFields):
    expected_values: StageFields | None = None


class StageComplete(RequestModel):
    occurred_at: ClientTimestamp | None = None


class StageReopen(RequestModel):
    reason: RequiredLongText
