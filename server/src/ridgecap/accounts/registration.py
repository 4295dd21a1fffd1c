"""Registering in order to set up a company. An existing account takes the same steps with its password."""

from ridgecap.accounts.credentials import authenticate_or_build_account, lock_or_add_account
from ridgecap.accounts.email_codes import CODE_LIFETIME_MINUTES, issue_email_code, verify_email_code
from ridgecap.accounts.login_sessions import start_login_session
from ridgecap.accounts.models import CodePurpose
from ridgecap.accounts.schemas import AccountRegister, Session
from ridgecap.mail.outbox import enqueue_email
from ridgecap.resources import Resources
from ridgecap.transactions.transaction import open_transaction

PURPOSE = CodePurpose.REGISTRATION


async def send_registration_code(resources: Resources, email: str) -> None:
    async with open_transaction(resources) as session:
        code = await issue_email_code(resources, session, PURPOSE, email=email)
        enqueue_email(
            session,
            recipient=email,
            subject="Your Ridgecap confirmation code",
            template_name="registration_code",
            variables={"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES},
            now=resources.clock(),
        )


async def register_account(resources: Resources, body: AccountRegister) -> Session:
    # Verified before the password, so that a caller without the code learns nothing about the account.
    async with resources.create_read_session() as session:
        await verify_email_code(resources, session, PURPOSE, email=body.email, code=body.code)
    account = await authenticate_or_build_account(
        resources, email=body.email, name=body.name, password=body.password
    )
    async with open_transaction(resources) as session:
        email_code = await verify_email_code(resources, session, PURPOSE, email=body.email, code=body.code)
        await session.delete(email_code)
        await lock_or_add_account(session, account)
        return await start_login_session(resources, session, account_id=account.id, member_id=None)
