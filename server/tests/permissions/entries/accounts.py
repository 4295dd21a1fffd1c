from ridgecap.accounts.credentials import find_account
from ridgecap.accounts.password_changes import send_reset_code
from ridgecap.accounts.registration import send_registration_code
from ridgecap.members.models import Role
from tests.accounts.support import PASSWORD, create_session
from tests.mail.support import pop_code
from tests.permissions.entries.callers import insert_account
from tests.permissions.entries.members import INVITE_CODE
from tests.permissions.entry import Entry
from tests.permissions.table import ACCOUNTS, PUBLIC, READ_IDENTITY

CREDENTIALS = {"email": "{account.email}", "password": PASSWORD}

ENTRIES = [
    Entry("POST /auth/register/code", PUBLIC, json={"email": "{account.email}"}),
    Entry("POST /auth/register", PUBLIC, json=CREDENTIALS | {"code": "{registration_code}", "name": "Amara"}),
    Entry("POST /auth/login", PUBLIC, json=CREDENTIALS),
    Entry(
        "POST /auth/invite/redeem",
        PUBLIC,
        json={"email": "{invite.email}", "code": INVITE_CODE, "password": PASSWORD},
    ),
    Entry("POST /auth/reset-password/code", PUBLIC, json={"email": "{account.email}"}),
    Entry("POST /auth/reset-password", PUBLIC, json=CREDENTIALS | {"code": "{reset_code}"}),
    Entry("POST /auth/refresh", PUBLIC, json={"refreshToken": "{refresh_token}"}),
    Entry("POST /auth/logout", PUBLIC, json={"refreshToken": "{refresh_token}"}),
    Entry(
        "POST /auth/change-password", ACCOUNTS, json={"currentPassword": PASSWORD, "newPassword": "x" * 12}
    ),
    Entry("POST /auth/delete-account", ACCOUNTS, json={"currentPassword": PASSWORD}),
    Entry("POST /auth/select-company", ACCOUNTS, json={"companyId": "{second_membership.company_id}"}),
    Entry("GET /auth/me", READ_IDENTITY),
]


async def create_account(factory):
    return await insert_account(factory)


async def create_registration_code(resources, account):
    await send_registration_code(resources, account.email)
    return await pop_code(resources, account.email)


async def create_reset_code(resources, account):
    await send_reset_code(resources, account.email)
    return await pop_code(resources, account.email)


async def create_refresh_token(resources, account):
    return (await create_session(resources, account))["refreshToken"]


async def create_second_membership(factory, resources, caller):
    account = await find_account(resources, caller.email)
    return await factory.create_member(await factory.create_company(), Role.SALES, account)
