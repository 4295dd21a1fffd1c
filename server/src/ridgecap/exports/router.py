from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from ridgecap.common.pagination import Page, PageQuery
from ridgecap.exports import download, service
from ridgecap.exports.records import ExportLink, ExportRecord
from ridgecap.exports.schemas import ExportCreate, ExportLinkQuery
from ridgecap.members.models import Role
from ridgecap.resources import AppResources
from ridgecap.transactions.context import Context
from ridgecap.transactions.dependencies import AdminWrite, allow_read

AdminRead = Annotated[Context, allow_read([Role.ADMIN])]

router = APIRouter(tags=["exports"])


@router.get("/exports")
async def list_exports(context: AdminRead, query: Annotated[PageQuery, Query()]) -> Page[ExportRecord]:
    """Return the exports that have not expired, newest first."""
    return await context.fetch_page(Page[ExportRecord], service.select_exports(context), query)


@router.get("/exports/{export_id}")
async def get_export(context: AdminRead, export_id: UUID) -> ExportRecord:
    return context.serialize(ExportRecord, await service.get_export(context, export_id))


@router.post("/exports", status_code=201)
async def create_export(context: AdminWrite, body: ExportCreate) -> ExportRecord:
    """Start an export, or return the company's pending one."""
    return await context.build_response(ExportRecord, await service.create_export(context, body))


@router.get("/exports/{export_id}/link")
async def get_export_link(context: AdminRead, export_id: UUID, response: Response) -> ExportLink:
    response.headers["Cache-Control"] = "no-store"
    return await download.create_link(context, export_id)


@router.get(
    "/exports/{export_id}/archive",
    response_class=Response,
    responses={200: {"content": {"application/zip": {}}}},
)
async def download_export(
    resources: AppResources, export_id: UUID, link: Annotated[ExportLinkQuery, Query()]
) -> Response:
    """The query string from `GET /exports/{export_id}/link` authorizes the request."""
    return await download.create_download_response(resources, export_id, link)
