from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import Base, create_foreign_key, create_non_negative_check
from ridgecap.common.record_type import RecordType
from ridgecap.jobs.models import JobOwnedRecord


class PaymentColumns:
    claim_id: Mapped[UUID] = mapped_column(create_foreign_key("claim.id"), index=True)
    amount: Mapped[Decimal]
    is_refund: Mapped[bool]
    paid_on: Mapped[date]
    reference: Mapped[str]
    # The business date on which `amount` or `paid_on` was corrected to its value.
    corrected_on: Mapped[date | None]

    @property
    def signed_amount(self) -> Decimal:
        return -self.amount if self.is_refund else self.amount


class Payment(PaymentColumns, JobOwnedRecord):
    __tablename__ = "payment"
    __table_args__ = (Index(None, "company_id", "paid_on"), create_non_negative_check("amount"))
    record_type = RecordType.PAYMENT

    created_by: Mapped[UUID] = mapped_column(create_foreign_key("member.id"))
    created_at: Mapped[datetime]


class ReversedPayment(PaymentColumns, Base):
    """A payment as it stood before a correction or deletion. Only the accountant's CSV reads it."""

    __tablename__ = "reversed_payment"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True, sort_order=-2)
    company_id: Mapped[UUID] = mapped_column(create_foreign_key("company.id"), index=True, sort_order=-1)
    reversed_on: Mapped[date]
