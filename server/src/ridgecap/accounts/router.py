"""These routes run before there is an acting member, so their services open their own transactions."""

from fastapi import APIRouter, Response

from ridgecap.accounts import identity, invite_redemption, login, login_sessions, registration
from ridgecap.accounts.access_tokens import Claims
from ridgecap.accounts.schemas import (
    AccountLogin,
    AccountRegister,
    CompanySelect,
    Identity,
    InviteRedeem,
    RefreshTokenFields,
    RegistrationCodeCreate,
    Session,
)
from ridgecap.resources import AppResources

router = APIRouter(tags=["accounts"])


@router.post("/auth/register/code", status_code=202, response_class=Response)
async def send_registration_code(resources: AppResources, body: RegistrationCodeCreate) -> None:
    await registration.send_registration_code(resources, body.email)


@router.post("/auth/register")
async def register_account(resources: AppResources, body: AccountRegister) -> Session:
    return await registration.register_account(resources, body)


@router.post("/auth/login")
async def log_in(resources: AppResources, body: AccountLogin) -> Session:
    return await login.log_in(resources, body)


@router.post("/auth/invite/redeem")
async def redeem_invite(resources: AppResources, body: InviteRedeem) -> Session:
    return await invite_redemption.redeem_invite(resources, body)


@router.post("/auth/select-company")
async def select_company(resources: AppResources, claims: Claims, body: CompanySelect) -> Session:
    return await login.select_company(resources, claims, body.company_id)


@router.post("/auth/refresh")
async def refresh_session(resources: AppResources, body: RefreshTokenFields) -> Session:
    return await login_sessions.rotate_tokens(resources, body.refresh_token)


@router.post("/auth/logout", status_code=204)
async def log_out(resources: AppResources, body: RefreshTokenFields) -> None:
    await login_sessions.end_login_session(resources, body.refresh_token)


@router.get("/auth/me")
async def get_identity(resources: AppResources, claims: Claims) -> Identity:
    async with resources.create_read_session() as session:
        return await identity.load_identity(session, claims.account_id, claims.member_id)
