from typing import Annotated

from pydantic import Field

from ridgecap.common.fields import ClientTimestamp, RequiredShortText
from ridgecap.common.schemas import RequestModel

ChecklistTexts = Annotated[list[RequiredShortText], Field(max_length=100)]


class ChecklistItemUpdate(RequestModel):
    done: bool
    occurred_at: ClientTimestamp | None = None
