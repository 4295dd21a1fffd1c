from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware import Middleware
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES

from ridgecap.common.clock import Clock, get_system_time
from ridgecap.error_handlers import ErrorResponse, register_error_handlers
from ridgecap.live.hub import open_change_hub
from ridgecap.logs.access_log import AccessLogMiddleware
from ridgecap.request_id import RequestIdMiddleware
from ridgecap.resources import open_resources
from ridgecap.routers import ROUTERS
from ridgecap.settings import Settings
from ridgecap.unexpected_errors import UnexpectedErrorMiddleware

MAX_JSON_BODY_BYTES = 4 * 1024 * 1024
COMPRESSED_CONTENT_TYPES = (*DEFAULT_EXCLUDED_CONTENT_TYPES, "application/pdf")


def create_app(settings: Settings, clock: Clock = get_system_time) -> FastAPI:
    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        async with (
            open_resources(settings, clock) as resources,
            open_change_hub(resources.engine.url) as change_hub,
        ):
            app.state.resources = resources
            app.state.change_hub = change_hub
            yield

    app = FastAPI(
        title="Ridgecap API",
        version="0.1.0",
        lifespan=manage_resources,
        middleware=[
            Middleware(RequestIdMiddleware),
            Middleware(AccessLogMiddleware),
            Middleware(UnexpectedErrorMiddleware),
            # FastAPI(max_body_size=...) would answer 413 with no request id. A route may raise the limit.
            Middleware(RequestBodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES),
            Middleware(
                GZipMiddleware,
                minimum_size=2048,
                compresslevel=6,
                exclude_content_types=COMPRESSED_CONTENT_TYPES,
            ),
        ],
        responses={"4XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: to_camel(route.name),
        docs_url=None,
        redoc_url=None,
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
