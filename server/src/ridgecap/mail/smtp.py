from email.message import Message
from io import BytesIO
from pathlib import PurePosixPath
from typing import cast

from fastapi import UploadFile
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType, MultipartSubtypeEnum
from fastapi_mail.connection import Connection
from pydantic import NameEmail, SecretStr

from ridgecap.exports.documents import RenderedDocument
from ridgecap.mail.models import OutboxEmail
from ridgecap.settings import Settings

SMTP_TIMEOUT_SECONDS = 30


def create_mail_client(settings: Settings) -> FastMail:
    return FastMail(
        ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_starttls,
            MAIL_SSL_TLS=False,
            USE_CREDENTIALS=bool(settings.smtp_username),
            MAIL_USERNAME=settings.smtp_username or "",
            MAIL_PASSWORD=settings.smtp_password or SecretStr(""),
            MAIL_FROM=settings.smtp_from,
            MAIL_FROM_NAME="Ridgecap",
            TIMEOUT=SMTP_TIMEOUT_SECONDS,
        )
    )


def build_attachment(pdf: RenderedDocument) -> dict[str, object]:
    file = UploadFile(BytesIO(pdf.content), filename=PurePosixPath(pdf.archive_name).name)
    return {"file": file, "mime_type": "application", "mime_subtype": "pdf"}


def build_message(email: OutboxEmail, pdf: RenderedDocument | None) -> MessageSchema:
    # Mail clients show the last alternative, so the HTML must be `alternative_body`.
    return MessageSchema(
        recipients=[NameEmail("", email.recipient)],
        subject=email.subject,
        subtype=MessageType.plain,
        body=email.text_body,
        multipart_subtype=MultipartSubtypeEnum.alternative,
        alternative_body=email.html_body,
        attachments=[build_attachment(pdf)] if pdf else [],
    )


async def send_email(settings: Settings, email: OutboxEmail, pdf: RenderedDocument | None) -> None:
    client = create_mail_client(settings)
    message = cast(Message, await client.get_message(build_message(email, pdf)))
    # fastapi-mail chooses multipart/related, in which an attachment is only a resource of the body.
    message.set_type("multipart/mixed")
    # It also labels multipart containers as base64, which RFC 2045 forbids.
    for part in message.walk():
        if part.is_multipart():
            del part["Content-Transfer-Encoding"]
    async with Connection(client.config) as connection:
        await connection.session.send_message(message)
