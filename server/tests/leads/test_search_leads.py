import pytest

from tests.support.responses import list_ids


async def search_ids(client, query):
    return list_ids((await client.get("/leads", params={"search": query})).json()["items"])


@pytest.mark.parametrize("query", ["nguyen", "NGUYỄN duc", "ironbark", "0498 765", "+61 498 765 432"])
async def test_search_matches_name_address_or_phone(factory, sales, sales_client, lead, query):
    match = await factory.create_lead(
        sales, name="Đức Nguyễn", phone="+61498765432", site_address="6 Ironbark Court"
    )

    assert await search_ids(sales_client, query) == [str(match.id)]


async def test_search_follows_an_edit(sales_client, lead):
    await sales_client.patch(f"/leads/{lead.id}", json={"name": "Łukasz Wójcik"})

    assert await search_ids(sales_client, "lukasz wojcik") == [str(lead.id)]
