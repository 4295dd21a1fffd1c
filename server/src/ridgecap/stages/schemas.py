from ridgecap.common.fields import BusinessDate, ClientTimestamp, DurationDays, RequiredLongText
from ridgecap.common.schemas import UNSET, RequestModel


class StageFields(RequestModel):
    """A date pins the stage, and null unpins it. `durationDays` unpins the end."""

    duration_days: DurationDays = UNSET
    planned_start: BusinessDate | None = None
    planned_end: BusinessDate | None = None


class StageUpdate(StageFields):
    expected_values: StageFields | None = None


class StageComplete(RequestModel):
    occurred_at: ClientTimestamp | None = None


class StageReopen(RequestModel):
    reason: RequiredLongText
