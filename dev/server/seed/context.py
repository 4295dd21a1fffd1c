from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass, field
from typing import Any

from fastapi.encoders import jsonable_encoder
from httpx import AsyncClient, Response

from dev.server.seed.specs import JobSpec
from dev.server.seed.timeline import Timeline
from ridgecap.accounts.access_tokens import AccessClaims, encode_access_token
from ridgecap.members.models import ALL_ROLES
from ridgecap.resources import Resources
from ridgecap.transactions.authorization import open_write_context
from ridgecap.transactions.context import WriteContext

JsonObject = dict[str, Any]


@dataclass(frozen=True)
class ApiClient:
    """Calls the API as one account, or anonymously if `claims` is None."""

    http_client: AsyncClient
    resources: Resources
    claims: AccessClaims | None

    @property
    def member_id(self) -> str | None:
        return str(self.claims.member_id) if self.claims else None

    async def send_request(self, method: str, path: str, body: JsonObject | None = None) -> JsonObject:
        response = await self.http_client.request(
            method, path, json=jsonable_encoder(body), headers=self.build_headers()
        )
        return parse_response(response)

    async def list_records(self, path: str) -> list[JsonObject]:
        return list((await self.send_request("GET", path))["items"])

    async def upload_image(self, content: bytes) -> str:
        response = await self.http_client.post(
            "/files", files={"file": content}, headers=self.build_headers()
        )
        return str(parse_response(response)["path"])

    async def upload_document(self, content: bytes) -> str:
        response = await self.http_client.post(
            "/document-files", content=content, headers=self.build_headers()
        )
        return str(parse_response(response)["path"])

    def open_batch(self) -> AbstractAsyncContextManager[WriteContext]:
        """Open one context for repeated service calls, which is faster than a request for each."""
        if self.claims is None:
            raise ValueError("an anonymous client has no write context")
        return open_write_context(self.resources, self.claims, ALL_ROLES, None)

    def build_headers(self) -> dict[str, str]:
        if self.claims is None:
            return {}
        # The clock can advance by months between two requests, which outlasts even a refresh token.
        token = encode_access_token(self.claims, settings=self.resources.settings, now=self.resources.clock())
        return {"Authorization": f"Bearer {token}"}


def parse_response(response: Response) -> JsonObject:
    if response.is_error:
        request = response.request
        raise RuntimeError(
            f"{request.method} {request.url.path} returned {response.status_code}: {response.text}"
        )
    return dict(response.json()) if response.content else {}


@dataclass(frozen=True)
class SeedContext:
    http_client: AsyncClient
    resources: Resources
    timeline: Timeline
    # Keyed by `StaffSpec.key`.
    staff: dict[str, ApiClient] = field(default_factory=dict)
    # Keyed by e-mail.
    customers: dict[str, ApiClient] = field(default_factory=dict)
    # Keyed by (category name, option name).
    options: dict[tuple[str, str], JsonObject] = field(default_factory=dict)

    def create_client(self, claims: AccessClaims | None = None) -> ApiClient:
        return ApiClient(self.http_client, self.resources, claims)


@dataclass(frozen=True)
class SeededJob:
    id: str
    spec: JobSpec
    customer_name: str
    customer: ApiClient
    supervisor: ApiClient
    joint_owner: ApiClient | None = None
