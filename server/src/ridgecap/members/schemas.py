from typing import Literal
from uuid import UUID

from ridgecap.common.fields import Email, RequiredShortText, ShortText
from ridgecap.common.schemas import UNSET, CreateRequestModel, RequestModel
from ridgecap.members.models import Role


class MemberFields(RequestModel):
    role: Role = UNSET
    active: bool = UNSET


class MemberUpdate(MemberFields):
    expected_values: MemberFields | None = None


class MemberReassign(RequestModel):
    """The colleague who takes each kind of work. An omitted kind stays with the member."""

    lead_assignee_id: UUID | None = None
    job_supervisor_id: UUID | None = None
    request_assignee_id: UUID | None = None


class ProfileFields(RequestModel):
    name: RequiredShortText = UNSET
    phone: ShortText | None = None
    email_notifications: bool = UNSET


class ProfileUpdate(ProfileFields):
    expected_values: ProfileFields | None = None


class InviteCreate(CreateRequestModel):
    email: Email
    name: ShortText | None = None
    role: Literal[Role.ADMIN, Role.SALES, Role.SUPERVISOR]
