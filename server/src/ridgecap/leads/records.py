from datetime import date
from uuid import UUID

from ridgecap.common.fields import Timestamp
from ridgecap.common.schemas import RecordModel
from ridgecap.leads.models import LeadHistoryEntry, LeadSource, LeadStatus


class LeadSummary(RecordModel):
    name: str
    phone: str | None
    email: str | None
    site_address: str | None
    source: LeadSource
    status: LeadStatus
    notes: str
    assignee_id: UUID
    joint_owner_id: UUID | None
    follow_up_on: date | None
    lost_reason: str | None
    is_backfilled: bool
    created_by: UUID
    created_at: Timestamp
    updated_at: Timestamp


class LeadRecord(LeadSummary):
    history: list[LeadHistoryEntry]
