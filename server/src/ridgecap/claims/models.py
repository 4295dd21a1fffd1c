from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, Numeric, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import Base, CompanyOwnedRecord, PydanticJson, create_foreign_key
from ridgecap.common.record_type import RecordType
from ridgecap.common.schemas import ResponseModel
from ridgecap.jobs.models import JobOwnedRecord


class ClaimKind(StrEnum):
    DEPOSIT = "deposit"
    STAGE = "stage"
    ADJUSTMENT = "adjustment"
    # What a backfilled job was billed elsewhere. It is issued from the start, and has no number or PDF.
    OPENING = "opening"


class ClaimStatus(StrEnum):
    DRAFT = "draft"
    ISSUED = "issued"
    VOID = "void"


class StageShare(ResponseModel):
    """`stage_id` is the id of a stage template in a company's schedule, and of a job stage in a job's."""

    stage_id: UUID
    percent: Decimal


class Instalment(ResponseModel):
    """One claim of a job's schedule. The deposit has no `stage_id`."""

    stage_id: UUID | None
    name: str
    percent: Decimal
    amount: Decimal


class BankDetails(ResponseModel):
    account_name: str
    bank_code: str
    account_number: str
    payment_instructions: str


class ClaimVariation(ResponseModel):
    id: UUID
    number: int
    reason: str
    total: Decimal


class OpeningBalance(ResponseModel):
    """The fields that only an opening claim has. Its invoice's `amount` is what was billed."""

    # The instalments of these stages, and the deposit, get no claim of their own.
    stage_ids: list[UUID]
    paid_amount: Decimal

    def covers(self, instalment: Instalment) -> bool:
        return instalment.stage_id is None or instalment.stage_id in self.stage_ids


class Invoice(ResponseModel):
    """A claim's amounts and parties at the time of issue. Later edits to their sources do not change it."""

    reference: str
    replaced_references: list[str]
    issued_on: date
    due_on: date
    percent: Decimal | None
    contract_price: Decimal
    contract_amount: Decimal
    brought_forward: Decimal
    carried_forward: Decimal
    amount: Decimal
    tax: Decimal
    tax_rate: Decimal
    current_price: Decimal
    previously_billed: Decimal
    currency: str
    country: str
    seller_name: str
    seller_details: list[str]
    buyer_name: str
    site_address: str
    bank_details: BankDetails


class BillingSettings(CompanyOwnedRecord):
    """A company has one, whose id is the company's."""

    __tablename__ = "billing_settings"
    record_type = RecordType.BILLING_SETTINGS

    deposit_percent: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    stage_shares: Mapped[list[StageShare]] = mapped_column(PydanticJson(list[StageShare]))
    payment_terms_days: Mapped[int]
    account_name: Mapped[str]
    # A BSB, sort code or routing number.
    bank_code: Mapped[str]
    account_number: Mapped[str]
    payment_instructions: Mapped[str]


class ClaimSchedule(JobOwnedRecord):
    """A job has one, whose id is the job's. Its instalments total `contract_price`, or are empty."""

    __tablename__ = "claim_schedule"
    __table_args__ = (Index(None, "company_id", "job_id"),)
    record_type = RecordType.CLAIM_SCHEDULE

    contract_price: Mapped[Decimal]
    instalments: Mapped[list[Instalment]] = mapped_column(PydanticJson(list[Instalment]))


class Claim(JobOwnedRecord):
    __tablename__ = "claim"
    __table_args__ = (
        UniqueConstraint("company_id", "number"),
        Index("uq_claim_stage", "stage_id", unique=True, postgresql_where=text("status <> 'void'")),
        Index(
            "uq_claim_deposit",
            "job_id",
            unique=True,
            postgresql_where=text("kind = 'deposit' AND status <> 'void'"),
        ),
        Index("uq_claim_opening", "job_id", unique=True, postgresql_where=text("kind = 'opening'")),
        CheckConstraint(
            "(status = 'draft' OR kind = 'opening') = (number IS NULL)", name="numbered_at_issue"
        ),
        CheckConstraint("(status = 'draft') = (invoice IS NULL)", name="invoiced_at_issue"),
    )
    record_type = RecordType.CLAIM

    kind: Mapped[ClaimKind]
    stage_id: Mapped[UUID | None] = mapped_column(create_foreign_key("job_stage.id"))
    name: Mapped[str]
    status: Mapped[ClaimStatus]
    number: Mapped[int | None]
    invoice: Mapped[Invoice | None] = mapped_column(PydanticJson(Invoice))
    # The lines of the invoice. A void claim keeps them, and loses its BilledVariation rows.
    variations: Mapped[list[ClaimVariation]] = mapped_column(PydanticJson(list[ClaimVariation]), default=list)
    opening: Mapped[OpeningBalance | None] = mapped_column(PydanticJson(OpeningBalance))
    voided_on: Mapped[date | None]
    void_reason: Mapped[str | None]
    reissue_id: Mapped[UUID | None] = mapped_column(create_foreign_key("claim.id"))
    created_at: Mapped[datetime]

    def get_invoice(self) -> Invoice:
        if self.invoice is None:
            raise ValueError(f"claim {self.id} has status={self.status} and no invoice")
        return self.invoice

    def get_opening(self) -> OpeningBalance:
        if self.opening is None:
            raise ValueError(f"claim {self.id} has kind={self.kind}, expected opening")
        return self.opening


class BilledVariation(Base):
    """The issued claim that bills a variation. The primary key prevents billing it twice."""

    __tablename__ = "billed_variation"

    variation_id: Mapped[UUID] = mapped_column(create_foreign_key("variation.id"), primary_key=True)
    company_id: Mapped[UUID] = mapped_column(create_foreign_key("company.id"))
    claim_id: Mapped[UUID] = mapped_column(create_foreign_key("claim.id"), index=True)
