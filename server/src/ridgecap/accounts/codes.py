"""The one-time codes that invites, registration and password resets send by e-mail."""

import re
import secrets

from ridgecap.common.errors import RuleError
from ridgecap.common.keyed_hash import compute_keyed_hash
from ridgecap.settings import Settings

CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CROCKFORD_ALIASES = str.maketrans("OIL", "011")
CODE_LENGTH = 8
# Phone keyboards replace hyphens with the dashes U+2010 to U+2015.
SEPARATOR_PATTERN = re.compile(r"[\s\-\u2010-\u2015]")


class InvalidCodeError(RuleError):
    def __init__(self) -> None:
        super().__init__("invalid_code", "code does not match a valid code sent to email", field="code")


def generate_code() -> str:
    return "".join(secrets.choice(CROCKFORD_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(code: str) -> str:
    return SEPARATOR_PATTERN.sub("", code).upper().translate(CROCKFORD_ALIASES)


def hash_code(code: str, *, email: str, settings: Settings) -> str:
    """Return an HMAC, because an unkeyed hash of a 40-bit code can be reversed by exhaustive search."""
    return compute_keyed_hash(f"code:{email}:{normalize_code(code)}", settings)
