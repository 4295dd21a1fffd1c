from datetime import timedelta

from sqlalchemy import delete

from ridgecap.resources import Resources
from ridgecap.transactions.models import IdempotentRequest
from ridgecap.transactions.transaction import open_transaction

# At least the refresh token lifetime, so that a phone that is still signed in gets its stored response.
IDEMPOTENCY_RETENTION = timedelta(days=90)


async def delete_old_idempotency_records(resources: Resources) -> None:
    cutoff_time = resources.clock() - IDEMPOTENCY_RETENTION
    async with open_transaction(resources) as session:
        await session.execute(delete(IdempotentRequest).where(IdempotentRequest.created_at <= cutoff_time))
