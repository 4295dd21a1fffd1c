from fastapi import APIRouter

from ridgecap.accounts.access_tokens import Claims
from ridgecap.push import service
from ridgecap.push.schemas import PushTokenRegister, PushTokenValue
from ridgecap.transactions.dependencies import MemberWrite

router = APIRouter(tags=["push"])


@router.put("/push-tokens", status_code=204)
async def register_push_token(context: MemberWrite, claims: Claims, body: PushTokenRegister) -> None:
    await service.register_push_token(context, body, claims.login_session_id)


@router.delete("/push-tokens/{token}", status_code=204)
async def delete_push_token(context: MemberWrite, token: PushTokenValue) -> None:
    await service.delete_push_token(context, token)
