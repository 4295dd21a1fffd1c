from ridgecap.accounts.login_sessions import start_login_session
from ridgecap.transactions.transaction import open_transaction
from tests.mail.support import pop_code

PASSWORD = "correct horse battery"
NEW_PASSWORD = "a different password"


async def create_session(resources, account, member=None):
    """Return the JSON body that a sign-in returns."""
    async with open_transaction(resources) as session:
        member_id = member.id if member else None
        result = await start_login_session(resources, session, account_id=account.id, member_id=member_id)
    return result.model_dump(mode="json", by_alias=True)


def build_auth_headers(session):
    return {"Authorization": f"Bearer {session['accessToken']}"}


async def invite_staff(resources, admin_client, email, **overrides):
    """Return the code that the invite e-mails."""
    await admin_client.post("/invites", json={"email": email, "role": "sales"} | overrides)
    return await pop_code(resources, email.lower())


async def redeem_invite(client, email, code, password=PASSWORD):
    return await client.post("/auth/invite/redeem", json={"email": email, "code": code, "password": password})


async def log_in(client, email, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def refresh_session(client, session):
    return await client.post("/auth/refresh", json={"refreshToken": session["refreshToken"]})


async def log_out(client, session):
    return await client.post("/auth/logout", json={"refreshToken": session["refreshToken"]})


async def request_reset_code(resources, client, email):
    await client.post("/auth/reset-password/code", json={"email": email})
    return await pop_code(resources, email)


async def reset_password(client, email, code):
    return await client.post(
        "/auth/reset-password", json={"email": email, "code": code, "password": NEW_PASSWORD}
    )


async def change_password(client, session, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await client.post("/auth/change-password", json=body, headers=build_auth_headers(session))


async def delete_account(client, session, current_password=PASSWORD):
    body = {"currentPassword": current_password}
    return await client.post("/auth/delete-account", json=body, headers=build_auth_headers(session))


async def get_company(client, session):
    return await client.get("/company", headers=build_auth_headers(session))
