from typing import Literal

from ridgecap.common.fields import BusinessDate, ClientTimestamp, DurationDays, RequiredLongText
from ridgecap.common.schemas import UNSET, RequestModel


class StageFields(RequestModel):
    """A date pins the stage, and null unpins it. `durationDays` unpins the end."""

    # Rework outside the plan has a duration of 0, which can be expected but not set.
    duration_days: DurationDays | Literal[0] = UNSET
    planned_start: BusinessDate | None = None
    planned_end: BusinessDate | None = None


class StageUpdate(StageFields):
    duration_days: DurationDays = UNSET
    expected_values: StageFields | None = None


class StageComplete(RequestModel):
    occurred_at: ClientTimestamp | None = None


class StageReopen(RequestModel):
    reason: RequiredLongText
