import codecs
import re
from datetime import date

import pypdfium2
import pytest
from pydantic.alias_generators import to_snake

from ridgecap.common.record_type import RecordType
from ridgecap.jobs.models import JobStatus
from ridgecap.members.models import Role
from ridgecap.quotes.models import QuoteStatus
from tests.exports.support import export_company, read_rows
from tests.files.builders import build_photo, delete_objects, upload_file
from tests.support.factory import generate_email


@pytest.fixture
def create_archive(resources, admin_client):
    return lambda: export_company(resources, admin_client)


@pytest.fixture
async def photo_path(factory, job, sales, sales_client):
    """The photo of a note on job 214."""
    await factory.update_row(job, number=214)
    path = await upload_file(sales_client, build_photo())
    await factory.create_note(job, sales, photo_paths=[path])
    return path


def list_names(archive, directory):
    return [name for name in archive.namelist() if name.startswith(f"{directory}/")]


async def test_every_record_type_has_a_csv_file(create_archive):
    archive = await create_archive()

    record_types = set(RecordType) - {RecordType.READ_MARKER}
    expected_names = {f"records/{to_snake(record_type)}.csv" for record_type in record_types}
    assert expected_names - set(archive.namelist()) == set()


async def test_csv_file_starts_with_a_byte_order_mark(create_archive):
    archive = await create_archive()

    assert archive.read("records/lead.csv").startswith(codecs.BOM_UTF8 + b"Id,Name,Phone,")


async def test_text_is_exported_unchanged(create_archive, factory, sales):
    notes = '示例住宅 Đường Mẫu, 25 m² "north"\nSecond line'
    await factory.create_lead(sales, notes=notes)

    [row] = read_rows(await create_archive(), "lead")

    assert row["Notes"] == notes


async def test_formula_stays_text_while_a_negative_number_stays_a_number(create_archive, factory, job, sales):
    await factory.create_note(job, sales, text="=1+1", lat=-37.8136, lng=144.9631)

    [row] = read_rows(await create_archive(), "note")

    assert (row["Text"], row["Lat"]) == ("'=1+1", "-37.8136")


async def test_items_of_a_superseded_quote_are_exported(create_archive, factory, lead):
    quote = await factory.create_quote(lead, status=QuoteStatus.SUPERSEDED)

    rows = read_rows(await create_archive(), "quote_items")

    assert rows == [
        {
            "Quote id": str(quote.id),
            "Id": str(quote.items[0].id),
            "Section": "",
            "Kind": "standard",
            "Description": "Base house",
            "Qty": "1.000",
            "Unit": "each",
            "Unit price": "1000.00",
            "Sort": "0",
        }
    ]


async def test_nested_object_is_flattened_into_columns(create_archive, factory, lead, customer):
    await factory.create_sent_quote(lead, customer)

    [row] = read_rows(await create_archive(), "quote")

    assert (row["Snapshot customer name"], row["Snapshot tax rate"]) == ("Test Buyer", "10.00")


async def test_detail_of_a_closed_job_is_exported(create_archive, factory, job, sales):
    await factory.create_stage(job)
    await factory.create_note(job, sales)
    await factory.update_row(job, status=JobStatus.CLOSED, maintenance_ends_on=date(2027, 1, 1))

    archive = await create_archive()

    assert [row["Text"] for row in read_rows(archive, "note")] == ["Slab is down"]
    assert [row["Text"] for row in read_rows(archive, "job_stage_checklist")] == ["Slab poured"]


async def test_rows_beyond_the_first_batch_are_exported(monkeypatch, create_archive, factory, sales):
    monkeypatch.setattr("ridgecap.exports.rows.BATCH_SIZE", 2)
    for _ in range(3):
        await factory.create_quote(await factory.create_lead(sales))

    assert len(read_rows(await create_archive(), "quote_items")) == 3


async def test_no_column_holds_a_credential(create_archive, admin_client):
    invite = {"email": generate_email(), "role": "sales"}
    (await admin_client.post("/invites", json=invite)).raise_for_status()

    archive = await create_archive()

    content = "".join(archive.read(name).decode() for name in list_names(archive, "records"))
    assert re.findall(r"(?i)hash|password|token|auth uid|epoch|[0-9a-f]{64}", content) == []


async def test_another_company_is_not_exported(resources, factory, create_client, photo_path):
    other_admin = await factory.create_member(await factory.create_company(), Role.ADMIN)

    archive = await export_company(resources, create_client(other_admin))

    csv_names = list_names(archive, "records")
    non_empty_names = [name for name in csv_names if len(archive.read(name).splitlines()) > 1]
    assert non_empty_names == ["records/company.csv", "records/member.csv"]
    assert [row["Id"] for row in read_rows(archive, "member")] == [str(other_admin.id)]
    assert set(archive.namelist()) - set(csv_names) == {"README.txt", "accounting.csv"}


async def test_photo_is_in_the_directory_of_its_job(create_archive, photo_path):
    archive = await create_archive()

    file_id = photo_path.removeprefix("/files/")
    assert list_names(archive, "photos") == [f"photos/J-0214/2027-03-01-{file_id}.jpg"]


async def test_catalogue_photo_is_exported(create_archive, factory, company, admin_client):
    path = await upload_file(admin_client, build_photo(image_format="PNG"))
    await factory.create_option(await factory.create_category(company), image_path=path)

    archive = await create_archive()

    file_id = path.removeprefix("/files/")
    assert list_names(archive, "photos") == [f"photos/colour_option/2027-03-01-{file_id}.png"]


async def test_row_names_its_photo_in_the_archive(create_archive, sales_client, photo_path):
    archive = await create_archive()

    [row] = read_rows(archive, "note")
    assert archive.read(row["Photo paths"]) == (await sales_client.get(photo_path)).content


async def test_unattached_upload_is_not_exported(create_archive, customer_client):
    await upload_file(customer_client, build_photo())

    assert list_names(await create_archive(), "photos") == []


async def test_lost_photo_is_listed_as_missing(create_archive, resources, company, photo_path):
    await delete_objects(resources, company)

    archive = await create_archive()

    [row] = read_rows(archive, "note")
    assert archive.read("missing-photos.txt").decode() == row["Photo paths"]


async def test_each_quote_version_has_a_pdf(create_archive, factory, lead):
    await factory.create_quote(lead, number=7, version=1, status=QuoteStatus.SUPERSEDED)
    await factory.create_quote(lead, number=7, version=2)

    archive = await create_archive()

    assert sorted(list_names(archive, "quotes")) == ["quotes/Q-7-v1.pdf", "quotes/Q-7-v2.pdf"]
    document = pypdfium2.PdfDocument(archive.read("quotes/Q-7-v2.pdf"))
    assert "Base house" in document[0].get_textpage().get_text_bounded()
