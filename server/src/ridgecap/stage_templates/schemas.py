from pydantic import Field

from ridgecap.checklists.schemas import ChecklistTexts
from ridgecap.common.fields import DurationDays, RequiredShortText
from ridgecap.common.schemas import UNSET, CreateRequestModel, RequestModel
from ridgecap.stage_templates.models import DEFAULT_DURATION_DAYS


class StageTemplateCreate(CreateRequestModel):
    name: RequiredShortText
    duration_days: DurationDays = DEFAULT_DURATION_DAYS
    checklist: ChecklistTexts = Field(default_factory=list)


class StageTemplateFields(RequestModel):
    name: RequiredShortText = UNSET
    duration_days: DurationDays = UNSET
    checklist: ChecklistTexts = UNSET
    archived: bool = UNSET


class StageTemplateUpdate(StageTemplateFields):
    expected_values: StageTemplateFields | None = None
