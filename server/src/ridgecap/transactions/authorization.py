"""Opening a database context for the member that an access token names."""

from collections.abc import AsyncIterator, Collection
from contextlib import asynccontextmanager

from sqlalchemy import Select, bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.accounts.access_tokens import AccessClaims
from ridgecap.accounts.models import LoginSession
from ridgecap.common.errors import ForbiddenError, UnauthorizedError
from ridgecap.companies.models import Company
from ridgecap.members.models import Member, Role
from ridgecap.resources import Resources
from ridgecap.transactions.context import Context, WriteContext
from ridgecap.transactions.idempotency import RequestIdentity, check_for_replay, store_response
from ridgecap.transactions.transaction import open_transaction

ACTOR_QUERY = (
    select(Member, Company)
    .join(Company)
    .where(Member.id == bindparam("member_id"))
    .where(exists().where(LoginSession.id == bindparam("login_session_id")))
)
# PostgreSQL re-reads only locked rows after a lock wait, so the member is locked too: a write that
# waited behind the member's deactivation then sees it.
LOCKING_ACTOR_QUERY = ACTOR_QUERY.with_for_update(of=[Company, Member], key_share=True)


async def authorize_actor(
    session: AsyncSession, query: Select[Member, Company], claims: AccessClaims, roles: Collection[Role]
) -> tuple[Member, Company]:
    """Read the login session, `active` and `role`, so that a change applies to tokens already issued."""
    if claims.member_id is None:
        raise ForbiddenError("the access token is not bound to a company")
    parameters = {"member_id": claims.member_id, "login_session_id": claims.login_session_id}
    row = (await session.execute(query, parameters)).one_or_none()
    if row is None:
        raise UnauthorizedError("invalid_token", f"login session {claims.login_session_id} has ended")
    actor, company = row
    if not actor.active:
        raise UnauthorizedError("member_deactivated", f"member {actor.id} has active=false")
    if actor.role not in roles:
        raise ForbiddenError(f"the route requires a role in [{', '.join(roles)}], got role={actor.role}")
    return actor, company


@asynccontextmanager
async def open_read_context(
    resources: Resources, claims: AccessClaims, roles: Collection[Role], *, is_snapshot: bool = False
) -> AsyncIterator[Context]:
    create_session = resources.create_snapshot_session if is_snapshot else resources.create_read_session
    async with resources.connection_queue.reserve_connection(), create_session() as session:
        actor, company = await authorize_actor(session, ACTOR_QUERY, claims, roles)
        yield Context(session, resources.settings, company, actor, resources.clock())
        if is_snapshot:
            # The transaction is read-only. A rollback would make psycopg discard its prepared statements.
            await session.commit()


@asynccontextmanager
async def open_write_context(
    resources: Resources, claims: AccessClaims, roles: Collection[Role], identity: RequestIdentity | None
) -> AsyncIterator[WriteContext]:
    async with open_transaction(resources) as session:
        actor, company = await authorize_actor(session, LOCKING_ACTOR_QUERY, claims, roles)
        # The clock is read under the lock, so a company's timestamps follow its commit order.
        context = WriteContext(session, resources.settings, company, actor, resources.clock())
        if identity:
            await check_for_replay(context, identity)
        yield context
        if identity:
            await store_response(context, identity)
