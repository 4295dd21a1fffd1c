from uuid import uuid4

from ridgecap.exports.completion import EXPORT_LIFETIME
from ridgecap.exports.download import LINK_LIFETIME, sign_link
from ridgecap.exports.models import Export, ExportStatus
from tests.permissions.entry import Entry
from tests.permissions.table import EXPORT_COMPANY, PUBLIC
from tests.support.clock import START_TIME

LINK_EXPIRY = int((START_TIME + LINK_LIFETIME).timestamp())
LINK_PARAMS = {"member": "{admin.id}", "expires": LINK_EXPIRY, "signature": "{export_signature}"}

ENTRIES = [
    Entry("GET /exports", EXPORT_COMPANY),
    Entry("GET /exports/{export.id}", EXPORT_COMPANY),
    Entry("POST /exports", EXPORT_COMPANY, json={}),
    Entry("GET /exports/{export.id}/link", EXPORT_COMPANY),
    # The signature authorizes the request, and it covers both ids.
    Entry("GET /exports/{export.id}/archive", PUBLIC, params=LINK_PARAMS, foreign_status=403),
]


async def create_export(factory, resources, admin):
    export = await factory.insert_row(
        Export,
        {},
        id=uuid4(),
        company_id=admin.company_id,
        requested_by=admin.id,
        status=ExportStatus.READY,
        created_at=factory.now,
        expires_at=factory.now + EXPORT_LIFETIME,
    )
    await resources.object_store.put_async(export.object_key, b"archive")
    return export


async def create_export_signature(resources, export, admin):
    return sign_link(resources.settings, export.id, admin.id, LINK_EXPIRY)
