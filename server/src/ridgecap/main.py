"""Production entry point: `uvicorn ridgecap.main:app`."""

from ridgecap.app import create_app
from ridgecap.settings import Settings

app = create_app(Settings())
