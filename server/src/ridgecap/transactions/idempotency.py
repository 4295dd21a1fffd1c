import hashlib
from dataclasses import dataclass
from typing import Annotated

from fastapi import Header, Request
from sqlalchemy import bindparam, insert, select

from ridgecap.common.errors import RuleError
from ridgecap.transactions.context import WriteContext
from ridgecap.transactions.models import IdempotentRequest

IdempotencyKeyHeader = Annotated[str | None, Header(alias="Idempotency-Key", pattern=r"^[!-~]{1,100}$")]

# Every write runs both, so they are built once and bypass the ORM.
REQUEST_QUERY = select(IdempotentRequest.fingerprint, IdempotentRequest.response_body).where(
    IdempotentRequest.member_id == bindparam("member_id"), IdempotentRequest.key == bindparam("key")
)
INSERT_REQUEST_STATEMENT = insert(IdempotentRequest)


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
    """A separate statement: the one that takes the company lock has a snapshot from before its wait."""
    connection = await context.session.connection()
    result = await connection.execute(REQUEST_QUERY, {"member_id": context.actor.id, "key": identity.key})
    previous_request = result.one_or_none()
    if previous_request is None:
        return
    if previous_request.fingerprint != identity.fingerprint:
        message = f"Idempotency-Key {identity.key} was first used with another route or body"
        raise RuleError("idempotency_key_reused", message)
    raise ReplayedRequestError(previous_request.response_body)


async def store_response(context: WriteContext, identity: RequestIdentity) -> None:
    values = {
        "member_id": context.actor.id,
        "key": identity.key,
        "fingerprint": identity.fingerprint,
        "response_body": context.response.model_dump_json(by_alias=True) if context.response else "",
        "created_at": context.now,
    }
    connection = await context.session.connection()
    await connection.execute(INSERT_REQUEST_STATEMENT, values)
