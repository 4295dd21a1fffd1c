from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from ridgecap.common.fields import Email, RequiredShortText
from ridgecap.common.schemas import RequestModel, ResponseModel
from ridgecap.members.models import Role

# Sign-in has no minimum length, so that a short password gets the same answer as any other wrong one.
PasswordAttempt = Annotated[str, StringConstraints(max_length=200)]
Password = Annotated[PasswordAttempt, StringConstraints(min_length=8)]


class RegistrationCodeCreate(RequestModel):
    email: Email


class AccountRegister(RequestModel):
    email: Email
    code: RequiredShortText
    name: RequiredShortText
    password: Password


class AccountLogin(RequestModel):
    email: Email
    password: PasswordAttempt


class InviteRedeem(RequestModel):
    code: RequiredShortText
    email: Email
    password: Password


class ResetCodeCreate(RequestModel):
    email: Email


class PasswordReset(RequestModel):
    email: Email
    code: RequiredShortText
    password: Password


class PasswordChange(RequestModel):
    current_password: PasswordAttempt
    new_password: Password


class AccountDelete(RequestModel):
    current_password: PasswordAttempt


class CompanySelect(RequestModel):
    company_id: UUID


class RefreshTokenFields(RequestModel):
    refresh_token: str = Field(max_length=1000)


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
