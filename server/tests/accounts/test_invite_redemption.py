import asyncio

import pytest

from tests.accounts.support import build_auth_headers, invite_staff, log_in, redeem_invite
from tests.support.responses import get_error


@pytest.fixture
async def code(resources, admin_client, email):
    return await invite_staff(resources, admin_client, email, name="Noah Clarke", role="supervisor")


async def test_redeeming_creates_the_invited_member(client, email, code):
    session = (await redeem_invite(client, email, code)).json()

    path = f"/members/{session['membership']['memberId']}"
    member = (await client.get(path, headers=build_auth_headers(session))).json()

    assert (member["name"], member["role"], member["email"]) == ("Noah Clarke", "supervisor", email)


async def test_redemption_reaches_the_staff_pull(client, admin_client, email, code):
    cursor = (await admin_client.get("/sync")).json()["cursor"]

    await redeem_invite(client, email, code)

    records = (await admin_client.get("/sync", params={"cursor": cursor})).json()["records"]
    assert [member["email"] for member in records["member"]] == [email]
    assert [invite["usedAt"] for invite in records["invite"]] == ["2027-03-01T00:00:00.000000Z"]


async def test_emails_that_differ_in_case_are_one_member(client, resources, admin_client):
    code = await invite_staff(resources, admin_client, "Invited.Owner@Example.com")
    await redeem_invite(client, "INVITED.OWNER@example.com", code)

    response = await log_in(client, "invited.owner@example.com")

    assert len(response.json()["memberships"]) == 1


async def test_invite_without_a_name_uses_the_local_part(client, resources, admin_client):
    code = await invite_staff(resources, admin_client, "unnamed.invitee@example.com")

    response = await redeem_invite(client, "unnamed.invitee@example.com", code)

    assert response.json()["account"]["name"] == "unnamed.invitee"


async def test_code_is_accepted_as_typed(client, email, code):
    typed_code = f" {code[:4]} - {code[4:]} ".lower().replace("0", "o").replace("1", "l")

    assert (await redeem_invite(client, email, typed_code)).status_code == 200


async def test_wrong_code_is_reported_at_its_field(client, email, code):
    response = await redeem_invite(client, email, "00000000")

    assert (response.status_code, response.json()["fields"]) == (422, {"code": "invalid_code"})


async def test_code_is_bound_to_its_email(client, code):
    assert get_error(await redeem_invite(client, "another@example.com", code)) == (422, "invalid_code")


async def test_invite_works_once_under_concurrent_requests(client, email, code):
    responses = await asyncio.gather(redeem_invite(client, email, code), redeem_invite(client, email, code))

    assert sorted(map(get_error, responses)) == [(200, None), (422, "invalid_code")]


async def test_invite_is_valid_until_7_days_have_passed(client, clock, email, code):
    clock.advance_time(days=7, seconds=-1)

    assert (await redeem_invite(client, email, code)).status_code == 200


async def test_expired_invite_answers_410(client, clock, email, code):
    clock.advance_time(days=7)

    assert get_error(await redeem_invite(client, email, code)) == (410, "invite_expired")


async def test_existing_account_is_bound_to_the_inviting_company(client, second_member, email, code):
    session = (await redeem_invite(client, email, code)).json()

    assert (session["membership"]["companyName"], len(session["memberships"])) == ("Banksia Homes", 2)


async def test_existing_account_requires_its_password(client, account, email, code):
    response = await redeem_invite(client, email, code, "another password")

    assert get_error(response) == (401, "invalid_credentials")


async def test_wrong_password_changes_neither_password_nor_invite(client, account, email, code):
    await redeem_invite(client, email, code, "another password")

    assert (await redeem_invite(client, email, code)).status_code == 200
