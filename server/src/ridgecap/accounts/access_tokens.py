from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from ridgecap.common.errors import UnauthorizedError
from ridgecap.resources import AppResources
from ridgecap.settings import Settings

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)


@dataclass(frozen=True)
class AccessClaims:
    """`member_id` is None until the account has created or selected a company."""

    account_id: UUID
    member_id: UUID | None


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_secret.get_secret_value(), ALGORITHM)


def encode_access_token(claims: AccessClaims, *, settings: Settings, now: datetime) -> str:
    payload = {
        "sub": str(claims.account_id),
        "member": str(claims.member_id) if claims.member_id else None,
        "exp": now + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(payload, load_signing_key(settings), ALGORITHM)


def decode_access_token(token: str, *, settings: Settings, now: datetime) -> AccessClaims:
    try:
        # PyJWT compares `exp` with the system time, so it is compared with the injected clock below.
        payload = jwt.decode(
            token,
            load_signing_key(settings),
            algorithms=[ALGORITHM],
            options={"require": ["exp", "sub"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("invalid_token", "the access token is malformed or wrongly signed") from error
    if payload["exp"] <= now.timestamp():
        raise UnauthorizedError("invalid_token", "the access token has expired")
    return AccessClaims(UUID(payload["sub"]), UUID(payload["member"]) if payload["member"] else None)


async def get_claims(
    resources: AppResources,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> AccessClaims:
    if credentials is None:
        raise UnauthorizedError("invalid_token", "the Authorization header has no bearer token")
    return decode_access_token(credentials.credentials, settings=resources.settings, now=resources.clock())


Claims = Annotated[AccessClaims, Depends(get_claims)]
