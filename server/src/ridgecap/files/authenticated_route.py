from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer

from ridgecap.accounts.access_tokens import get_claims
from ridgecap.resources import get_resources

read_credentials = HTTPBearer(auto_error=False)


class AuthenticatedRoute(APIRoute):
    """Verifies the access token first. FastAPI reads a whole body before it resolves any dependency."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def authenticate_and_handle(request: Request) -> Response:
            await get_claims(await get_resources(request), await read_credentials(request))
            return await handle_request(request)

        return authenticate_and_handle
