import hashlib
from dataclasses import dataclass
from typing import Annotated

from fastapi import Header, Request

from ridgecap.common.errors import RuleError
from ridgecap.transactions.context import WriteContext
from ridgecap.transactions.models import IdempotentRequest

IdempotencyKeyHeader = Annotated[str | None, Header(alias="Idempotency-Key", pattern=r"^[!-~]{1,100}$")]


@dataclass(frozen=True)
class RequestIdentity:
    key: str
    fingerprint: str


class ReplayedRequestError(Exception):
    """Ends a request that has already been applied. Its handler returns `response_body`."""

    def __init__(self, response_body: str) -> None:
        super().__init__("the request has already been applied")
        self.response_body = response_body


def identify_request(request: Request, key: str | None, content: bytes) -> RequestIdentity | None:
    if key is None:
        return None
    request_line = f"{request.method} {request.url.path}\n".encode()
    return RequestIdentity(key, hashlib.sha256(request_line + content).hexdigest())


async def check_for_replay(context: WriteContext, identity: RequestIdentity) -> None:
    previous_request = await context.session.get(IdempotentRequest, (context.actor.id, identity.key))
    if previous_request is None:
        return
    if previous_request.fingerprint != identity.fingerprint:
        message = f"Idempotency-Key {identity.key} was first used with another route or body"
        raise RuleError("idempotency_key_reused", message)
    raise ReplayedRequestError(previous_request.response_body)


def store_response(context: WriteContext, identity: RequestIdentity) -> None:
    context.session.add(
        IdempotentRequest(
            member_id=context.actor.id,
            key=identity.key,
            fingerprint=identity.fingerprint,
            response_body=context.response.model_dump_json(by_alias=True) if context.response else "",
            created_at=context.now,
        )
    )
