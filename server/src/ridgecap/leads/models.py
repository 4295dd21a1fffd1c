from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from pydantic import Field
from sqlalchemy import Index, event, false
from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.fields import Timestamp
from ridgecap.common.models import CompanyOwnedRecord, PydanticJson, create_foreign_key
from ridgecap.common.record_type import RecordType
from ridgecap.common.schemas import ResponseModel
from ridgecap.common.text import normalize_for_search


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


class CallOutcome(StrEnum):
    SPOKE = "spoke"
    LEFT_MESSAGE = "left_message"
    NO_ANSWER = "no_answer"


class LeadHistoryEntry(ResponseModel):
    """A call, which has `callOutcome`, or a status change, which has the new `status`."""

    id: UUID = Field(default_factory=uuid4)
    call_outcome: CallOutcome | None = None
    status: LeadStatus | None = None
    note: str
    actor_id: UUID
    occurred_at: Timestamp


class Lead(CompanyOwnedRecord):
    __tablename__ = "lead"
    __table_args__ = (
        Index(None, "company_id", "created_at", "id"),
        Index(
            "ix_lead_search_text_trigram",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )
    record_type = RecordType.LEAD

    name: Mapped[str]
    phone: Mapped[str | None] = mapped_column(index=True)
    email: Mapped[str | None] = mapped_column(index=True)
    site_address: Mapped[str | None]
    source: Mapped[LeadSource]
    status: Mapped[LeadStatus]
    notes: Mapped[str]
    # The consultant who looks after the lead.
    assignee_id: Mapped[UUID] = mapped_column(create_foreign_key("member.id"), index=True)
    # The second owner. The first is the recipient of the lead's quotes.
    joint_owner_id: Mapped[UUID | None] = mapped_column(create_foreign_key("member.id"), index=True)
    follow_up_on: Mapped[date | None]
    lost_reason: Mapped[str | None]
    # Oldest first.
    history: Mapped[list[LeadHistoryEntry]] = mapped_column(
        PydanticJson(list[LeadHistoryEntry]), default=list
    )
    search_text: Mapped[str] = mapped_column(deferred=True)
    # Created with a home that was already under way, so it is not a sale made in the app.
    is_backfilled: Mapped[bool] = mapped_column(default=False, server_default=false())
    created_by: Mapped[UUID] = mapped_column(create_foreign_key("member.id"))
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


def build_search_text(name: str, phone: str | None, email: str | None, site_address: str | None) -> str:
    return normalize_for_search(" ".join(filter(None, [name, phone, email, site_address])))


@event.listens_for(Lead, "before_insert")
@event.listens_for(Lead, "before_update")
def update_search_text(_mapper: object, _connection: object, lead: Lead) -> None:
    lead.search_text = build_search_text(lead.name, lead.phone, lead.email, lead.site_address)
