from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import CompanyOwnedRecord, create_foreign_key
from ridgecap.common.record_type import RecordType


class LeadSource(StrEnum):
    WEB = "web"
    REFERRAL = "referral"
    DISPLAY_HOME = "display_home"
    OTHER = "other"


class LeadStatus(StrEnum):
    NEW = "new"
    CONTACTED = "contacted"
    QUOTED = "quoted"
    WON = "won"
    LOST = "lost"


class Lead(CompanyOwnedRecord):
    __tablename__ = "lead"
    __table_args__ = (
        Index(None, "company_id", "created_at", "id"),
        Index(
            "ix_lead_name_trigram", "name", postgresql_using="gin", postgresql_ops={"name": "gin_trgm_ops"}
        ),
    )
    record_type = RecordType.LEAD

    name: Mapped[str]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    site_address: Mapped[str | None]
    source: Mapped[LeadSource]
    status: Mapped[LeadStatus]
    notes: Mapped[str]
    # The consultant who looks after the lead.
    assignee_id: Mapped[UUID] = mapped_column(create_foreign_key("member.id"))
    created_by: Mapped[UUID] = mapped_column(create_foreign_key("member.id"))
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
