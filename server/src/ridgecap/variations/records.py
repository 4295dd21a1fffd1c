from decimal import Decimal
from uuid import UUID

from ridgecap.common.fields import Timestamp
from ridgecap.common.schemas import RecordModel
from ridgecap.quotes.models import LineItem
from ridgecap.variations.models import VariationSource, VariationStatus


class VariationRecord(RecordModel):
    """Customers receive every field."""

    job_id: UUID
    number: int
    reason: str
    status: VariationStatus
    source: VariationSource
    allowance_item_id: UUID | None
    items: list[LineItem]
    total: Decimal
    extra_working_days: int
    sent_at: Timestamp | None
    responded_at: Timestamp | None
    responded_by: UUID | None
    decline_reason: str | None
    signer_name: str | None
    signature_path: str | None
    price_after_approval: Decimal | None
    created_at: Timestamp


class AllowanceCostRecord(RecordModel):
    job_id: UUID
    item_id: UUID
    actual_cost: Decimal
    margin_percent: Decimal
    recorded_by: UUID
    recorded_at: Timestamp
