"""These routes run before there is an acting member, so their services open their own transactions."""

from fastapi import APIRouter, Response

from ridgecap.accounts import (
    credentials,
    deletion,
    identity,
    invite_redemption,
    login,
    login_sessions,
    password_changes,
    registration,
    revocation,
)
from ridgecap.accounts.access_tokens import Claims
from ridgecap.accounts.schemas import (
    AccountDelete,
    AccountLogin,
    AccountRegister,
    CompanySelect,
    Identity,
    InviteRedeem,
    PasswordChange,
    PasswordReset,
    RefreshTokenFields,
    RegistrationCodeCreate,
    ResetCodeCreate,
    Session,
)
from ridgecap.attempts.limiter import Action, Limiter
from ridgecap.resources import AppResources

router = APIRouter(tags=["accounts"])


@router.post("/auth/register/code", status_code=202, response_class=Response)
async def send_registration_code(
    resources: AppResources, limiter: Limiter, body: RegistrationCodeCreate
) -> None:
    await limiter.count_code_email(body.email)
    await registration.send_registration_code(resources, body.email)


@router.post("/auth/register")
async def register_account(resources: AppResources, limiter: Limiter, body: AccountRegister) -> Session:
    async with limiter.limit_failures(Action.REGISTER, body.email):
        return await registration.register_account(resources, body)


@router.post("/auth/login")
async def log_in(resources: AppResources, limiter: Limiter, body: AccountLogin) -> Session:
    async with limiter.limit_failures(Action.LOG_IN, body.email):
        account = await credentials.authenticate_account(resources, email=body.email, password=body.password)
    return await login.log_in(resources, account)


@router.post("/auth/invite/redeem")
async def redeem_invite(resources: AppResources, limiter: Limiter, body: InviteRedeem) -> Session:
    async with limiter.limit_failures(Action.REDEEM_INVITE, body.email):
        return await invite_redemption.redeem_invite(resources, body)


@router.post("/auth/reset-password/code", status_code=202, response_class=Response)
async def send_reset_code(resources: AppResources, limiter: Limiter, body: ResetCodeCreate) -> None:
    await limiter.count_code_email(body.email)
    await password_changes.send_reset_code(resources, body.email)


@router.post("/auth/reset-password")
async def reset_password(resources: AppResources, limiter: Limiter, body: PasswordReset) -> Session:
    """End every login session of the account, and start a new one."""
    async with limiter.limit_failures(Action.RESET_PASSWORD, body.email):
        account = await password_changes.reset_password(resources, body)
    await limiter.clear_email_failures(Action.LOG_IN, body.email)
    return await login.log_in(resources, account)


@router.post("/auth/change-password", status_code=204)
async def change_password(
    resources: AppResources, limiter: Limiter, claims: Claims, body: PasswordChange
) -> None:
    """End every login session of the account except the caller's."""
    account = await credentials.confirm_password(resources, limiter, claims, body.current_password)
    await password_changes.change_password(
        resources, account, body.new_password, current_session_id=claims.login_session_id
    )


@router.post("/auth/delete-account", status_code=204)
async def delete_account(
    resources: AppResources, limiter: Limiter, claims: Claims, body: AccountDelete
) -> None:
    account = await credentials.confirm_password(resources, limiter, claims, body.current_password)
    await deletion.delete_account(resources, account)


@router.post("/auth/select-company")
async def select_company(resources: AppResources, claims: Claims, body: CompanySelect) -> Session:
    return await login.select_company(resources, claims, body.company_id)


@router.post("/auth/refresh")
async def refresh_session(resources: AppResources, body: RefreshTokenFields) -> Session:
    return await login_sessions.rotate_tokens(resources, body.refresh_token)


@router.post("/auth/logout", status_code=204)
async def log_out(resources: AppResources, body: RefreshTokenFields) -> None:
    await revocation.end_login_session(resources, body.refresh_token)


@router.get("/auth/me")
async def get_identity(resources: AppResources, claims: Claims) -> Identity:
    async with resources.create_read_session() as session:
        login_session = await login_sessions.lock_login_session(session, claims.login_session_id)
        return await identity.load_identity(session, login_session.account_id, claims.member_id)
