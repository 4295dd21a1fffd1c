"""Issuing and rotating the tokens of a login session."""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import Select, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.accounts.access_tokens import AccessClaims, encode_access_token
from ridgecap.accounts.identity import get_account, list_active_memberships, load_identity
from ridgecap.accounts.jwt_codec import decode_jwt, encode_jwt
from ridgecap.accounts.models import LoginSession, RefreshToken
from ridgecap.accounts.schemas import Session
from ridgecap.common.errors import UnauthorizedError
from ridgecap.resources import Resources
from ridgecap.transactions.transaction import open_transaction

REFRESH_TOKEN_LIFETIME = timedelta(days=90)


async def start_login_session(
    resources: Resources, session: AsyncSession, *, account_id: UUID, member_id: UUID | None
) -> Session:
    return await issue_tokens(resources, session, LoginSession(id=uuid4(), account_id=account_id), member_id)


async def lock_login_session(session: AsyncSession, login_session_id: UUID) -> LoginSession:
    """Serialize the session's token changes, so that a concurrent request cannot outlive a logout."""
    query = select(LoginSession).where(LoginSession.id == login_session_id).with_for_update()
    login_session = await session.scalar(query)
    if login_session is None:
        raise UnauthorizedError("invalid_token", f"login session {login_session_id} has ended")
    return login_session


async def issue_tokens(
    resources: Resources, session: AsyncSession, login_session: LoginSession, member_id: UUID | None
) -> Session:
    """Issue tokens bound to `member_id`. Earlier refresh tokens stay valid until the new one is used."""
    identity = await load_identity(session, login_session.account_id, member_id)
    now = resources.clock()
    login_session.expires_at = now + REFRESH_TOKEN_LIFETIME
    refresh_token = encode_jwt(
        {
            "sub": str(login_session.account_id),
            "sid": str(login_session.id),
            "jti": secrets.token_urlsafe(16),
        },
        audience="refresh",
        expires_at=login_session.expires_at,
        settings=resources.settings,
    )
    stored_token = RefreshToken(
        login_session_id=login_session.id, member_id=member_id, token_hash=hash_token(refresh_token)
    )
    session.add_all([login_session, stored_token])
    claims = AccessClaims(login_session.account_id, member_id, login_session.id)
    access_token = encode_access_token(claims, settings=resources.settings, now=now)
    return Session(**dict(identity), access_token=access_token, refresh_token=refresh_token)


async def rotate_tokens(resources: Resources, refresh_token: str) -> Session:
    """Revoke the predecessors of `refresh_token`. It stays valid itself, in case the response is lost."""
    payload = decode_jwt(
        refresh_token, audience="refresh", settings=resources.settings, now=resources.clock()
    )
    async with open_transaction(resources) as session:
        # Read first, so that a phone can tell a deleted account from an ended session and delete its data.
        account = await get_account(session, UUID(payload["sub"]))
        login_session = await lock_login_session(session, UUID(payload["sid"]))
        stored_token = await session.scalar(select_stored_token(refresh_token))
        if stored_token is None:
            raise UnauthorizedError("invalid_token", "a successor of the refresh token has been used")
        await session.execute(
            delete(RefreshToken).where(
                RefreshToken.login_session_id == login_session.id, RefreshToken.id < stored_token.id
            )
        )
        member_id = await choose_refreshed_member_id(session, account.id, stored_token.member_id)
        return await issue_tokens(resources, session, login_session, member_id)


async def choose_refreshed_member_id(
    session: AsyncSession, account_id: UUID, member_id: UUID | None
) -> UUID | None:
    """Unbind a deactivated member if the account can select another company. Otherwise it is refused."""
    active_ids = [membership.member_id for membership in await list_active_memberships(session, account_id)]
    return None if active_ids and member_id not in active_ids else member_id


def select_stored_token(refresh_token: str) -> Select[RefreshToken]:
    return select(RefreshToken).where(RefreshToken.token_hash == hash_token(refresh_token))


def hash_token(refresh_token: str) -> str:
    return hashlib.sha256(refresh_token.encode()).hexdigest()
