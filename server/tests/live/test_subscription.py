import pytest

from ridgecap.live.subscription import Subscription
from ridgecap.live.topics import build_notification, list_topics
from ridgecap.members.models import ALL_ROLES, Role
from ridgecap.transactions.authorization import open_read_context
from tests.owners.support import add_owner, remove_owner
from tests.support.authentication import MemberAuth


@pytest.fixture
def is_signalled(resources):
    async def check_signal(member, changed_record):
        async with open_read_context(resources, MemberAuth(member, resources).claims, ALL_ROLES) as context:
            subscription = Subscription(context)
            await subscription.refresh_topics(context)
        subscription.has_changes.clear()
        topics = set(filter(None, list_topics(changed_record)))
        subscription.handle_notification(build_notification(member.company_id, topics))
        return subscription.has_changes.is_set()

    return check_signal


async def test_staff_are_signalled_about_leads(is_signalled, supervisor, lead):
    assert await is_signalled(supervisor, lead)


async def test_customer_is_not_signalled_about_leads(is_signalled, customer, lead):
    assert not await is_signalled(customer, lead)


async def test_customer_is_signalled_about_own_job(is_signalled, factory, customer, job):
    assert await is_signalled(customer, await factory.create_stage(job))


async def test_customer_is_not_signalled_about_another_customers_job(is_signalled, factory, company, job):
    other_customer = await factory.create_member(company, Role.CUSTOMER)

    assert not await is_signalled(other_customer, await factory.create_stage(job))


async def test_customer_is_not_signalled_about_drafts(is_signalled, factory, customer, lead):
    await factory.create_sent_quote(lead, customer)

    assert not await is_signalled(customer, await factory.create_quote(lead, version=2))


async def test_joint_owner_is_signalled_about_their_job(is_signalled, factory, company, job):
    joint_owner = await factory.create_member(company, Role.CUSTOMER)
    await factory.update_row(job, joint_owner_id=joint_owner.id)

    assert await is_signalled(joint_owner, await factory.create_stage(job))


async def test_removed_owner_is_not_signalled(is_signalled, factory, company, sales_client, job):
    joint_owner = await factory.create_member(company, Role.CUSTOMER)
    await add_owner(sales_client, job.lead_id, joint_owner.email)

    (await remove_owner(sales_client, job.lead_id, joint_owner.id)).raise_for_status()

    assert not await is_signalled(joint_owner, await factory.create_stage(job))
