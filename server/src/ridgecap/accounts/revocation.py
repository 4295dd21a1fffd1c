"""Ending login sessions. Their tokens are refused from the next request, and their sockets close."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.accounts.identity import list_active_memberships
from ridgecap.accounts.login_sessions import select_stored_token
from ridgecap.accounts.models import LoginSession, RefreshToken
from ridgecap.live.topics import NOTIFY_CHANNEL, build_notification
from ridgecap.resources import Resources
from ridgecap.transactions.transaction import open_transaction


async def end_login_session(resources: Resources, refresh_token: str) -> None:
    login_session_ids = select_stored_token(refresh_token).with_only_columns(RefreshToken.login_session_id)
    statement = delete(LoginSession).where(LoginSession.id.in_(login_session_ids))
    async with open_transaction(resources) as session:
        if account_id := await session.scalar(statement.returning(LoginSession.account_id)):
            await signal_sockets(session, account_id)


async def end_account_sessions(
    session: AsyncSession, account_id: UUID, *, excluded_session_id: UUID | None
) -> None:
    await session.execute(
        delete(LoginSession).where(
            LoginSession.account_id == account_id, LoginSession.id.is_distinct_from(excluded_session_id)
        )
    )
    await signal_sockets(session, account_id)


async def signal_sockets(session: AsyncSession, account_id: UUID) -> None:
    """A socket authorizes its token again whenever its member is the topic of a notification."""
    for membership in await list_active_memberships(session, account_id):
        notification = build_notification(membership.company_id, {membership.member_id})
        await session.execute(select(func.pg_notify(NOTIFY_CHANNEL, notification.model_dump_json())))
