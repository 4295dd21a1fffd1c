"""A hash takes about 0.3 s of CPU. Call these functions with no database connection or lock held."""

from anyio import CapacityLimiter, to_thread
from passlib.context import CryptContext

# Plain bcrypt refuses a password that has over 72 bytes or contains NUL.
PASSWORD_CONTEXT = CryptContext(schemes=["bcrypt_sha256"])
# Otherwise a burst of sign-ins takes every core, and every thread that other requests need.
HASH_LIMITER = CapacityLimiter(2)


async def hash_password(password: str) -> str:
    password_hash: str = await to_thread.run_sync(PASSWORD_CONTEXT.hash, password, limiter=HASH_LIMITER)
    return password_hash


async def verify_password(password: str, password_hash: str | None) -> bool:
    """For `password_hash=None`, passlib verifies a dummy hash and returns False, in the same time."""
    is_valid: bool = await to_thread.run_sync(
        PASSWORD_CONTEXT.verify, password, password_hash, limiter=HASH_LIMITER
    )
    return is_valid
