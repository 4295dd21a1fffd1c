import asyncio

import pytest

from ridgecap.members.models import Role
from tests.accounts.support import (
    create_session,
    delete_account,
    invite_staff,
    log_in,
    redeem_invite,
    refresh_session,
)
from tests.mail.support import pop_emails
from tests.support.factory import generate_email
from tests.support.responses import get_error


@pytest.fixture
async def admin_session(resources, factory, company, account):
    return await create_session(resources, account, await factory.create_member(company, Role.ADMIN, account))


@pytest.fixture
async def customer(factory, company, account):
    return await factory.create_member(company, Role.CUSTOMER, account, phone="+61412345678")


@pytest.fixture
async def customer_session(resources, account, customer):
    return await create_session(resources, account, customer)


async def test_deleted_account_cannot_sign_in(client, email, session):
    await delete_account(client, session)

    assert get_error(await log_in(client, email)) == (401, "invalid_credentials")


async def test_refresh_reports_the_deletion(client, session):
    await delete_account(client, session)

    assert get_error(await refresh_session(client, session)) == (401, "account_deleted")


async def test_wrong_password_is_refused(client, session):
    assert get_error(await delete_account(client, session, "incorrect")) == (422, "wrong_password")


async def test_account_without_a_company_can_be_deleted(client, resources, account):
    response = await delete_account(client, await create_session(resources, account))

    assert response.status_code == 204


async def test_staff_phones_receive_the_member_without_personal_details(
    client, admin_client, customer_session
):
    cursor = (await admin_client.get("/sync")).json()["cursor"]

    await delete_account(client, customer_session)

    [record] = (await admin_client.get("/sync", params={"cursor": cursor})).json()["records"]["member"]
    assert [record[name] for name in ("name", "email", "phone", "active")] == [
        "Former customer",
        "",
        None,
        False,
    ]


async def test_every_membership_is_anonymized(client, create_client, factory, session, account):
    other_company = await factory.create_company()
    other_member = await factory.create_member(other_company, Role.SUPERVISOR, account)
    other_admin_client = create_client(await factory.create_member(other_company, Role.ADMIN))

    await delete_account(client, session)

    response = await other_admin_client.get(f"/members/{other_member.id}")
    assert response.json()["name"] == "Former staff member"


async def test_accepted_quote_stays(client, admin_client, job, customer_session):
    await delete_account(client, customer_session)

    quote = (await admin_client.get(f"/quotes/{job.quote_id}")).json()

    assert (quote["status"], quote["snapshot"]["customerName"]) == ("accepted", "Test Buyer")


async def test_quote_cannot_be_sent_to_a_deleted_customer(
    client, factory, sales_client, lead, customer, customer_session
):
    sent_quote = await factory.create_sent_quote(lead, customer)
    draft = await factory.create_quote(lead, number=sent_quote.number, version=2)
    await delete_account(client, customer_session)

    response = await sales_client.post(f"/quotes/{draft.id}/send", json={})

    assert get_error(response) == (422, "customer_deleted")


async def test_redeemed_invite_is_deleted(client, resources, admin_client, email):
    session = (await redeem_invite(client, email, await invite_staff(resources, admin_client, email))).json()

    await delete_account(client, session)

    assert (await admin_client.get("/invites")).json()["items"] == []


async def test_same_email_can_be_invited_again(client, resources, admin_client, email, session):
    await delete_account(client, session)
    await pop_emails(resources, email)

    response = await redeem_invite(client, email, await invite_staff(resources, admin_client, email))

    assert response.status_code == 200


async def test_company_can_hold_several_deleted_members(client, factory, company, session):
    await factory.create_member(company, Role.SALES, email="", active=False)

    assert (await delete_account(client, session)).status_code == 204


async def test_deleted_member_cannot_be_reactivated(client, admin_client, member, session):
    await delete_account(client, session)

    response = await admin_client.patch(f"/members/{member.id}", json={"active": True})

    assert get_error(response) == (422, "member_deleted")


@pytest.mark.parametrize(
    ("role", "is_active", "expected_status"),
    [(Role.SALES, True, 422), (Role.CUSTOMER, True, 204), (Role.SALES, False, 204), (Role.ADMIN, True, 204)],
)
async def test_admin_needs_a_successor_while_other_staff_are_active(
    client, factory, company, admin_session, role, is_active, expected_status
):
    await factory.create_member(company, role, active=is_active)

    assert (await delete_account(client, admin_session)).status_code == expected_status


async def test_customer_loses_access_with_the_last_admin(
    client, create_client, factory, company, admin_session
):
    customer_client = create_client(await factory.create_member(company, Role.CUSTOMER))

    await delete_account(client, admin_session)

    assert get_error(await customer_client.get("/portal")) == (401, "member_deactivated")


async def test_customer_keeps_access_while_an_admin_remains(
    client, create_client, factory, company, admin_session
):
    await factory.create_member(company, Role.ADMIN)
    customer_client = create_client(await factory.create_member(company, Role.CUSTOMER))

    await delete_account(client, admin_session)

    assert (await customer_client.get("/portal")).status_code == 200


async def test_concurrent_deletions_leave_one_admin(
    client, resources, factory, company, account, sales, admin_session
):
    other_account = await factory.create_account(password_hash=account.password_hash)
    other_admin = await factory.create_member(company, Role.ADMIN, other_account)
    sessions = [admin_session, await create_session(resources, other_account, other_admin)]

    responses = await asyncio.gather(*(delete_account(client, session) for session in sessions))

    assert sorted(response.status_code for response in responses) == [204, 422]


async def test_company_with_nobody_left_admits_no_invitee(
    client, create_client, resources, factory, company, account
):
    admin = await factory.create_member(company, Role.ADMIN, account)
    invitee_email = generate_email()
    code = await invite_staff(resources, create_client(admin), invitee_email)

    await delete_account(client, await create_session(resources, account, admin))

    assert get_error(await redeem_invite(client, invitee_email, code)) == (422, "invalid_code")
