import threading
from unittest.mock import patch

import pytest

from ridgecap.accounts.passwords import PASSWORD_CONTEXT
from tests.accounts.support import build_auth_headers, log_in
from tests.support.responses import get_error


async def test_only_membership_binds_the_tokens(client, member):
    session = (await log_in(client, member.email)).json()

    response = await client.get("/auth/me", headers=build_auth_headers(session))

    assert response.json()["membership"] == {
        "memberId": str(member.id),
        "companyId": str(member.company_id),
        "companyName": "Banksia Homes",
        "role": "sales",
    }


async def test_account_without_a_company_signs_in_unbound(client, account):
    response = await log_in(client, account.email)

    assert response.json()["membership"] is None


async def test_several_memberships_are_listed_and_none_is_bound(client, member, second_member):
    session = (await log_in(client, member.email)).json()

    assert session["membership"] is None
    assert [item["companyName"] for item in session["memberships"]] == ["Banksia Homes", "Wattle Homes"]


async def test_deactivated_membership_is_not_counted(client, factory, member, second_member):
    await factory.update_row(member, active=False)

    response = await log_in(client, member.email)

    assert response.json()["membership"]["companyName"] == "Wattle Homes"


async def test_email_is_trimmed_and_compared_without_case(client, account):
    assert (await log_in(client, f" {account.email.upper()} ")).status_code == 200


@pytest.mark.parametrize("password", ["another password", "short", ""])
async def test_wrong_password_is_refused(client, account, password):
    assert get_error(await log_in(client, account.email, password)) == (401, "invalid_credentials")


async def test_unknown_email_gets_the_answer_of_a_wrong_password(client, account):
    wrong_password_response = await log_in(client, account.email, "another password")

    response = await log_in(client, "unknown@example.com")

    assert (response.status_code, response.json()) == (401, wrong_password_response.json())


async def test_unknown_email_costs_one_hash(client):
    with patch.object(PASSWORD_CONTEXT, "dummy_verify") as dummy_verify:
        await log_in(client, "unknown@example.com")

    assert dummy_verify.call_count == 1


async def test_hash_runs_off_the_event_loop_with_no_connection_held(client, resources, account):
    observations = []

    def record_state(*_arguments):
        observations.append(
            (threading.current_thread() is threading.main_thread(), resources.engine.pool.checkedout())
        )

    with patch.object(PASSWORD_CONTEXT, "verify", record_state):
        await log_in(client, account.email)

    assert observations == [(False, 0)]


async def test_deactivated_member_is_refused(client, factory, member):
    await factory.update_row(member, active=False)

    assert get_error(await log_in(client, member.email)) == (401, "member_deactivated")


async def test_wrong_password_does_not_reveal_deactivation(client, factory, member):
    await factory.update_row(member, active=False)

    assert get_error(await log_in(client, member.email, "another password")) == (401, "invalid_credentials")


async def test_password_with_a_lone_surrogate_is_reported_at_its_field(client):
    content = b'{"email": "a@example.com", "password": "password\\ud83d"}'

    response = await client.post("/auth/login", content=content, headers={"Content-Type": "application/json"})

    assert response.json()["fields"] == {"password": "string_unicode"}
