from uuid import UUID

from pydantic import Field

from ridgecap.common.schemas import ResponseModel
from ridgecap.members.models import Role


class AccountSummary(ResponseModel):
    id: UUID
    email: str
    name: str


class Membership(ResponseModel):
    member_id: UUID
    company_id: UUID
    company_name: str
    role: Role


class Identity(ResponseModel):
    account: AccountSummary
    membership: Membership | None = Field(description="The membership that the tokens act as, if any.")
    memberships: list[Membership] = Field(description="Every active membership of the account.")


class Session(Identity):
    access_token: str
    refresh_token: str
