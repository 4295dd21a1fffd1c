from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from ridgecap.common.fields import (
    BusinessDate,
    ClientTimestamp,
    Email,
    LongText,
    RequiredShortText,
    ShortText,
    Text,
)
from ridgecap.common.pagination import PageQuery
from ridgecap.common.schemas import UNSET, CreateRequestModel, RequestModel
from ridgecap.leads.models import CallOutcome, LeadSource, LeadStatus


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
    assignee_id: UUID | None = Field(default=None, description="Defaults to the caller.")
    follow_up_on: BusinessDate | None = None


class LeadFields(RequestModel):
    name: RequiredShortText = UNSET
    phone: ShortText | None = None
    email: Email | None = None
    site_address: ShortText | None = None
    source: LeadSource = UNSET
    status: LeadStatus = UNSET
    notes: LongText = UNSET
    assignee_id: UUID = UNSET
    follow_up_on: BusinessDate | None = None
    lost_reason: ShortText | None = Field(default=None, description="Kept only while the status is lost.")


class LeadUpdate(LeadFields):
    expected_values: LeadFields | None = None
    occurred_at: ClientTimestamp | None = Field(default=None, description="When the status was changed.")


class LeadCallCreate(CreateRequestModel):
    outcome: CallOutcome
    note: Annotated[Text, StringConstraints(max_length=2000)] = ""
    follow_up_on: BusinessDate | None = Field(default=None, description="If omitted, the date is unchanged.")
    occurred_at: ClientTimestamp | None = None
