from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Self
from uuid import UUID

from sqlalchemy import BigInteger, Index, Numeric, UniqueConstraint, false, text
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


class LineKind(StrEnum):
    STANDARD = "standard"
    PRIME_COST = "prime_cost"
    PROVISIONAL_SUM = "provisional_sum"
    # Its price is non-negative, and its amount is subtracted.
    CREDIT = "credit"

    @property
    def is_allowance(self) -> bool:
        """The customer pays any cost above an allowance, so its price is never hidden from them."""
        return self in (LineKind.PRIME_COST, LineKind.PROVISIONAL_SUM)


class UnpricedLineItem(ResponseModel):
    id: UUID
    section: str
    kind: LineKind
    description: str
    qty: Decimal
    unit: str


class LineItem(UnpricedLineItem):
    unit_price: Decimal


class QuoteSnapshot(ResponseModel):
    """The parties and tax details at the time of sending. Later edits to their sources do not change it."""

    company_name: str
    tax_number: str | None
    licence_number: str | None = None
    tax_rate: Decimal
    currency: str
    customer_name: str
    customer_email: str
    site_address: str | None

    def redact_for_customer(self, reader_email: str) -> Self:
        """A joint owner or a later recipient does not get the e-mail address that the quote was sent to."""
        return self if self.customer_email == reader_email else self.model_copy(update={"customer_email": ""})


class QuoteItem(Base):
    """An item's id is unique within its quote only, so a new version keeps the ids of the items it copies."""

    __tablename__ = "quote_item"
    __table_args__ = (create_non_negative_check("qty"), create_non_negative_check("unit_price"))

    quote_id: Mapped[UUID] = mapped_column(
        create_foreign_key("quote.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # A copy of the quote's. A foreign key would double the checks at commit, which run once for each row.
    company_id: Mapped[UUID]
    description: Mapped[str]
    qty: Mapped[Decimal] = mapped_column(Numeric(12, 3))
    unit: Mapped[str]
    unit_price: Mapped[Decimal]
    # Empty for no section. The lines of a section are contiguous.
    section: Mapped[str] = mapped_column(default="")
    kind: Mapped[LineKind] = mapped_column(default=LineKind.STANDARD)
    sort: Mapped[int]
    # The first change sequence of the transaction that inserted the quote's items. None if it is unknown.
    sequence: Mapped[int | None] = mapped_column(BigInteger)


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
    inclusions: Mapped[str] = mapped_column(default="")
    exclusions: Mapped[str] = mapped_column(default="")
    terms: Mapped[str] = mapped_column(default="")
    # The last business date on which the quote can be accepted.
    valid_until: Mapped[date | None]
    hide_line_prices: Mapped[bool] = mapped_column(default=False)
    snapshot: Mapped[QuoteSnapshot | None] = mapped_column(PydanticJson(QuoteSnapshot))
    sent_at: Mapped[datetime | None]
    responded_at: Mapped[datetime | None]
    # The customer who answered in the app. None for an acceptance on paper.
    responded_by: Mapped[UUID | None] = mapped_column(create_foreign_key("member.id"))
    decline_reason: Mapped[str | None]
    accepted_by_name: Mapped[str | None]
    # The `paper_` columns are set together, when staff record an acceptance that was signed on paper.
    paper_signed_on: Mapped[date | None]
    paper_photo_path: Mapped[str | None] = mapped_column(index=True)
    paper_recorded_by: Mapped[UUID | None] = mapped_column(create_foreign_key("member.id"))
    customer_member_id: Mapped[UUID | None] = mapped_column(create_foreign_key("member.id"), index=True)
    joint_owner_id: Mapped[UUID | None] = mapped_column(create_foreign_key("member.id"), index=True)
    # Created with a home that was already under way, so it is not a sale made in the app.
    is_backfilled: Mapped[bool] = mapped_column(default=False, server_default=false())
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
