from uuid import UUID

from ridgecap.common.fields import Timestamp
from ridgecap.common.schemas import RecordModel
from ridgecap.leads.models import LeadSource, LeadStatus


class LeadRecord(RecordModel):
    name: str
    phone: str | None
    email: str | None
    site_address: str | None
    source: LeadSource
    status: LeadStatus
    notes: str
    assignee_id: UUID
    created_by: UUID
    created_at: Timestamp
    updated_at: Timestamp
