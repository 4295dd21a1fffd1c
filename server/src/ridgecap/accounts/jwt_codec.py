"""Signing and verifying tokens. The audience keeps one kind of token from being used as the other."""

from datetime import datetime
from functools import lru_cache
from typing import Any, Literal

import jwt
from jwt.types import Options
from pydantic import SecretStr

from ridgecap.common.errors import UnauthorizedError
from ridgecap.settings import Settings

ALGORITHM = "HS256"

Audience = Literal["access", "refresh"]


def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def encode_jwt(
    payload: dict[str, Any], *, audience: Audience, expires_at: datetime, settings: Settings
) -> str:
    return jwt.encode(
        payload | {"aud": audience, "exp": expires_at}, load_signing_key(settings.jwt_secret), ALGORITHM
    )


@lru_cache(maxsize=4096)
def verify_signature(token: str, audience: Audience, secret: SecretStr) -> dict[str, Any]:
    """Cached, since a phone sends one token many times. `decode_jwt` checks `exp` on the injected clock."""
    options: Options = {"require": ["exp", "sub"], "verify_exp": False}
    return jwt.decode(
        token, load_signing_key(secret), algorithms=[ALGORITHM], audience=audience, options=options
    )


def decode_jwt(token: str, *, audience: Audience, settings: Settings, now: datetime) -> dict[str, Any]:
    try:
        payload = verify_signature(token, audience, settings.jwt_secret)
    except jwt.InvalidTokenError as error:
        message = f"the {audience} token is malformed or wrongly signed"
        raise UnauthorizedError("invalid_token", message) from error
    if payload["exp"] <= now.timestamp():
        raise UnauthorizedError("invalid_token", f"the {audience} token has expired")
    return payload
