from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import PydanticJson, create_foreign_key, create_non_negative_check
from ridgecap.common.record_type import RecordType
from ridgecap.jobs.models import JobOwnedRecord
from ridgecap.quotes.models import LineItem


class VariationStatus(StrEnum):
    DRAFT = "draft"
    SENT = "sent"
    APPROVED = "approved"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"

    @property
    def is_pending(self) -> bool:
        return self in (VariationStatus.DRAFT, VariationStatus.SENT)


class VariationSource(StrEnum):
    """The server calculates the lines of every source except `manual`."""

    MANUAL = "manual"
    COLOURS = "colours"
    ALLOWANCE = "allowance"


class Variation(JobOwnedRecord):
    __tablename__ = "variation"
    __table_args__ = (Index(None, "company_id", "job_id"), UniqueConstraint("job_id", "number"))
    record_type = RecordType.VARIATION

    number: Mapped[int]
    reason: Mapped[str]
    status: Mapped[VariationStatus]
    source: Mapped[VariationSource] = mapped_column(default=VariationSource.MANUAL)
    # With source=allowance, the id of that line in the accepted quote.
    allowance_item_id: Mapped[UUID | None]
    items: Mapped[list[LineItem]] = mapped_column(PydanticJson(list[LineItem]), default=list)
    # Negative for a credit.
    total: Mapped[Decimal]
    extra_working_days: Mapped[int] = mapped_column(default=0)
    sent_at: Mapped[datetime | None]
    responded_at: Mapped[datetime | None]
    responded_by: Mapped[UUID | None] = mapped_column(create_foreign_key("member.id"))
    decline_reason: Mapped[str | None]
    signer_name: Mapped[str | None]
    signature_path: Mapped[str | None] = mapped_column(index=True)
    # The job's price once this variation was approved. Later approvals do not change it.
    price_after_approval: Mapped[Decimal | None]
    created_at: Mapped[datetime]


class AllowanceCost(JobOwnedRecord):
    """The actual cost of a prime cost or provisional sum line of the job's accepted quote."""

    __tablename__ = "allowance_cost"
    __table_args__ = (
        Index(None, "company_id"),
        UniqueConstraint("job_id", "item_id"),
        create_non_negative_check("actual_cost"),
    )
    record_type = RecordType.ALLOWANCE_COST

    item_id: Mapped[UUID]
    actual_cost: Mapped[Decimal]
    # The company's margin when the cost was first saved. A correction does not reprice what was agreed.
    margin_percent: Mapped[Decimal]
    recorded_by: Mapped[UUID] = mapped_column(create_foreign_key("member.id"))
    recorded_at: Mapped[datetime]
