from decimal import Decimal
from uuid import UUID

from ridgecap.common.fields import Timestamp
from ridgecap.common.schemas import RecordModel, ResponseModel
from ridgecap.selections.models import OptionSnapshot, SelectionStatus


class SelectionRecord(RecordModel):
    """Customers receive every field."""

    job_id: UUID
    category_id: UUID
    option_id: UUID | None
    chosen_by: UUID | None
    status: SelectionStatus
    locked_option: OptionSnapshot | None
    locked_at: Timestamp | None
    submitted_by: UUID | None
    unlock_reason: str | None


class SubmittedSelections(ResponseModel):
    selections: list[SelectionRecord]
    upgrade_total: Decimal
