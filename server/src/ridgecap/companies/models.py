from datetime import date, datetime
from decimal import Decimal
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import BigInteger, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import Record, create_non_negative_check
from ridgecap.common.record_type import RecordType


class Company(Record):
    __tablename__ = "company"
    __table_args__ = (create_non_negative_check("tax_rate"),)
    record_type = RecordType.COMPANY

    name: Mapped[str]
    tax_number: Mapped[str | None]
    licence_number: Mapped[str | None]
    logo_path: Mapped[str | None]
    currency: Mapped[str]
    tax_rate: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    country: Mapped[str]
    region: Mapped[str | None]
    timezone: Mapped[str]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    address: Mapped[str | None]
    selection_deadline_days: Mapped[int] = mapped_column(default=30)
    maintenance_period_days: Mapped[int] = mapped_column(default=365)
    handover_checklist: Mapped[list[str]] = mapped_column(default=list)
    # The initial values of a new quote.
    quote_inclusions: Mapped[str] = mapped_column(default="")
    quote_exclusions: Mapped[str] = mapped_column(default="")
    quote_terms: Mapped[str] = mapped_column(default="")
    quote_validity_days: Mapped[int | None]
    # Charged on the amount by which an allowance's actual cost exceeds it.
    allowance_margin_percent: Mapped[Decimal] = mapped_column(Numeric(5, 2), default=Decimal("20.00"))
    created_at: Mapped[datetime]
    # The highest `record_change.sequence` issued. Only `write_record_changes` updates it.
    last_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    # Cursors are valid within one epoch. A new value makes every phone rebuild its replica.
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)

    def get_company_id(self) -> UUID:
        return self.id

    def to_business_date(self, instant: datetime) -> date:
        return instant.astimezone(ZoneInfo(self.timezone)).date()
