from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, Numeric, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ridgecap.common.models import (
    Base,
    CompanyOwnedRecord,
    PydanticJson,
    create_foreign_key,
    create_non_negative_check,
)
from ridgecap.common.record_type import RecordType
from ridgecap.common.schemas import ResponseModel


class QuoteStatus(StrEnum):
    DRAFT = "draft"
    SENT = "sent"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    SUPERSEDED = "superseded"


class QuoteSnapshot(ResponseModel):
    """The parties and tax details at the time of sending. Later edits to their sources do not change it."""

    company_name: str
    tax_number: str | None
    tax_rate: Decimal
    currency: str
    customer_name: str
    customer_email: str
    site_address: str | None


class QuoteItem(Base):
    """An item's id is unique within its quote only, so a new version keeps the ids of the items it copies."""

    __tablename__ = "quote_item"
    __table_args__ = (create_non_negative_check("qty"), create_non_negative_check("unit_price"))

    quote_id: Mapped[UUID] = mapped_column(
        create_foreign_key("quote.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    company_id: Mapped[UUID] = mapped_column(create_foreign_key("company.id"))
    description: Mapped[str]
    qty: Mapped[Decimal] = mapped_column(Numeric(12, 3))
    unit: Mapped[str]
    unit_price: Mapped[Decimal]
    sort: Mapped[int]


class Quote(CompanyOwnedRecord):
    __tablename__ = "quote"
    __table_args__ = (
        UniqueConstraint("lead_id", "version"),
        UniqueConstraint("company_id", "number", "version"),
        Index("uq_quote_sent_per_lead", "lead_id", unique=True, postgresql_where=text("status = 'sent'")),
        Index(
            "uq_quote_accepted_per_lead", "lead_id", unique=True, postgresql_where=text("status = 'accepted'")
        ),
        create_non_negative_check("discount"),
        create_non_negative_check("total"),
    )
    record_type = RecordType.QUOTE

    lead_id: Mapped[UUID] = mapped_column(create_foreign_key("lead.id"))
    # Every version of a lead's quote has the same number.
    number: Mapped[int]
    version: Mapped[int]
    status: Mapped[QuoteStatus]
    discount: Mapped[Decimal]
    subtotal: Mapped[Decimal]
    total: Mapped[Decimal]
    snapshot: Mapped[QuoteSnapshot | None] = mapped_column(PydanticJson(QuoteSnapshot))
    sent_at: Mapped[datetime | None]
    responded_at: Mapped[datetime | None]
    decline_reason: Mapped[str | None]
    customer_member_id: Mapped[UUID | None] = mapped_column(create_foreign_key("member.id"), index=True)
    created_by: Mapped[UUID] = mapped_column(create_foreign_key("member.id"))
    created_at: Mapped[datetime]

    items: Mapped[list[QuoteItem]] = relationship(
        lazy="raise", order_by=QuoteItem.sort, cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def reference(self) -> str:
        return f"Q-{self.number}"


class QuoteCounter(Base):
    """The highest quote number that a company has issued. `max(number)` would reuse a deleted quote's."""

    __tablename__ = "quote_counter"

    company_id: Mapped[UUID] = mapped_column(create_foreign_key("company.id"), primary_key=True)
    last_number: Mapped[int]
