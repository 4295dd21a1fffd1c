"""An SMTP server that keeps every message in memory and relays none."""

import asyncio
import email.policy
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email.message import EmailMessage
from socket import socket

from aiosmtpd.smtp import SMTP, Envelope, Session

from ridgecap.common.clock import get_system_time
from ridgecap.common.fields import Timestamp
from ridgecap.common.schemas import ResponseModel


class ReceivedEmail(ResponseModel):
    to: str
    subject: str
    text: str
    html: str
    received_at: Timestamp


def read_body(message: EmailMessage, subtype: str) -> str:
    part = message.get_body([subtype])
    return str(part.get_content()) if part else ""


class Mailbox:
    def __init__(self) -> None:
        self.emails: list[ReceivedEmail] = []

    def list_emails(self, recipient: str | None = None) -> list[ReceivedEmail]:
        """Return the newest first."""
        return [item for item in reversed(self.emails) if not recipient or item.to == recipient.lower()]

    # aiosmtpd finds the handler by this name.
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = email.message_from_bytes(envelope.original_content or b"", policy=email.policy.default)
        for recipient in envelope.rcpt_tos:
            received_email = ReceivedEmail(
                to=recipient.lower(),
                subject=str(message.get("Subject", "")),
                text=read_body(message, "plain"),
                html=read_body(message, "html"),
                received_at=get_system_time(),
            )
            self.emails.append(received_email)
            print(f"E-mail to {received_email.to}: {received_email.subject}", file=sys.stderr)
        return "250 OK"


@asynccontextmanager
async def serve_smtp(mailbox: Mailbox, smtp_socket: socket) -> AsyncIterator[None]:
    def create_protocol() -> SMTP:
        return SMTP(mailbox, hostname="localhost", enable_SMTPUTF8=True)

    async with await asyncio.get_running_loop().create_server(create_protocol, sock=smtp_socket):
        yield
