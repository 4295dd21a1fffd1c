from typing import Literal

from ridgecap.common.fields import Email, ShortText
from ridgecap.common.schemas import UNSET, CreateRequestModel, RequestModel
from ridgecap.members.models import Role


class MemberFields(RequestModel):
    role: Role = UNSET
    active: bool = UNSET


class MemberUpdate(MemberFields):
    expected_values: MemberFields | None = None


class InviteCreate(CreateRequestModel):
    email: Email
    name: ShortText | None = None
    role: Literal[Role.ADMIN, Role.SALES, Role.SUPERVISOR]
