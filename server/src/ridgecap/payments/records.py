from datetime import date
from decimal import Decimal
from uuid import UUID

from ridgecap.common.fields import Timestamp
from ridgecap.common.schemas import RecordModel


class PaymentRecord(RecordModel):
    """Customers receive every field."""

    job_id: UUID
    claim_id: UUID
    amount: Decimal
    is_refund: bool
    paid_on: date
    reference: str
    created_by: UUID
    created_at: Timestamp
