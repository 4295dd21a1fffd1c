import pytest
from pypdfium2 import PdfDocument, PdfImage

from tests.exports.support import export_company
from tests.quotes.pdf_text import extract_pages
from tests.support.responses import get_error
from tests.variations.builders import create_draft


async def download_pdf(client, variation):
    return PdfDocument((await client.get(f"/variations/{variation['id']}/pdf")).raise_for_status().content)


@pytest.mark.parametrize("expected_text", ["Double power point", "AUD 1,640.00", "signed by Amara"])
async def test_pdf_states_what_was_approved(customer_client, approved_variation, expected_text):
    [page_text] = extract_pages(await download_pdf(customer_client, approved_variation))

    assert expected_text in page_text


async def test_pdf_has_signature_image(sales_client, approved_variation):
    [page] = await download_pdf(sales_client, approved_variation)

    assert [item.get_px_size() for item in page.get_objects() if isinstance(item, PdfImage)] == [(600, 240)]


async def test_pdf_without_items_keeps_reason_as_text(sales_client, job, approve_latest):
    await create_draft(sales_client, job, reason="示例住宅 #panic() <b>&", items=[], extraWorkingDays=3)

    [page_text] = extract_pages(await download_pdf(sales_client, await approve_latest()))

    assert "示例住宅 #panic() <b>&" in page_text


async def test_unapproved_variation_has_no_pdf(sales_client, sent_variation):
    response = await sales_client.get(f"/variations/{sent_variation['id']}/pdf")

    assert get_error(response) == (422, "variation_not_approved")


async def test_export_has_pdfs_of_approved_variations_only(resources, admin_client, job, approved_variation):
    await create_draft(admin_client, job)

    archive = await export_company(resources, admin_client)

    names = [name for name in archive.namelist() if name.startswith("variations/")]
    assert names == [f"variations/J-{job.number:04}-variation-1.pdf"]
