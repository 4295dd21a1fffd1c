from uuid import uuid4

from ridgecap.accounts.access_tokens import AccessClaims, encode_access_token
from ridgecap.accounts.login_sessions import REFRESH_TOKEN_LIFETIME
from ridgecap.accounts.models import LoginSession
from ridgecap.accounts.passwords import hash_password
from ridgecap.members.models import Member, Role
from tests.accounts.support import PASSWORD


async def insert_account(factory):
    return await factory.create_account(password_hash=await hash_password(PASSWORD))


async def create_admin(factory, company):
    return await factory.create_member(company, Role.ADMIN, await insert_account(factory))


async def create_sales(factory, company):
    return await factory.create_member(company, Role.SALES, await insert_account(factory))


async def create_supervisor(factory, company):
    return await factory.create_member(company, Role.SUPERVISOR, await insert_account(factory))


async def create_customer(factory, company):
    return await factory.create_member(company, Role.CUSTOMER, await insert_account(factory))


async def create_deactivated_admin(factory, company):
    return await factory.create_member(company, Role.ADMIN, await insert_account(factory), active=False)


async def create_account_without_company(factory):
    """Return an unsaved member with `id=None`, so that every caller has the same attributes."""
    account = await insert_account(factory)
    return Member(auth_uid=account.id, email=account.email)


async def create_access_token(factory, resources, caller):
    """Bypass sign-in, which refuses a deactivated member: their token predates the deactivation."""
    expires_at = factory.now + REFRESH_TOKEN_LIFETIME
    login_session = await factory.insert_row(
        LoginSession, {}, id=uuid4(), account_id=caller.auth_uid, expires_at=expires_at
    )
    claims = AccessClaims(caller.auth_uid, caller.id, login_session.id)
    return encode_access_token(claims, settings=resources.settings, now=factory.now)
