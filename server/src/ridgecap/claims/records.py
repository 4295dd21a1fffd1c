from datetime import date
from decimal import Decimal
from uuid import UUID

from pydantic import Field

from ridgecap.claims.models import (
    ClaimKind,
    ClaimStatus,
    ClaimVariation,
    Instalment,
    Invoice,
    OpeningBalance,
    StageShare,
)
from ridgecap.common.fields import Timestamp
from ridgecap.common.schemas import RecordModel, ResponseModel


class BillingSettingsRecord(RecordModel):
    deposit_percent: Decimal
    stage_shares: list[StageShare]
    payment_terms_days: int
    account_name: str
    bank_code: str
    account_number: str
    payment_instructions: str


class ClaimScheduleRecord(RecordModel):
    """Customers receive every field."""

    job_id: UUID
    contract_price: Decimal
    instalments: list[Instalment]


class ClaimRecord(RecordModel):
    """Customers receive every field, and no draft."""

    job_id: UUID
    kind: ClaimKind
    stage_id: UUID | None
    name: str
    status: ClaimStatus
    number: int | None
    invoice: Invoice | None
    variations: list[ClaimVariation]
    opening: OpeningBalance | None
    voided_on: date | None
    void_reason: str | None
    reissue_id: UUID | None
    created_at: Timestamp


class JobStatement(ResponseModel):
    contract_price: Decimal
    variation_total: Decimal
    current_price: Decimal
    billed: Decimal
    unbilled: Decimal
    paid: Decimal
    owing: Decimal = Field(description="Negative while the customer is in credit.")
    balances: dict[UUID, Decimal] = Field(description="What is left to pay, by claim id.")
