from dataclasses import replace
from datetime import datetime

from httpx import ASGITransport, AsyncClient
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncConnection, async_sessionmaker

from dev.server.seed.company import simulate_company
from dev.server.seed.context import SeedContext
from dev.server.seed.outbox import discard_stale_emails
from dev.server.seed.running_job import simulate_running_job
from dev.server.seed.sales import simulate_lead
from dev.server.seed.specs import DEMO_DATA
from dev.server.seed.timeline import Timeline
from ridgecap.accounts.models import Account
from ridgecap.app import create_app
from ridgecap.jobs.tasks import close_expired_jobs
from ridgecap.resources import Resources, open_resources
from ridgecap.settings import Settings


async def seed_database(settings: Settings, now: datetime) -> None:
    """Create the demo company with a history that ends at `now`, unless the database has an account.

    It is one transaction, so an interrupted run leaves the database empty for the next one.
    """
    timeline = Timeline(end_time=now)
    async with (
        open_resources(settings, timeline.get_time) as resources,
        resources.engine.begin() as connection,
    ):
        if await connection.scalar(select(exists(Account))):
            return
        app = create_app(settings, timeline.get_time)
        app.state.resources = bind_sessions(resources, connection)
        async with AsyncClient(transport=ASGITransport(app), base_url="http://api") as client:
            await replay_history(SeedContext(client, app.state.resources, timeline))


def bind_sessions(resources: Resources, connection: AsyncConnection) -> Resources:
    """Return resources whose sessions join the transaction of `connection` and never commit it."""
    create_session = async_sessionmaker(
        connection, expire_on_commit=False, join_transaction_mode="rollback_only"
    )
    return replace(
        resources,
        create_write_session=create_session,
        create_read_session=create_session,
        create_snapshot_session=create_session,
    )


async def replay_history(context: SeedContext) -> None:
    context.timeline.add_process(simulate_company(context))
    for lead in [*DEMO_DATA.converted_leads, *DEMO_DATA.leads]:
        context.timeline.add_process(simulate_lead(context, lead))
    context.timeline.add_process(simulate_running_job(context))
    await context.timeline.run_processes()
    await close_expired_jobs(context.resources)
    await discard_stale_emails(context.resources)
