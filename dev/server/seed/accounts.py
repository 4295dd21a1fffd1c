import json
import secrets

from dev.server.databases import PROJECT_DIRECTORY
from dev.server.seed.context import ApiClient, JsonObject, SeedContext
from dev.server.seed.outbox import read_latest_code
from dev.server.seed.timeline import Process
from ridgecap.accounts.access_tokens import decode_access_token

CUSTOMER_FIRST_UNREAD_DAY = -13
DEMO_ACCOUNTS: list[dict[str, str]] = json.loads(
    (PROJECT_DIRECTORY / "dev" / "demo-accounts.json").read_bytes()
)


def choose_password(email: str) -> str:
    """An account that is not in demo-accounts.json gets a random password, so it is not a login."""
    passwords = {account["email"]: account["password"] for account in DEMO_ACCOUNTS}
    return passwords.get(email) or secrets.token_urlsafe()


def create_session_client(context: SeedContext, session: JsonObject) -> ApiClient:
    resources = context.resources
    claims = decode_access_token(session["accessToken"], settings=resources.settings, now=resources.clock())
    return context.create_client(claims)


async def build_credentials(context: SeedContext, email: str) -> JsonObject:
    code = await read_latest_code(context.resources, email)
    return {"email": email, "code": code, "password": choose_password(email)}


async def register_account(context: SeedContext, *, email: str, name: str) -> ApiClient:
    client = context.create_client()
    await client.send_request("POST", "/auth/register/code", {"email": email})
    credentials = await build_credentials(context, email)
    session = await client.send_request("POST", "/auth/register", {**credentials, "name": name})
    return create_session_client(context, session)


async def redeem_invite(context: SeedContext, email: str) -> ApiClient:
    credentials = await build_credentials(context, email)
    session = await context.create_client().send_request("POST", "/auth/invite/redeem", credentials)
    return create_session_client(context, session)


async def simulate_reading_updates(context: SeedContext, member: ApiClient, day: int) -> Process:
    """Leave only the events from `day` onwards unread."""
    yield context.timeline.to_time(day, 6)
    await member.send_request("POST", "/updates/read", {"readAt": context.timeline.get_time()})
