from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType, MultipartSubtypeEnum
from pydantic import NameEmail, SecretStr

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


async def send_email(settings: Settings, email: OutboxEmail) -> None:
    # Mail clients show the last alternative, so the HTML must be `alternative_body`.
    message = MessageSchema(
        recipients=[NameEmail("", email.recipient)],
        subject=email.subject,
        subtype=MessageType.plain,
        body=email.text_body,
        multipart_subtype=MultipartSubtypeEnum.alternative,
        alternative_body=email.html_body,
    )
    await create_mail_client(settings).send_message(message)
