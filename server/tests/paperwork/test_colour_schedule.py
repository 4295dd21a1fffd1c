from decimal import Decimal

import pytest
from pypdfium2 import PdfDocument, PdfImage

from tests.exports.support import export_company
from tests.files.builders import build_photo, upload_file
from tests.quotes.pdf_text import extract_pages
from tests.selections.builders import submit_selections, unlock_selection

NOT_FINAL_NOTICE = "These choices are not final."


@pytest.fixture
async def category(factory, company):
    return await factory.create_category(company, name="Roof")


@pytest.fixture
async def option(factory, category):
    return await factory.create_option(category, name="Monument", upgrade_price=Decimal("1234.00"))


@pytest.fixture
async def selection(factory, job, category, option):
    return await factory.create_selection(job, category, option_id=option.id)


@pytest.fixture
async def locked_selection(customer_client, job, selection):
    (await submit_selections(customer_client, job, "1234")).raise_for_status()
    return selection


@pytest.fixture
def download_schedule(customer_client, job):
    async def download_pdf():
        response = await customer_client.get(f"/jobs/{job.id}/colour-schedule")
        return PdfDocument(response.raise_for_status().content)

    return download_pdf


def extract_text(pdf):
    return " ".join(extract_pages(pdf))


@pytest.mark.usefixtures("locked_selection")
async def test_submitted_schedule_is_final(download_schedule):
    text = extract_text(await download_schedule())

    assert "Roof Monument Confirmed" in text
    assert "not final" not in text.lower()


@pytest.mark.usefixtures("locked_selection")
async def test_schedule_has_no_prices(download_schedule):
    assert "234" not in extract_text(await download_schedule())


@pytest.mark.usefixtures("selection")
async def test_unsubmitted_schedule_is_not_final(download_schedule):
    assert NOT_FINAL_NOTICE in extract_text(await download_schedule())


async def test_unlocking_makes_the_schedule_not_final(download_schedule, sales_client, locked_selection):
    await unlock_selection(sales_client, locked_selection)

    assert NOT_FINAL_NOTICE in extract_text(await download_schedule())


@pytest.mark.usefixtures("locked_selection")
async def test_locked_choice_ignores_a_later_catalogue_edit(download_schedule, factory, option):
    await factory.update_row(option, name="Night Sky")

    assert "Monument" in extract_text(await download_schedule())


@pytest.mark.usefixtures("locked_selection")
async def test_category_without_options_is_left_out(download_schedule, factory, company, job):
    await factory.create_selection(job, await factory.create_category(company, name="Pool tiles"))

    assert "Pool tiles" not in extract_text(await download_schedule())


@pytest.mark.usefixtures("selection")
async def test_option_photo_is_drawn(download_schedule, factory, admin_client, option):
    await factory.update_row(option, image_path=await upload_file(admin_client, build_photo()))

    [page] = await download_schedule()

    assert sum(isinstance(item, PdfImage) for item in page.get_objects()) == 1


@pytest.mark.usefixtures("selection")
async def test_option_name_stays_text(download_schedule, factory, option):
    await factory.update_row(option, name="示例住宅 Đường Mẫu 25 m² <b>& #panic()")

    assert "示例住宅 Đường Mẫu 25 m² <b>& #panic()" in extract_text(await download_schedule())


@pytest.mark.usefixtures("locked_selection")
async def test_schedule_is_in_the_company_export(resources, factory, admin_client, job):
    await factory.update_row(job, number=214)

    archive = await export_company(resources, admin_client)

    assert "paperwork/J-0214-colour-schedule.pdf" in archive.namelist()
