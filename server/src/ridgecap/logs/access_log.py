import time

from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from ridgecap.logs.configuration import get_logger

logger = get_logger(__name__)


class AccessLogMiddleware:
    """Logs each request with its route template. The URL is omitted, since it may hold a token or a name."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        start_time = time.perf_counter()
        status_code = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            client = Request(scope).client
            logger.info(
                "request_finished",
                method=scope["method"],
                route=scope["route"].path if "route" in scope else None,
                status_code=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                client_address=client.host if client else None,
            )
