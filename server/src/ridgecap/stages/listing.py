from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from ridgecap.stages.models import JobStage
from ridgecap.transactions.context import Context


async def list_job_stages(context: Context, job_id: UUID) -> Sequence[JobStage]:
    """Return the stages in order. The caller has checked that the job is visible."""
    query = select(JobStage).where(JobStage.job_id == job_id).order_by(JobStage.order)
    return (await context.session.scalars(query)).all()
