"""Signing and verifying tokens. The audience keeps one kind of token from being used as the other."""

from datetime import datetime
from typing import Any, Literal

import jwt

from ridgecap.common.errors import UnauthorizedError
from ridgecap.settings import Settings

ALGORITHM = "HS256"

Audience = Literal["access", "refresh"]


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_secret.get_secret_value(), ALGORITHM)


def encode_jwt(
    payload: dict[str, Any], *, audience: Audience, expires_at: datetime, settings: Settings
) -> str:
    return jwt.encode(payload | {"aud": audience, "exp": expires_at}, load_signing_key(settings), ALGORITHM)


def decode_jwt(token: str, *, audience: Audience, settings: Settings, now: datetime) -> dict[str, Any]:
    try:
        # PyJWT compares `exp` with the system time, so it is compared with the injected clock below.
        payload = jwt.decode(
            token,
            load_signing_key(settings),
            algorithms=[ALGORITHM],
            audience=audience,
            options={"require": ["exp", "sub"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        message = f"the {audience} token is malformed or wrongly signed"
        raise UnauthorizedError("invalid_token", message) from error
    if payload["exp"] <= now.timestamp():
        raise UnauthorizedError("invalid_token", f"the {audience} token has expired")
    return payload
