import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import BaseModel, ValidationError

from ridgecap.accounts.access_tokens import ACCESS_TOKEN_LIFETIME, AccessClaims, decode_access_token
from ridgecap.common.errors import ApiError, UnauthorizedError
from ridgecap.live.hub import ChangeHub
from ridgecap.live.subscription import Subscription
from ridgecap.members.models import ALL_ROLES
from ridgecap.resources import AppResources, Resources
from ridgecap.transactions.authorization import open_read_context

router = APIRouter()

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401


class AuthenticationMessage(BaseModel):
    token: str


async def receive_claims(socket: WebSocket, resources: Resources) -> AccessClaims:
    """The token arrives in the first message, because a URL is written to proxy logs."""
    try:
        message = await asyncio.wait_for(socket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        token = AuthenticationMessage.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError):
        raise UnauthorizedError("invalid_token", 'the first message must be {"token": ...}') from None
    return decode_access_token(token, settings=resources.settings, now=resources.clock())


async def send_changes(socket: WebSocket, resources: Resources, claims: AccessClaims) -> None:
    hub: ChangeHub = socket.app.state.change_hub
    async with open_read_context(resources, claims, ALL_ROLES) as context:
        subscription = Subscription(context)
    with hub.add_subscriber(subscription.company_id, subscription.handle_notification):
        while await subscription.has_changes.wait():
            subscription.has_changes.clear()
            events = []
            if subscription.needs_refresh:
                subscription.needs_refresh = False
                # Opening the context raises if the member has been deactivated, which closes the socket.
                async with open_read_context(resources, claims, ALL_ROLES) as context:
                    await subscription.refresh_topics(context)
                    events = await subscription.fetch_new_events(context)
            await socket.send_json({"type": "records_changed"})
            for event in events:
                await socket.send_json(
                    {"type": "event", "event": event.model_dump(mode="json", by_alias=True)}
                )


async def wait_for_disconnect(socket: WebSocket) -> None:
    """Also ends the socket after one token lifetime, so that the client has to authenticate again."""
    try:
        async with asyncio.timeout(ACCESS_TOKEN_LIFETIME.total_seconds()):
            while (await socket.receive())["type"] != "websocket.disconnect":
                pass
    except TimeoutError:
        raise UnauthorizedError("invalid_token", "the socket has outlived its access token") from None
    raise WebSocketDisconnect


@router.websocket("/live")
async def stream_changes(socket: WebSocket, resources: AppResources) -> None:
    await socket.accept()
    try:
        claims = await receive_claims(socket, resources)
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(send_changes(socket, resources, claims))
            tasks.create_task(wait_for_disconnect(socket))
    except* WebSocketDisconnect:
        pass
    except* ApiError:
        with suppress(WebSocketDisconnect):
            await socket.close(UNAUTHORIZED_CLOSE_CODE)
