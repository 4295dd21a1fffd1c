from pydantic import Field

from ridgecap.checklists.schemas import ChecklistTexts
from ridgecap.common.fields import RequiredShortText
from ridgecap.common.schemas import UNSET, CreateRequestModel, RequestModel


class StageTemplateCreate(CreateRequestModel):
    name: RequiredShortText
    checklist: ChecklistTexts = Field(default_factory=list)


class StageTemplateFields(RequestModel):
    name: RequiredShortText = UNSET
    checklist: ChecklistTexts = UNSET
    archived: bool = UNSET


class StageTemplateUpdate(StageTemplateFields):
    expected_values: StageTemplateFields | None = None
