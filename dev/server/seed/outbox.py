"""Reads codes from undelivered e-mails, and keeps the simulated history out of the inbox."""

import re

from sqlalchemy import delete, exists, select

from ridgecap.accounts.codes import CODE_LENGTH, CROCKFORD_ALPHABET
from ridgecap.mail.models import OutboxEmail
from ridgecap.members.models import Invite
from ridgecap.resources import Resources
from ridgecap.transactions.transaction import open_transaction

CODE_PATTERN = re.compile(rf"^[{CROCKFORD_ALPHABET}]{{{CODE_LENGTH}}}$", re.MULTILINE)


async def read_latest_code(resources: Resources, recipient: str) -> str:
    query = select(OutboxEmail.text_body).where(OutboxEmail.recipient == recipient)
    async with resources.create_read_session() as session:
        for text_body in await session.scalars(query.order_by(OutboxEmail.created_at.desc())):
            if match := CODE_PATTERN.search(text_body):
                return match.group()
    raise LookupError(f"no e-mail to recipient={recipient} contains a code")


async def discard_stale_emails(resources: Resources) -> None:
    """Keep only the invites that can still be redeemed."""
    is_valid_invite = exists().where(
        Invite.email == OutboxEmail.recipient,
        Invite.created_at == OutboxEmail.created_at,
        Invite.used_at.is_(None),
        Invite.expires_at > resources.clock(),
    )
    async with open_transaction(resources) as session:
        await session.execute(delete(OutboxEmail).where(~is_valid_invite))
