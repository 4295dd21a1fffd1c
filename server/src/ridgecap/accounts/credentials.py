"""Checking an e-mail and password. Each function releases its database connection before it hashes."""

from uuid import uuid4

from sqlalchemy import select

from ridgecap.accounts.models import Account
from ridgecap.accounts.passwords import hash_password, verify_password
from ridgecap.common.errors import UnauthorizedError
from ridgecap.resources import Resources


async def find_account(resources: Resources, email: str) -> Account | None:
    async with resources.create_read_session() as session:
        return await session.scalar(select(Account).where(Account.email == email))


async def authenticate_account(resources: Resources, *, email: str, password: str) -> Account:
    account = await find_account(resources, email)
    is_password_valid = await verify_password(password, account.password_hash if account else None)
    if account is None or not is_password_valid:
        raise UnauthorizedError("invalid_credentials", "email and password do not match an account")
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
