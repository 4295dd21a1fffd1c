"""Checking an e-mail and password. Each function releases its database connection before it hashes."""

from uuid import uuid4

from sqlalchemy import inspect, select
from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.accounts.access_tokens import AccessClaims
from ridgecap.accounts.identity import get_account
from ridgecap.accounts.login_sessions import lock_login_session
from ridgecap.accounts.models import Account
from ridgecap.accounts.passwords import hash_password, verify_password
from ridgecap.attempts.limiter import Action, AttemptLimiter
from ridgecap.common.errors import RuleError, UnauthorizedError
from ridgecap.resources import Resources


class InvalidCredentialsError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_credentials", "email and password do not match an account")


async def find_account(resources: Resources, email: str) -> Account | None:
    async with resources.create_read_session() as session:
        return await session.scalar(select(Account).where(Account.email == email))


async def authenticate_account(resources: Resources, *, email: str, password: str) -> Account:
    account = await find_account(resources, email)
    is_password_valid = await verify_password(password, account.password_hash if account else None)
    if account is None or not is_password_valid:
        raise InvalidCredentialsError
    return account


async def authenticate_or_build_account(
    resources: Resources, *, email: str, name: str, password: str
) -> Account:
    """Return the existing account unchanged if `password` matches it, or a new, unsaved account."""
    if await find_account(resources, email):
        return await authenticate_account(resources, email=email, password=password)
    return Account(
        id=uuid4(),
        email=email,
        name=name,
        password_hash=await hash_password(password),
        created_at=resources.clock(),
    )


async def confirm_password(
    resources: Resources, limiter: AttemptLimiter, claims: AccessClaims, current_password: str
) -> Account:
    """Return the signed-in account. A mismatch is a 422, because the app treats a 401 as a refused token."""
    async with resources.create_read_session() as session:
        login_session = await lock_login_session(session, claims.login_session_id)
        account = await get_account(session, login_session.account_id)
    async with limiter.limit_failures(Action.CONFIRM_PASSWORD, account.email):
        if not await verify_password(current_password, account.password_hash):
            message = "currentPassword does not match the account"
            raise RuleError("wrong_password", message, field="currentPassword")
    return account


async def lock_account(session: AsyncSession, account: Account) -> Account:
    """Refuse an `account` that was deleted or given a new password while its password was being verified."""
    query = select(Account).where(Account.id == account.id, Account.password_hash == account.password_hash)
    locked_account = await session.scalar(query.with_for_update(key_share=True))
    if locked_account is None:
        raise InvalidCredentialsError
    return locked_account


async def lock_or_add_account(session: AsyncSession, account: Account) -> None:
    """Take the result of `authenticate_or_build_account` into the transaction."""
    if inspect(account).transient:
        session.add(account)
    else:
        await lock_account(session, account)
