import structlog
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from ridgecap.common.errors import ApiError
from ridgecap.error_handlers import handle_api_error
from ridgecap.logs.configuration import get_logger

logger = get_logger(__name__)


class UnexpectedErrorMiddleware:
    """Logs an unhandled exception and answers 500 in the API's error format.

    FastAPI runs a handler for `Exception` outside every middleware, where there is no request id.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        can_respond = scope["type"] == "http"

        async def send_and_record_start(message: Message) -> None:
            nonlocal can_respond
            can_respond = False
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_start)
        except Exception:
            logger.exception("request_failed")
            if not can_respond:
                raise
            request_id = structlog.contextvars.get_contextvars()["request_id"]
            error = ApiError(500, "server_error", f"unexpected error in request_id={request_id}")
            response = await handle_api_error(Request(scope), error)
            await response(scope, receive, send)
