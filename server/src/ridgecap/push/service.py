from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from ridgecap.push.models import PushToken
from ridgecap.push.schemas import PushTokenRegister
from ridgecap.transactions.context import WriteContext


async def register_push_token(context: WriteContext, body: PushTokenRegister, login_session_id: UUID) -> None:
    values = {
        "company_id": context.company.id,
        "member_id": context.actor.id,
        "login_session_id": login_session_id,
        "platform": body.platform,
    }
    await context.session.execute(
        insert(PushToken)
        .values(token=body.token, **values)
        .on_conflict_do_update(index_elements=[PushToken.token], set_=values)
    )


async def delete_push_token(context: WriteContext, token: str) -> None:
    """Do nothing if `token` is unknown or has moved to another member."""
    await context.session.execute(
        delete(PushToken).where(PushToken.token == token, PushToken.member_id == context.actor.id)
    )
