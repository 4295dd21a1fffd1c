from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from ridgecap.accounts.jwt_codec import decode_jwt, encode_jwt
from ridgecap.common.errors import UnauthorizedError
from ridgecap.resources import AppResources
from ridgecap.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)


@dataclass(frozen=True)
class AccessClaims:
    account_id: UUID
    # None until the account has created or selected a company.
    member_id: UUID | None
    # The token is valid only while this login session exists.
    login_session_id: UUID


def encode_access_token(claims: AccessClaims, *, settings: Settings, now: datetime) -> str:
    payload = {
        "sub": str(claims.account_id),
        "member": str(claims.member_id) if claims.member_id else None,
        "sid": str(claims.login_session_id),
    }
    return encode_jwt(payload, audience="access", expires_at=now + ACCESS_TOKEN_LIFETIME, settings=settings)


def decode_access_token(token: str, *, settings: Settings, now: datetime) -> AccessClaims:
    payload = decode_jwt(token, audience="access", settings=settings, now=now)
    return AccessClaims(
        account_id=UUID(payload["sub"]),
        member_id=UUID(payload["member"]) if payload["member"] else None,
        login_session_id=UUID(payload["sid"]),
    )


async def get_claims(
    resources: AppResources,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> AccessClaims:
    if credentials is None:
        raise UnauthorizedError("invalid_token", "the Authorization header has no bearer token")
    return decode_access_token(credentials.credentials, settings=resources.settings, now=resources.clock())


Claims = Annotated[AccessClaims, Depends(get_claims)]
