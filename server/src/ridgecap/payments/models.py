from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import create_foreign_key, create_non_negative_check
from ridgecap.common.record_type import RecordType
from ridgecap.jobs.models import JobOwnedRecord


class Payment(JobOwnedRecord):
    __tablename__ = "payment"
    __table_args__ = (Index(None, "company_id"), create_non_negative_check("amount"))
    record_type = RecordType.PAYMENT

    claim_id: Mapped[UUID] = mapped_column(create_foreign_key("claim.id"), index=True)
    amount: Mapped[Decimal]
    is_refund: Mapped[bool]
    paid_on: Mapped[date]
    reference: Mapped[str]
    created_by: Mapped[UUID] = mapped_column(create_foreign_key("member.id"))
    created_at: Mapped[datetime]

    @property
    def signed_amount(self) -> Decimal:
        return -self.amount if self.is_refund else self.amount
