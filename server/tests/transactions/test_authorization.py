from ridgecap.members.models import Role
from tests.support.responses import get_error


async def test_request_without_token_is_refused(anonymous_client):
    response = await anonymous_client.get("/leads")

    assert get_error(response) == (401, "invalid_token")


async def test_deactivation_applies_to_issued_tokens(factory, sales, sales_client):
    await factory.update_row(sales, active=False)

    response = await sales_client.get("/leads")

    assert get_error(response) == (401, "member_deactivated")


async def test_role_change_applies_to_issued_tokens(factory, sales, sales_client, lead):
    await factory.update_row(sales, role=Role.SUPERVISOR)

    response = await sales_client.delete(f"/leads/{lead.id}")

    assert get_error(response) == (403, "forbidden")
