import pytest
from sqlalchemy import func, select

from ridgecap.mail.models import OutboxEmail
from tests.support.responses import get_error
from tests.support.spreadsheets import list_outcomes, post_import

CSV = "Name,Phone\nTuấn Nguyễn,0412 345 678\n"


async def list_leads(client, **params):
    return (await client.get("/leads", params=params)).json()["items"]


async def test_row_with_a_short_phone_fails_and_the_others_import(sales_client):
    response = await post_import(sales_client, "leads", CSV + "Mei Lin,0412 345")

    assert list_outcomes(response.json()) == [(2, "created"), (3, "failed", "invalid_phone")]
    assert [lead["phone"] for lead in await list_leads(sales_client)] == ["+61412345678"]


async def test_preview_writes_nothing(sales_client):
    response = await post_import(sales_client, "leads", CSV, path="/imports/preview")

    assert (list_outcomes(response.json()), await list_leads(sales_client)) == ([(2, "created")], [])


async def test_importing_twice_makes_no_duplicates(sales_client):
    await post_import(sales_client, "leads", CSV)

    response = await post_import(sales_client, "leads", CSV)

    assert (list_outcomes(response.json()), len(await list_leads(sales_client))) == ([(2, "existing")], 1)


async def test_same_person_with_another_spelling_imports_once(sales_client):
    response = await post_import(sales_client, "leads", CSV + '"NGUYEN, Tuan",412345678')

    assert list_outcomes(response.json()) == [(2, "created"), (3, "existing", "repeated_row")]


async def test_two_people_can_share_a_phone(sales_client):
    response = await post_import(sales_client, "leads", CSV + "Linh Nguyen,0412 345 678")

    assert list_outcomes(response.json()) == [(2, "created"), (3, "created", "shared_contact")]


@pytest.mark.parametrize(
    ("header", "value"),
    [
        ("Source", "Radio"),
        ("Status", "Hot"),
        ("Consultant", "Nobody"),
        ("Follow up", "Soon"),
        ("Phone 2", "9555 0100"),
    ],
)
async def test_value_with_no_field_is_kept_in_notes(sales_client, header, value):
    await post_import(sales_client, "leads", f"Name,Phone,{header}\nMei Lin,0412 345 678,{value}")

    assert [lead["notes"] for lead in await list_leads(sales_client)] == [f"{header}: {value}"]


async def test_consultant_is_matched_by_name(admin_client, sales):
    await post_import(admin_client, "leads", "Name,Phone,Consultant\nMei Lin,0412 345 678,test sales")

    assert [lead["assigneeId"] for lead in await list_leads(admin_client)] == [str(sales.id)]


async def test_imported_lead_is_searchable(sales_client):
    await post_import(sales_client, "leads", CSV)

    assert len(await list_leads(sales_client, search="nguyen")) == 1


async def test_imported_lead_is_synced(sales_client):
    cursor = (await sales_client.get("/sync")).json()["cursor"]
    await post_import(sales_client, "leads", CSV)

    response = await sales_client.get("/sync", params={"cursor": cursor})

    assert [lead["name"] for lead in response.json()["records"]["lead"]] == ["Tuấn Nguyễn"]


async def test_import_sends_no_email(resources, sales_client):
    count_query = select(func.count()).select_from(OutboxEmail)
    async with resources.create_read_session() as session:
        previous_count = await session.scalar(count_query)

        response = await post_import(sales_client, "leads", "Name,Email\nMei Lin,mei@example.com")

        assert (response.status_code, await session.scalar(count_query)) == (200, previous_count)


async def test_file_at_the_row_limit_imports(sales_client):
    rows = [
        f"Buyer {index},0412 {index:06},buyer{index}@example.com,{index} Test Street"
        for index in range(20_000)
    ]

    await post_import(sales_client, "leads", "\n".join(["Name,Phone,Email,Address", *rows]))

    assert len(await list_leads(sales_client, offset=19_999)) == 1


async def test_lead_of_another_company_is_not_a_duplicate(sales_client, other_company_client):
    await post_import(other_company_client, "leads", CSV)

    response = await post_import(sales_client, "leads", CSV)

    assert list_outcomes(response.json()) == [(2, "created")]


async def test_supervisor_cannot_preview(supervisor_client):
    response = await post_import(supervisor_client, "leads", CSV, path="/imports/preview")

    assert get_error(response) == (403, "forbidden")


async def test_unknown_kind_is_refused(sales_client):
    assert get_error(await post_import(sales_client, "jobs", CSV)) == (422, "invalid_input")


async def test_import_without_a_required_column_is_refused(sales_client):
    response = await post_import(sales_client, "leads", CSV, mapping=["name", None])

    assert get_error(response) == (422, "import_missing_column")
