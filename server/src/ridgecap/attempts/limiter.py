"""Limits by e-mail and by client address. They never read an account, so they reveal none."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from enum import StrEnum, auto
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request

from ridgecap.attempts.counters import (
    CODE_EMAIL_WINDOW,
    FAILURE_WINDOW,
    AttemptLimit,
    decrement_counter,
    delete_counter,
    hash_key,
    increment_counter,
)
from ridgecap.resources import AppResources, Resources
from ridgecap.transactions.transaction import open_transaction


class Action(StrEnum):
    LOG_IN = auto()
    # Separate from LOG_IN, so that an anonymous caller cannot block a signed-in one.
    CONFIRM_PASSWORD = auto()
    REDEEM_INVITE = auto()
    REGISTER = auto()
    RESET_PASSWORD = auto()
    SEND_CODE = auto()


def normalize_client_address(host: str) -> str:
    """Reduce an IPv6 address to its /64 network, all of which belongs to one subscriber."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


class AttemptLimiter:
    def __init__(self, resources: Resources, client_address: str) -> None:
        self.resources = resources
        self.settings = resources.settings
        self.client_address = client_address

    @asynccontextmanager
    async def limit_failures(self, action: Action, email: str) -> AsyncIterator[None]:
        """Count before the block and refund if it succeeds, so that parallel guesses cannot pass a limit."""
        address_key, email_key = self.hash_keys(action, email)
        limits = [
            AttemptLimit(address_key, self.settings.max_failures_per_address, FAILURE_WINDOW),
            AttemptLimit(email_key, self.settings.max_failures_per_email, FAILURE_WINDOW),
        ]
        await self.increment_counters(limits)
        yield
        async with open_transaction(self.resources) as session:
            for limit in limits:
                await decrement_counter(session, limit.key_hash)

    async def count_code_email(self, email: str) -> None:
        address_key, email_key = self.hash_keys(Action.SEND_CODE, email)
        await self.increment_counters(
            [
                AttemptLimit(address_key, self.settings.max_codes_per_address, CODE_EMAIL_WINDOW),
                AttemptLimit(email_key, self.settings.max_codes_per_email, CODE_EMAIL_WINDOW),
            ]
        )

    async def clear_email_failures(self, action: Action, email: str) -> None:
        _, email_key = self.hash_keys(action, email)
        async with open_transaction(self.resources) as session:
            await delete_counter(session, email_key)

    def hash_keys(self, action: Action, email: str) -> tuple[str, str]:
        return (
            hash_key(f"{action}:address:{self.client_address}", self.settings),
            hash_key(f"{action}:email:{email}", self.settings),
        )

    async def increment_counters(self, limits: list[AttemptLimit]) -> None:
        # Every transaction locks the address's row before the e-mail's, so no two deadlock.
        async with open_transaction(self.resources) as session:
            for limit in limits:
                await increment_counter(session, limit, self.resources.clock())


async def create_limiter(request: Request, resources: AppResources) -> AttemptLimiter:
    # uvicorn has applied X-Forwarded-For, if the peer is listed in FORWARDED_ALLOW_IPS.
    return AttemptLimiter(resources, normalize_client_address(request.client.host if request.client else ""))


Limiter = Annotated[AttemptLimiter, Depends(create_limiter)]
