"""A hash takes about 0.3 s of CPU. Call these functions with no database connection or lock held."""

from anyio import to_thread
from passlib.context import CryptContext

# Plain bcrypt refuses a password that has over 72 bytes or contains NUL.
PASSWORD_CONTEXT = CryptContext(schemes=["bcrypt_sha256"])


async def hash_password(password: str) -> str:
    password_hash: str = await to_thread.run_sync(PASSWORD_CONTEXT.hash, password)
    return password_hash


async def verify_password(password: str, password_hash: str | None) -> bool:
    """For `password_hash=None`, passlib verifies a dummy hash and returns False, in the same time."""
    is_valid: bool = await to_thread.run_sync(PASSWORD_CONTEXT.verify, password, password_hash)
    return is_valid
