from sqlalchemy import delete

from ridgecap.accounts.models import EmailCode, LoginSession
from ridgecap.attempts.models import AttemptCounter
from ridgecap.resources import Resources
from ridgecap.transactions.transaction import open_transaction


async def delete_expired_credentials(resources: Resources) -> None:
    now = resources.clock()
    async with open_transaction(resources) as session:
        await session.execute(delete(EmailCode).where(EmailCode.expires_at <= now))
        await session.execute(delete(LoginSession).where(LoginSession.expires_at <= now))
        await session.execute(delete(AttemptCounter).where(AttemptCounter.expires_at <= now))
