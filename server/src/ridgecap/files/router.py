from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Form, Request, Response, UploadFile

from ridgecap.accounts.access_tokens import Claims
from ridgecap.files import service
from ridgecap.files.authenticated_route import AuthenticatedRoute
from ridgecap.files.schemas import ImageSize, UploadedFile
from ridgecap.members.models import ALL_ROLES
from ridgecap.resources import AppResources
from ridgecap.transactions.authorization import open_read_context, open_write_context
from ridgecap.transactions.idempotency import IdempotencyKeyHeader, identify_request

MAX_UPLOAD_BODY_BYTES = 20 * 1024 * 1024

router = APIRouter(tags=["files"], route_class=AuthenticatedRoute)


@router.post("/files", status_code=201, max_body_size=MAX_UPLOAD_BODY_BYTES)
async def upload_file(
    request: Request,
    resources: AppResources,
    claims: Claims,
    file: UploadFile,
    client_id: Annotated[UUID | None, Form(alias="id")] = None,
    key: IdempotencyKeyHeader = None,
) -> UploadedFile:
    """Store a JPEG, PNG or WebP image. Repeating an `id` succeeds and keeps the first image."""
    # Two short contexts, so that image processing holds neither a connection nor the company lock.
    async with open_read_context(resources, claims, ALL_ROLES) as read_context:
        uploader = read_context.actor
    upload = await file.read()
    stored_file = await service.store_image(resources, uploader, client_id or uuid4(), upload)

    # An `id` makes the request idempotent, and a stored response would outlive a deleted file.
    # Without one, `upload` identifies the request: each retry has a new multipart boundary.
    identity = None if client_id else identify_request(request, key, upload)
    async with open_write_context(resources, claims, ALL_ROLES, identity) as context:
        await service.register_file(context, stored_file)
        return await context.build_response(UploadedFile, stored_file)


@router.get(
    "/files/{file_id}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}, "image/png": {}}}},
)
async def download_file(
    resources: AppResources, claims: Claims, file_id: UUID, size: ImageSize = ImageSize.FULL
) -> Response:
    async with open_read_context(resources, claims, ALL_ROLES) as context:
        file = await service.get_file(context, file_id)
    # Unsharing a note revokes access, so an HTTP cache must not answer for the server.
    headers = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}
    content = await service.read_image(resources, file, size)
    return Response(content, media_type=file.content_type, headers=headers)
