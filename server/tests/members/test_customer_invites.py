import pytest

from ridgecap.common.errors import RuleError
from ridgecap.members.invitations import get_or_create_customer, invite_pending_customer
from ridgecap.members.models import STAFF_ROLES, Role
from ridgecap.transactions.authorization import open_write_context
from tests.accounts.support import invite_staff, redeem_invite
from tests.mail.support import pop_code, pop_emails
from tests.support.authentication import MemberAuth
from tests.support.factory import generate_email
from tests.support.responses import get_error


@pytest.fixture
def invite_customer(resources, sales):
    async def invite(email):
        claims = MemberAuth(sales, resources).claims
        async with open_write_context(resources, claims, STAFF_ROLES, None) as context:
            member = await get_or_create_customer(context, email=email, name="Priya Nair", phone=None)
            await invite_pending_customer(context, member)
            return member

    return invite


@pytest.fixture
async def pending_customer(invite_customer):
    return await invite_customer(generate_email())


@pytest.fixture
async def code(resources, pending_customer):
    return await pop_code(resources, pending_customer.email)


async def test_new_email_becomes_a_customer_without_an_account(invite_customer):
    member = await invite_customer(generate_email())

    assert (member.role, member.name, member.auth_uid) == (Role.CUSTOMER, "Priya Nair", None)


async def test_redeeming_signs_in_as_the_pending_customer(anonymous_client, pending_customer, code):
    response = await redeem_invite(anonymous_client, pending_customer.email, code)

    assert response.json()["membership"]["memberId"] == str(pending_customer.id)


async def test_unexpired_invite_is_not_sent_again(resources, invite_customer, pending_customer, code):
    member = await invite_customer(pending_customer.email)

    assert (member.id, await pop_emails(resources, member.email)) == (pending_customer.id, [])


async def test_expired_invite_is_replaced(resources, clock, invite_customer, pending_customer, code):
    clock.advance_time(days=7)

    await invite_customer(pending_customer.email)

    assert await pop_code(resources, pending_customer.email) != code


async def test_customer_with_an_account_is_not_invited(resources, invite_customer, customer):
    member = await invite_customer(customer.email)

    assert (member.id, await pop_emails(resources, customer.email)) == (customer.id, [])


async def test_email_of_a_staff_member_is_refused(invite_customer, supervisor):
    with pytest.raises(RuleError) as error:
        await invite_customer(supervisor.email)

    assert error.value.fields == {"email": "email_belongs_to_staff"}


async def test_email_of_a_staff_invite_is_refused(resources, admin_client, invite_customer):
    email = generate_email()
    await invite_staff(resources, admin_client, email)

    with pytest.raises(RuleError) as error:
        await invite_customer(email)

    assert error.value.fields == {"email": "email_belongs_to_staff"}


async def test_deactivated_customer_is_refused(factory, invite_customer, customer):
    await factory.update_row(customer, active=False)

    with pytest.raises(RuleError) as error:
        await invite_customer(customer.email)

    assert error.value.fields == {"email": "customer_deactivated"}


async def test_deactivation_revokes_the_invite(admin_client, anonymous_client, pending_customer, code):
    await admin_client.patch(f"/members/{pending_customer.id}", json={"active": False})

    assert get_error(await redeem_invite(anonymous_client, pending_customer.email, code)) == (
        422,
        "invalid_code",
    )


async def test_resent_code_can_be_redeemed(resources, sales_client, anonymous_client, pending_customer, code):
    await sales_client.post(f"/members/{pending_customer.id}/invite")
    new_code = await pop_code(resources, pending_customer.email)

    assert (await redeem_invite(anonymous_client, pending_customer.email, new_code)).status_code == 200


async def test_resending_revokes_the_old_code(sales_client, anonymous_client, pending_customer, code):
    await sales_client.post(f"/members/{pending_customer.id}/invite")

    assert get_error(await redeem_invite(anonymous_client, pending_customer.email, code)) == (
        422,
        "invalid_code",
    )


async def test_resending_to_a_member_with_an_account_is_refused(sales_client, customer):
    assert get_error(await sales_client.post(f"/members/{customer.id}/invite")) == (422, "already_member")


async def test_resending_to_a_deactivated_customer_is_refused(sales_client, factory, pending_customer):
    await factory.update_row(pending_customer, active=False)

    response = await sales_client.post(f"/members/{pending_customer.id}/invite")

    assert get_error(response) == (422, "customer_deactivated")


async def test_supervisor_cannot_resend(supervisor_client, pending_customer):
    response = await supervisor_client.post(f"/members/{pending_customer.id}/invite")

    assert get_error(response) == (403, "forbidden")
