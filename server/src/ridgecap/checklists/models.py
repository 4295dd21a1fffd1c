from uuid import UUID, uuid4

from pydantic import Field

from ridgecap.common.fields import Timestamp
from ridgecap.common.schemas import ResponseModel


class ChecklistItem(ResponseModel):
    """One item of a stage or handover checklist, stored as JSON on its parent."""

    id: UUID = Field(default_factory=uuid4)
    text: str
    done: bool = False
    done_by: UUID | None = None
    done_at: Timestamp | None = None
