"""Fixed-window counters in PostgreSQL, which every process shares."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.attempts.models import AttemptCounter
from ridgecap.common.errors import ApiError
from ridgecap.common.keyed_hash import compute_keyed_hash
from ridgecap.settings import Settings

FAILURE_WINDOW = timedelta(minutes=15)
CODE_EMAIL_WINDOW = timedelta(hours=1)


class TooManyAttemptsError(ApiError):
    def __init__(self, remaining_time: timedelta) -> None:
        seconds = math.ceil(remaining_time.total_seconds())
        message = f"the attempt limit is exceeded; retry after {seconds} s"
        super().__init__(429, "too_many_attempts", message, headers={"Retry-After": str(seconds)})


@dataclass(frozen=True)
class AttemptLimit:
    key_hash: str
    max_attempt_count: int
    window: timedelta


def hash_key(key: str, settings: Settings) -> str:
    """Return an HMAC, so that the table holds no e-mail or client address."""
    return compute_keyed_hash(f"attempt:{key}", settings)


async def increment_counter(session: AsyncSession, limit: AttemptLimit, now: datetime) -> None:
    """Raise TooManyAttemptsError past `limit`. The rollback then leaves the refused attempt uncounted."""
    is_expired = AttemptCounter.expires_at <= now
    new_expires_at = now + limit.window
    statement = (
        insert(AttemptCounter)
        .values(key_hash=limit.key_hash, attempt_count=1, expires_at=new_expires_at)
        .on_conflict_do_update(
            index_elements=[AttemptCounter.key_hash],
            set_={
                "attempt_count": case((is_expired, 1), else_=AttemptCounter.attempt_count + 1),
                "expires_at": case((is_expired, new_expires_at), else_=AttemptCounter.expires_at),
            },
        )
        .returning(AttemptCounter.attempt_count, AttemptCounter.expires_at)
    )
    attempt_count, expires_at = (await session.execute(statement)).one()
    if attempt_count > limit.max_attempt_count:
        raise TooManyAttemptsError(expires_at - now)


async def decrement_counter(session: AsyncSession, key_hash: str) -> None:
    await session.execute(
        update(AttemptCounter)
        .where(AttemptCounter.key_hash == key_hash, AttemptCounter.attempt_count > 0)
        .values(attempt_count=AttemptCounter.attempt_count - 1)
    )


async def delete_counter(session: AsyncSession, key_hash: str) -> None:
    await session.execute(delete(AttemptCounter).where(AttemptCounter.key_hash == key_hash))
