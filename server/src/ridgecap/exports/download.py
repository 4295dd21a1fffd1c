"""Downloading an archive through a signed link, since a phone's browser cannot send the access token."""

import hmac
from datetime import timedelta
from urllib.parse import urlencode
from uuid import UUID

from fastapi.responses import StreamingResponse

from ridgecap.common.errors import ForbiddenError, RuleError
from ridgecap.common.keyed_hash import compute_keyed_hash
from ridgecap.exports.member_context import load_member_context
from ridgecap.exports.models import ExportStatus
from ridgecap.exports.records import ExportLink
from ridgecap.exports.schemas import ExportLinkQuery
from ridgecap.exports.service import get_export
from ridgecap.files.streaming import create_streaming_response
from ridgecap.resources import Resources
from ridgecap.settings import Settings
from ridgecap.transactions.context import Context

LINK_LIFETIME = timedelta(minutes=5)


def sign_link(settings: Settings, export_id: UUID, member_id: UUID, expires: int) -> str:
    return compute_keyed_hash(f"export:{export_id}:{member_id}:{expires}", settings)


async def create_link(context: Context, export_id: UUID) -> ExportLink:
    export = await get_export(context, export_id)
    if export.status is not ExportStatus.READY:
        raise RuleError("export_not_ready", f"export {export_id} has status={export.status}, expected ready")
    expires_at = context.now + LINK_LIFETIME
    expires = int(expires_at.timestamp())
    signature = sign_link(context.settings, export_id, context.actor.id, expires)
    query = ExportLinkQuery(member=context.actor.id, expires=expires, signature=signature)
    return ExportLink(
        path=f"/exports/{export_id}/archive?{urlencode(query.model_dump())}", expires_at=expires_at
    )


def verify_link(resources: Resources, export_id: UUID, link: ExportLinkQuery) -> None:
    expected_signature = sign_link(resources.settings, export_id, link.member, link.expires)
    if not hmac.compare_digest(link.signature, expected_signature):
        raise ForbiddenError("signature does not match the link")
    if link.expires <= resources.clock().timestamp():
        raise ForbiddenError("the link has expired; start the download again in the app")


async def create_download_response(
    resources: Resources, export_id: UUID, link: ExportLinkQuery
) -> StreamingResponse:
    verify_link(resources, export_id, link)
    async with resources.create_read_session() as session:
        # The member is read again, so that deactivating or demoting them revokes their links.
        context = await load_member_context(resources, session, link.member)
        export = await get_export(context, export_id)
    filename = f"ridgecap-export-{context.company.to_business_date(export.created_at)}.zip"
    return await create_streaming_response(
        resources.object_store,
        export.object_key,
        media_type="application/zip",
        content_disposition=f'attachment; filename="{filename}"',
    )
