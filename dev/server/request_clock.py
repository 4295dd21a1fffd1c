"""A clock that a test sets for one request, to arrange past events such as an old handover."""

from collections.abc import Awaitable, Callable
from contextvars import ContextVar
from datetime import UTC, datetime

from fastapi import Request, Response

from ridgecap.common.clock import get_system_time

TIME_HEADER = "X-Test-Time"

request_time: ContextVar[datetime | None] = ContextVar("request_time", default=None)


def get_request_time() -> datetime:
    return request_time.get() or get_system_time()


async def apply_time_header(
    request: Request, call_next: Callable[[Request], Awaitable[Response]]
) -> Response:
    timestamp = request.headers.get(TIME_HEADER)
    request_time.set(datetime.fromisoformat(timestamp).astimezone(UTC) if timestamp else None)
    return await call_next(request)
