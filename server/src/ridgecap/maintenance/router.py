from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ridgecap.common.pagination import Page
from ridgecap.maintenance import service
from ridgecap.maintenance.records import CommentRecord, MaintenanceRequestRecord
from ridgecap.maintenance.schemas import (
    CommentCreate,
    CommentQuery,
    MaintenanceRequestCreate,
    MaintenanceRequestQuery,
    MaintenanceRequestUpdate,
)
from ridgecap.transactions.dependencies import MemberRead, MemberWrite, StaffWrite

router = APIRouter(tags=["maintenance"])


@router.get("/maintenance-requests")
async def list_maintenance_requests(
    context: MemberRead, query: Annotated[MaintenanceRequestQuery, Query()]
) -> Page[MaintenanceRequestRecord]:
    requests = service.select_requests(context, query)
    return await context.fetch_page(Page[MaintenanceRequestRecord], requests, query)


@router.get("/maintenance-requests/{request_id}")
async def get_maintenance_request(context: MemberRead, request_id: UUID) -> MaintenanceRequestRecord:
    return context.serialize(MaintenanceRequestRecord, await service.get_request(context, request_id))


@router.post("/maintenance-requests", status_code=201)
async def create_maintenance_request(
    context: MemberWrite, body: MaintenanceRequestCreate
) -> MaintenanceRequestRecord:
    return await context.build_response(MaintenanceRequestRecord, await service.create_request(context, body))


@router.patch("/maintenance-requests/{request_id}")
async def update_maintenance_request(
    context: StaffWrite, request_id: UUID, body: MaintenanceRequestUpdate
) -> MaintenanceRequestRecord:
    request = await service.update_request(context, request_id, body)
    return await context.build_response(MaintenanceRequestRecord, request)


@router.get("/comments")
async def list_comments(context: MemberRead, query: Annotated[CommentQuery, Query()]) -> Page[CommentRecord]:
    return await context.fetch_page(Page[CommentRecord], service.select_comments(context, query), query)


@router.get("/comments/{comment_id}")
async def get_comment(context: MemberRead, comment_id: UUID) -> CommentRecord:
    return context.serialize(CommentRecord, await service.get_comment(context, comment_id))


@router.post("/comments", status_code=201)
async def create_comment(context: MemberWrite, body: CommentCreate) -> CommentRecord:
    return await context.build_response(CommentRecord, await service.create_comment(context, body))
