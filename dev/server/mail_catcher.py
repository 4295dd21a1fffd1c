"""Receive the server's e-mail over SMTP, and show it as an HTML inbox and as JSON."""

import socket
from pathlib import Path

import uvicorn
from fastapi import FastAPI, Request, Response
from fastapi.templating import Jinja2Templates

from dev.server.mailbox import Mailbox, ReceivedEmail, serve_smtp
from dev.server.settings import HOST, INBOX_PORT, SMTP_PORT

TEMPLATES = Jinja2Templates(Path(__file__).parent / "templates")


def create_inbox_app(smtp_socket: socket.socket) -> FastAPI:
    """The app accepts SMTP connections on `smtp_socket` while it runs."""
    mailbox = Mailbox()
    app = FastAPI(lifespan=lambda _app: serve_smtp(mailbox, smtp_socket), openapi_url=None)

    @app.get("/")
    async def render_inbox(request: Request, to: str = "") -> Response:
        variables = {"emails": mailbox.list_emails(to), "recipient": to}
        return TEMPLATES.TemplateResponse(request, "inbox.html", variables)

    @app.get("/messages")
    async def list_messages(to: str = "") -> list[ReceivedEmail]:
        return mailbox.list_emails(to)

    return app


if __name__ == "__main__":
    inbox_app = create_inbox_app(socket.create_server((HOST, SMTP_PORT)))
    print(f"Inbox: http://{HOST}:{INBOX_PORT}", flush=True)
    uvicorn.run(inbox_app, host=HOST, port=INBOX_PORT, log_level="warning")
