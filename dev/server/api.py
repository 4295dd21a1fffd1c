"""Run the API with the development settings, and reload it when the source changes."""

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.server.databases import PROJECT_DIRECTORY
from dev.server.settings import API_PORT, HOST, create_dev_settings
from ridgecap.app import create_app


def allow_preview_origins(app: FastAPI) -> None:
    """The browser preview is served from another loopback port. Phones are not subject to CORS."""
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )


def create_dev_app() -> FastAPI:
    app = create_app(create_dev_settings())
    allow_preview_origins(app)
    return app


if __name__ == "__main__":
    uvicorn.run(
        "dev.server.api:create_dev_app",
        factory=True,
        host=HOST,
        port=API_PORT,
        reload=True,
        reload_dirs=[str(PROJECT_DIRECTORY / "server" / "src")],
    )
