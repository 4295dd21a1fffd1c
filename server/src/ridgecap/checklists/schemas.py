from typing import Annotated, Self

from pydantic import Field, model_validator

from ridgecap.common.fields import ClientTimestamp, RequiredShortText
from ridgecap.common.schemas import CreateRequestModel, RequestModel

MAX_ITEM_COUNT = 100

ChecklistTexts = Annotated[list[RequiredShortText], Field(max_length=MAX_ITEM_COUNT)]


class ChecklistItemCreate(CreateRequestModel):
    text: RequiredShortText


class ChecklistItemUpdate(RequestModel):
    done: bool
    not_applicable_reason: RequiredShortText | None = Field(
        default=None, description="Marks the item as not applicable. Requires done=true."
    )
    occurred_at: ClientTimestamp | None = None

    @model_validator(mode="after")
    def check_not_applicable_is_done(self) -> Self:
        if self.not_applicable_reason and not self.done:
            raise ValueError("notApplicableReason requires done=true")
        return self
