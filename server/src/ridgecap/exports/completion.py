from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from ridgecap.exports.member_context import load_member_context
from ridgecap.exports.models import Export, ExportStatus
from ridgecap.exports.visibility import can_read_exports
from ridgecap.mail.outbox import enqueue_email
from ridgecap.resources import Resources
from ridgecap.transactions.context import Context
from ridgecap.transactions.transaction import open_transaction

EXPORT_LIFETIME = timedelta(days=7)

EMAIL_SUBJECTS = {
    ExportStatus.READY: "Your Ridgecap export is ready",
    ExportStatus.FAILED: "Your Ridgecap export didn't finish",
}


async def finish_export(
    resources: Resources, export_id: UUID, status: ExportStatus, size_bytes: int | None = None
) -> None:
    async with open_transaction(resources) as session:
        export = await session.get_one(Export, export_id)
        context = await load_member_context(resources, session, export.requested_by)
        if status is ExportStatus.READY:
            await expire_finished_exports(context)
        export.status = status
        export.size_bytes = size_bytes
        export.progress_percent = 100
        export.expires_at = context.now + EXPORT_LIFETIME
        if can_read_exports(context.actor):
            enqueue_result_email(context, status)


async def expire_finished_exports(context: Context) -> None:
    """Each archive is as large as the company's photos, so only the newest is kept."""
    await context.session.execute(
        update(Export)
        .where(Export.company_id == context.company.id, Export.expires_at > context.now)
        .values(expires_at=context.now)
    )


def enqueue_result_email(context: Context, status: ExportStatus) -> None:
    enqueue_email(
        context.session,
        recipient=context.actor.email,
        subject=EMAIL_SUBJECTS[status],
        template_name=f"export_{status}",
        variables={"company": context.company, "admin": context.actor, "lifetime_days": EXPORT_LIFETIME.days},
        now=context.now,
    )
