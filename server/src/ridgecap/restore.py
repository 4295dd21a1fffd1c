"""Run on a restored database before the API serves it: `python -m ridgecap.restore`.

A restored company reissues sequence numbers that phones have already seen. A new epoch makes
each phone rebuild its replica instead of skipping those changes.
"""

import asyncio
import sys

from sqlalchemy import func, update

from ridgecap.common.database import create_database_engine
from ridgecap.companies.models import Company
from ridgecap.settings import load_settings


async def rotate_sync_epochs(database_url: str) -> int:
    """Return the number of companies."""
    statement = update(Company).values(sync_epoch=func.gen_random_uuid())
    engine = create_database_engine(database_url)
    try:
        async with engine.begin() as connection:
            return (await connection.execute(statement)).rowcount
    finally:
        await engine.dispose()


if __name__ == "__main__":
    company_count = asyncio.run(rotate_sync_epochs(load_settings().database_url.get_secret_value()))
    sys.stdout.write(f"Rotated sync_epoch: company_count={company_count}\n")
