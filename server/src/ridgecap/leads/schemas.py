from uuid import UUID

from ridgecap.common.fields import Email, LongText, RequiredShortText, ShortText
from ridgecap.common.pagination import PageQuery
from ridgecap.common.schemas import UNSET, CreateRequestModel, RequestModel
from ridgecap.leads.models import LeadSource, LeadStatus


class LeadQuery(PageQuery):
    status: LeadStatus | None = None
    search: ShortText | None = None


class LeadCreate(CreateRequestModel):
    name: RequiredShortText
    phone: ShortText | None = None
    email: Email | None = None
    site_address: ShortText | None = None
    source: LeadSource = LeadSource.OTHER
    notes: LongText = ""


class LeadFields(RequestModel):
    name: RequiredShortText = UNSET
    phone: ShortText | None = None
    email: Email | None = None
    site_address: ShortText | None = None
    source: LeadSource = UNSET
    status: LeadStatus = UNSET
    notes: LongText = UNSET
    assignee_id: UUID = UNSET


class LeadUpdate(LeadFields):
    expected_values: LeadFields | None = None
