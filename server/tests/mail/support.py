import re

from sqlalchemy import delete, select

from ridgecap.mail.models import OutboxEmail
from ridgecap.transactions.transaction import open_transaction


async def find_outbox_email(resources, recipient):
    async with resources.create_read_session() as session:
        return await session.scalar(select(OutboxEmail).where(OutboxEmail.recipient == recipient))


async def pop_emails(resources, recipient):
    """Remove and return the outbox rows for `recipient`."""
    statement = delete(OutboxEmail).where(OutboxEmail.recipient == recipient).returning(OutboxEmail)
    async with open_transaction(resources) as session:
        return (await session.scalars(statement)).all()


async def pop_subjects(resources, recipient):
    """Remove the outbox rows for `recipient`, and return their subjects in alphabetical order."""
    return sorted(email.subject for email in await pop_emails(resources, recipient))


async def pop_code(resources, recipient):
    [email] = await pop_emails(resources, recipient)
    return extract_code(email.text_body)


def extract_code(text):
    [code] = re.findall(r"^[0-9A-HJKMNP-TV-Z]{8}$", text, re.MULTILINE)
    return code
