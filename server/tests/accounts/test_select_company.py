from tests.accounts.support import build_auth_headers, log_out, refresh_session
from tests.support.responses import get_error


async def select_company(client, session, company_id):
    body = {"companyId": str(company_id)}
    return await client.post("/auth/select-company", json=body, headers=build_auth_headers(session))


async def test_access_token_acts_in_the_selected_company(client, session, second_member):
    new_session = (await select_company(client, session, second_member.company_id)).json()

    response = await client.get("/company", headers=build_auth_headers(new_session))

    assert response.json()["name"] == "Wattle Homes"


async def test_refresh_keeps_the_selected_company(client, session, second_member):
    new_session = (await select_company(client, session, second_member.company_id)).json()

    response = await refresh_session(client, new_session)

    assert response.json()["membership"]["companyName"] == "Wattle Homes"


async def test_lost_response_leaves_the_previous_company_selected(client, session, second_member):
    await select_company(client, session, second_member.company_id)

    response = await refresh_session(client, session)

    assert response.json()["membership"]["companyName"] == "Banksia Homes"


async def test_company_without_a_membership_is_not_found(client, factory, session):
    other_company = await factory.create_company()

    assert get_error(await select_company(client, session, other_company.id)) == (404, "not_found")


async def test_company_of_a_deactivated_membership_is_not_found(client, factory, session, second_member):
    await factory.update_row(second_member, active=False)

    assert get_error(await select_company(client, session, second_member.company_id)) == (404, "not_found")


async def test_access_token_obtains_no_tokens_after_logout(client, session, member):
    await log_out(client, session)

    assert get_error(await select_company(client, session, member.company_id)) == (401, "invalid_token")


async def test_refresh_unbinds_a_member_deactivated_in_one_company(
    client, factory, member, session, second_member
):
    await factory.update_row(member, active=False)

    body = (await refresh_session(client, session)).json()

    assert (body["membership"], [item["companyName"] for item in body["memberships"]]) == (
        None,
        ["Wattle Homes"],
    )
