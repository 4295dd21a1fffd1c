from uuid import UUID

from sqlalchemy import Select

from ridgecap.common.task_queue import enqueue_task
from ridgecap.exports.models import Export, ExportStatus
from ridgecap.exports.schemas import ExportCreate
from ridgecap.exports.visibility import select_visible_exports
from ridgecap.transactions.context import Context, WriteContext

BUILD_EXPORT_TASK = "exports.build_export"


def select_exports(context: Context) -> Select[Export]:
    return select_visible_exports(context.actor, context.now).order_by(Export.created_at.desc(), Export.id)


async def get_export(context: Context, export_id: UUID) -> Export:
    return await context.fetch_by_id(select_exports(context), export_id)


async def create_export(context: WriteContext, body: ExportCreate) -> Export:
    pending_query = select_exports(context).where(Export.status == ExportStatus.PENDING)
    if pending_export := await context.session.scalar(pending_query):
        return pending_export
    export = Export(
        id=body.id, company_id=context.company.id, requested_by=context.actor.id, created_at=context.now
    )
    context.session.add(export)
    enqueue_task(context.session, BUILD_EXPORT_TASK, export.id)
    return export
