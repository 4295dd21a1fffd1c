import pytest

from tests.support.responses import get_error
from tests.support.spreadsheets import list_outcomes, list_values, parse_report, post_import

HEADER = "Category,Colour,Hex,Upgrade\n"


def import_rows(client, rows):
    return post_import(client, "colourOptions", HEADER + rows)


async def list_field(client, path, field):
    return [record[field] for record in (await client.get(path)).json()["items"]]


@pytest.mark.parametrize("text", ["#3344aa", "3344AA", "#34A", '"rgb(51, 68, 170)"'])
def test_swatch_is_read(text):
    assert list_values(parse_report("colourOptions", f"{HEADER}Roof,Ocean,{text},0"), "hex") == ["#3344AA"]


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("Roof,Ocean,blue,0", "invalid_hex"),
        ("Roof,Ocean,#3344AA,-5", "negative_number"),
        (",Ocean,#3344AA,0", "required"),
    ],
)
def test_invalid_option_fails(row, expected_reason):
    assert list_outcomes(parse_report("colourOptions", HEADER + row)) == [(2, "failed", expected_reason)]


def test_headings_become_categories():
    report = parse_report("colourOptions", "Colour,Hex\nRoof,\nOcean,#3344AA\nBricks,\nSand,#D8C8A8")

    assert list_values(report, "category") == ["Roof", "Bricks"]


async def test_only_missing_categories_are_created(factory, company, admin_client):
    await factory.create_category(company, name="Roof")

    await import_rows(admin_client, "ROOF,Ocean,#3344AA,0\nBricks,Sand,#D8C8A8,0")

    assert await list_field(admin_client, "/colour-categories", "name") == ["Roof", "Bricks"]


async def test_options_keep_the_order_of_the_file(admin_client):
    await import_rows(admin_client, "Roof,Ocean,#3344AA,0\nRoof,Ash,#888888,0\nRoof,Sand,#D8C8A8,0")

    assert await list_field(admin_client, "/colour-options", "name") == ["Ocean", "Ash", "Sand"]


async def test_second_import_updates_the_price(admin_client):
    await import_rows(admin_client, "Roof,Ocean,#3344AA,0")

    await import_rows(admin_client, "Roof,Ocean,#3344AA,$450")

    assert await list_field(admin_client, "/colour-options", "upgradePrice") == ["450.00"]


async def test_option_without_a_swatch_is_inactive(admin_client):
    await import_rows(admin_client, "Roof,Ocean,,0")

    assert await list_field(admin_client, "/colour-options", "active") == [False]


async def test_sales_member_cannot_import(sales_client):
    assert get_error(await import_rows(sales_client, "Roof,Ocean,#3344AA,0")) == (403, "forbidden")
