"""Replacing a password, with the current one or with an e-mailed code."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.accounts.codes import InvalidCodeError
from ridgecap.accounts.credentials import find_account, lock_account
from ridgecap.accounts.email_codes import (
    CODE_LIFETIME_MINUTES,
    delete_email_codes,
    issue_email_code,
    verify_email_code,
)
from ridgecap.accounts.models import Account, CodePurpose
from ridgecap.accounts.passwords import hash_password
from ridgecap.accounts.revocation import end_account_sessions
from ridgecap.accounts.schemas import PasswordReset
from ridgecap.mail.outbox import enqueue_email
from ridgecap.resources import Resources
from ridgecap.transactions.transaction import open_transaction


async def send_reset_code(resources: Resources, email: str) -> None:
    """Run the same statements with and without an account, so that the response time reveals nothing."""
    account = await find_account(resources, email)
    async with open_transaction(resources) as session:
        code = await issue_email_code(resources, session, CodePurpose.RESET, email=email)
        enqueue_email(
            session,
            recipient=email,
            subject="Reset your Ridgecap password",
            template_name="reset_code" if account else "reset_without_account",
            variables={"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES},
            now=resources.clock(),
        )


async def reset_password(resources: Resources, body: PasswordReset) -> Account:
    # Verified before the hash as well, so that a wrong code costs no CPU time.
    async with resources.create_read_session() as session:
        await verify_email_code(resources, session, CodePurpose.RESET, email=body.email, code=body.code)
    password_hash = await hash_password(body.password)
    async with open_transaction(resources) as session:
        query = select(Account).where(Account.email == body.email)
        account = await session.scalar(query.with_for_update(key_share=True))
        if account is None:
            raise InvalidCodeError
        await verify_email_code(resources, session, CodePurpose.RESET, email=body.email, code=body.code)
        await replace_password(session, account, password_hash, resources.clock(), current_session_id=None)
        return account


async def change_password(
    resources: Resources, account: Account, new_password: str, *, current_session_id: UUID
) -> None:
    password_hash = await hash_password(new_password)
    async with open_transaction(resources) as session:
        locked_account = await lock_account(session, account)
        await replace_password(
            session, locked_account, password_hash, resources.clock(), current_session_id=current_session_id
        )


async def replace_password(
    session: AsyncSession,
    account: Account,
    password_hash: str,
    now: datetime,
    *,
    current_session_id: UUID | None,
) -> None:
    account.password_hash = password_hash
    await delete_email_codes(session, account.email)
    await end_account_sessions(session, account.id, excluded_session_id=current_session_id)
    enqueue_email(
        session,
        recipient=account.email,
        subject="Your Ridgecap password was changed",
        template_name="password_changed",
        variables={},
        now=now,
    )
