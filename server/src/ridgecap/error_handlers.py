from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import UniqueViolation
from pydantic import BaseModel, Field
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from ridgecap.common.errors import ApiError, RuleError
from ridgecap.logs.configuration import get_logger
from ridgecap.transactions.idempotency import ReplayedRequestError

logger = get_logger(__name__)


class ErrorResponse(BaseModel):
    code: str
    message: str
    fields: dict[str, str] | None = Field(default=None, description="Error code by dotted field path.")


async def handle_api_error(_request: Request, error: ApiError) -> Response:
    body = ErrorResponse(code=error.code, message=str(error), fields=error.fields)
    return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)


async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
    # Built from locations and messages only: FastAPI's default body echoes the input, passwords included.
    details = {".".join(map(str, detail["loc"][1:])) or "body": detail for detail in error.errors()}
    message = "; ".join(f"{path}: {detail['msg']}" for path, detail in details.items())
    fields = {path: detail["type"] for path, detail in details.items()}
    return await handle_api_error(request, ApiError(422, "invalid_input", message, fields=fields))


async def handle_http_error(request: Request, error: HTTPException) -> Response:
    code = HTTPStatus(error.status_code).name.lower()
    api_error = ApiError(error.status_code, code, error.detail, headers=error.headers)
    return await handle_api_error(request, api_error)


async def handle_integrity_error(request: Request, error: IntegrityError) -> Response:
    if not isinstance(error.orig, UniqueViolation):
        raise error
    message = f"the request violates unique constraint {error.orig.diag.constraint_name}"
    return await handle_api_error(request, RuleError("already_exists", message))


async def handle_database_outage(request: Request, error: OperationalError | PoolTimeoutError) -> Response:
    cause = error.orig if isinstance(error, OperationalError) else error
    # Only an error that PostgreSQL raised for a statement has an SQLSTATE, and can quote its parameters.
    reason = getattr(cause, "sqlstate", None) or str(cause)
    logger.warning("database_unavailable", error_type=type(cause).__name__, reason=reason)
    message = "the database is unavailable; retry the request"
    api_error = ApiError(503, "database_unavailable", message, headers={"Retry-After": "1"})
    return await handle_api_error(request, api_error)


async def handle_replayed_request(request: Request, replay: ReplayedRequestError) -> Response:
    status_code = request.scope["route"].status_code or 200
    return Response(replay.response_body, status_code, media_type="application/json")


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(IntegrityError)(handle_integrity_error)
    app.exception_handler(OperationalError)(handle_database_outage)
    app.exception_handler(PoolTimeoutError)(handle_database_outage)
    app.exception_handler(ReplayedRequestError)(handle_replayed_request)
