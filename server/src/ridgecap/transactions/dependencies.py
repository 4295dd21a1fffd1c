"""The permission table as route dependencies: a route's `context` parameter names who may call it."""

from collections.abc import AsyncIterator, Collection
from typing import Annotated

from fastapi import Request, params

from ridgecap.accounts.access_tokens import Claims
from ridgecap.members.models import ALL_ROLES, STAFF_ROLES, Role
from ridgecap.resources import AppResources
from ridgecap.transactions.authorization import open_read_context, open_write_context
from ridgecap.transactions.context import Context, WriteContext
from ridgecap.transactions.idempotency import IdempotencyKeyHeader, identify_request


def allow_read(roles: Collection[Role], *, is_snapshot: bool = False) -> params.Depends:
    async def provide_context(resources: AppResources, claims: Claims) -> AsyncIterator[Context]:
        async with open_read_context(resources, claims, roles, is_snapshot=is_snapshot) as context:
            yield context

    return params.Depends(provide_context, scope="function")


def allow_write(roles: Collection[Role]) -> params.Depends:
    async def provide_context(
        request: Request, resources: AppResources, claims: Claims, key: IdempotencyKeyHeader = None
    ) -> AsyncIterator[WriteContext]:
        identity = identify_request(request, key, await request.body())
        async with open_write_context(resources, claims, roles, identity) as context:
            yield context

    # scope="function" commits before the response is sent, so a failed commit is never reported as success.
    return params.Depends(provide_context, scope="function")


MemberRead = Annotated[Context, allow_read(ALL_ROLES)]
StaffRead = Annotated[Context, allow_read(STAFF_ROLES)]
MemberSnapshot = Annotated[Context, allow_read(ALL_ROLES, is_snapshot=True)]
StaffSnapshot = Annotated[Context, allow_read(STAFF_ROLES, is_snapshot=True)]
CustomerSnapshot = Annotated[Context, allow_read([Role.CUSTOMER], is_snapshot=True)]

MemberWrite = Annotated[WriteContext, allow_write(ALL_ROLES)]
StaffWrite = Annotated[WriteContext, allow_write(STAFF_ROLES)]
AdminWrite = Annotated[WriteContext, allow_write([Role.ADMIN])]
SalesWrite = Annotated[WriteContext, allow_write([Role.ADMIN, Role.SALES])]
SiteWrite = Annotated[WriteContext, allow_write([Role.ADMIN, Role.SUPERVISOR])]
SiteOrCustomerWrite = Annotated[WriteContext, allow_write([Role.ADMIN, Role.SUPERVISOR, Role.CUSTOMER])]
CustomerWrite = Annotated[WriteContext, allow_write([Role.CUSTOMER])]
