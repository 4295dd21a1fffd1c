from io import BytesIO
from pathlib import PurePosixPath

from fastapi import UploadFile
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType, MultipartSubtypeEnum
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


def build_message(email: OutboxEmail) -> MessageSchema:
    # Mail clients show the last alternative, so the HTML must be `alternative_body`.
    return MessageSchema(
        recipients=[NameEmail("", email.recipient)],
        subject=email.subject,
        subtype=MessageType.plain,
        body=email.text_body,
        multipart_subtype=MultipartSubtypeEnum.alternative,
        alternative_body=email.html_body,
    )


def build_message_with_pdf(email: OutboxEmail, pdf: RenderedDocument) -> MessageSchema:
    file = UploadFile(BytesIO(pdf.content), filename=PurePosixPath(pdf.archive_name).name)
    # Given `alternative_body`, fastapi-mail sends attachments as multipart/related resources of the body.
    return MessageSchema(
        recipients=[NameEmail("", email.recipient)],
        subject=email.subject,
        subtype=MessageType.html,
        body=email.html_body,
        attachments=[{"file": file, "mime_type": "application", "mime_subtype": "pdf"}],
    )


async def send_email(settings: Settings, email: OutboxEmail, pdf: RenderedDocument | None) -> None:
    message = build_message_with_pdf(email, pdf) if pdf else build_message(email)
    await create_mail_client(settings).send_message(message)
