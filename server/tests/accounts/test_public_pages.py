import pytest

from ridgecap.members.models import Role
from tests.accounts.support import PASSWORD, log_in
from tests.mail.support import extract_code, pop_emails
from tests.support.responses import get_error


async def submit_deletion_form(client, email, password=PASSWORD):
    return await client.post("/account-deletion", data={"email": email, "password": password})


@pytest.mark.parametrize(
    ("path", "heading"),
    [
        ("/privacy", "Your privacy"),
        ("/account-deletion", "Delete your account"),
        ("/invite", "You're invited"),
    ],
)
async def test_page_needs_no_token(client, path, heading):
    assert f"<h1>{heading}</h1>" in (await client.get(path)).text


async def test_invite_link_has_the_code_and_email_in_its_fragment(admin_client, resources):
    await admin_client.post("/invites", json={"email": "dana+link@example.com", "role": "sales"})

    [message] = await pop_emails(resources, "dana+link@example.com")

    code = extract_code(message.text_body)
    assert f"https://api.example.com/invite#code={code}&email=dana%2Blink%40example.com" in message.text_body


async def test_form_deletes_the_account_of_a_deactivated_member(client, factory, email, member):
    await factory.update_row(member, active=False)

    await submit_deletion_form(client, email.upper())

    assert get_error(await log_in(client, email)) == (401, "invalid_credentials")


@pytest.mark.parametrize("password", ["incorrect", "", "x" * 201])
async def test_form_refuses_a_wrong_password(client, account, password):
    response = await submit_deletion_form(client, account.email, password)

    assert "That e-mail and password don&#39;t match." in response.text


async def test_form_tells_the_last_admin_to_appoint_another(client, factory, company, account, sales):
    await factory.create_member(company, Role.ADMIN, account)

    assert "make someone else an admin first" in (await submit_deletion_form(client, account.email)).text


async def test_form_shares_the_sign_in_limit(client, account):
    for _ in range(10):
        await log_in(client, account.email, "incorrect")

    assert (await submit_deletion_form(client, account.email)).status_code == 429


async def test_form_escapes_the_typed_email(client):
    assert 'value="&#34;&gt;&lt;b&gt;"' in (await submit_deletion_form(client, '"><b>')).text
