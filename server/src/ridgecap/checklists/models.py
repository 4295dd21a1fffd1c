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
    not_applicable_reason: str | None = Field(
        default=None, description="If set, the item is not applicable, which counts as done."
    )
    added_by: UUID | None = Field(default=None, description="Null for an item copied from a template.")
