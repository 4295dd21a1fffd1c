"""Codes that prove control of an e-mail address."""

from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.accounts.codes import InvalidCodeError, generate_code, hash_code
from ridgecap.accounts.models import CodePurpose, EmailCode
from ridgecap.resources import Resources

CODE_LIFETIME_MINUTES = 30


async def issue_email_code(
    resources: Resources, session: AsyncSession, purpose: CodePurpose, *, email: str
) -> str:
    """Return a new code, which replaces any earlier one for `email` and `purpose`."""
    code = generate_code()
    values = {
        "code_hash": hash_code(code, email=email, settings=resources.settings),
        "expires_at": resources.clock() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.execute(
        insert(EmailCode)
        .values(email=email, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=[EmailCode.email, EmailCode.purpose], set_=values)
    )
    return code


async def verify_email_code(
    resources: Resources, session: AsyncSession, purpose: CodePurpose, *, email: str, code: str
) -> EmailCode:
    """Return the row of an unexpired `code`, locked until the end of the transaction."""
    query = select(EmailCode).where(
        EmailCode.email == email,
        EmailCode.purpose == purpose,
        EmailCode.code_hash == hash_code(code, email=email, settings=resources.settings),
        EmailCode.expires_at > resources.clock(),
    )
    email_code = await session.scalar(query.with_for_update())
    if email_code is None:
        raise InvalidCodeError
    return email_code


async def delete_email_codes(session: AsyncSession, email: str) -> None:
    await session.execute(delete(EmailCode).where(EmailCode.email == email))
