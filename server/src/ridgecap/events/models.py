from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import CompanyOwnedRecord, PydanticJson, create_foreign_key
from ridgecap.common.record_type import RecordType
from ridgecap.common.schemas import ResponseModel
from ridgecap.maintenance.models import RequestStatus


class EventKind(StrEnum):
    QUOTE_SENT = "quote_sent"
    QUOTE_ACCEPTED = "quote_accepted"
    QUOTE_DECLINED = "quote_declined"
    JOB_CREATED = "job_created"
    OWNER_ADDED = "owner_added"
    OWNER_REMOVED = "owner_removed"
    STAGE_STARTED = "stage_started"
    STAGE_COMPLETED = "stage_completed"
    STAGE_REOPENED = "stage_reopened"
    DELAY_SHARED = "delay_shared"
    NOTE_SHARED = "note_shared"
    DOCUMENT_SHARED = "document_shared"
    DOCUMENT_REVISED = "document_revised"
    COLOURS_DUE = "colours_due"
    COLOURS_OVERDUE = "colours_overdue"
    COLOURS_SUBMITTED = "colours_submitted"
    COLOURS_UNLOCKED = "colours_unlocked"
    VARIATION_SENT = "variation_sent"
    VARIATION_APPROVED = "variation_approved"
    VARIATION_DECLINED = "variation_declined"
    VARIATION_WITHDRAWN = "variation_withdrawn"
    CLAIM_ISSUED = "claim_issued"
    CLAIM_VOIDED = "claim_voided"
    OPENING_BALANCE_CORRECTED = "opening_balance_corrected"
    PAYMENT_RECORDED = "payment_recorded"
    PAYMENT_CORRECTED = "payment_corrected"
    PAYMENT_DELETED = "payment_deleted"
    HANDOVER_READY = "handover_ready"
    HANDOVER_SIGNED = "handover_signed"
    REQUEST_RAISED = "request_raised"
    REQUEST_ASSIGNED = "request_assigned"
    REQUEST_STATUS_CHANGED = "request_status_changed"
    REQUEST_COMMENTED = "request_commented"


class EventAudience(StrEnum):
    STAFF = "staff"
    EVERYONE = "everyone"


class EventDetails(ResponseModel):
    """The values that an event's description needs. Each kind sets only those that apply."""

    reason: str | None = None
    photo_count: int | None = None
    assignee_name: str | None = None
    owner_name: str | None = None
    request_status: RequestStatus | None = None
    due_date: date | None = None
    amount: Decimal | None = None


class Event(CompanyOwnedRecord):
    """Append-only history, and the source of unread updates. Only `audience` can change."""

    __tablename__ = "event"
    __table_args__ = (Index(None, "company_id", "created_at"),)
    record_type = RecordType.EVENT

    kind: Mapped[EventKind]
    audience: Mapped[EventAudience]
    # None for a reminder.
    actor_id: Mapped[UUID | None] = mapped_column(create_foreign_key("member.id"))
    job_id: Mapped[UUID | None] = mapped_column(create_foreign_key("job.id"), index=True)
    # The members in whose updates the event appears. Others in its audience see it only as history.
    recipient_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    subject_type: Mapped[RecordType]
    subject_id: Mapped[UUID] = mapped_column(index=True)
    subject_name: Mapped[str]
    details: Mapped[EventDetails] = mapped_column(PydanticJson(EventDetails))
    # `occurred_at` is when the action happened on the phone; `created_at` is when the server received it.
    occurred_at: Mapped[datetime]
    created_at: Mapped[datetime]
