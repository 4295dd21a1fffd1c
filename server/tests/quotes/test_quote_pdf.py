import re

import pytest
from pypdfium2 import PdfImage

from tests.files.builders import build_photo, delete_objects, upload_file
from tests.quotes.builders import build_item, create_draft, send_new_version
from tests.quotes.pdf_text import download_pdf, download_text, extract_pages
from tests.support.responses import get_error
from tests.support.vectors import load_vectors

# Page coordinates in points, from the bottom left corner.
FOOTER_TOP = 62
DESCRIPTION_COLUMN_RIGHT = 370


@pytest.fixture
async def long_pdf(sales_client, lead):
    items = [build_item(description=f"Item{index:03}") for index in range(150)]
    items[9]["description"] = ("Item009 " + "Supply and install. " * 100)[:2000]
    return await download_pdf(sales_client, await send_new_version(sales_client, lead, items=items))


@pytest.fixture
async def logo(admin_client):
    path = await upload_file(admin_client, build_photo((300, 100), "PNG"))
    (await admin_client.patch("/company", json={"logoPath": path})).raise_for_status()


async def test_response_is_named_pdf(customer_client, sent_quote):
    response = await customer_client.get(f"/quotes/{sent_quote['id']}/pdf")

    assert response.headers["Content-Type"] == "application/pdf"
    assert response.headers["Content-Disposition"] == 'inline; filename="Q-1001-v1.pdf"'


async def test_letterhead_shows_company_details(factory, company, sales_client, draft):
    await factory.update_row(
        company,
        tax_number="51824753556",
        licence_number="CDB-U 12345",
        address="8 Mill Road",
        phone="+61391234567",
        email="hi@example.com",
    )

    text = await download_text(sales_client, draft)

    assert "ABN 51 824 753 556 Builder licence CDB-U 12345 8 Mill Road (03) 9123 4567 hi@example.com" in text


@pytest.mark.usefixtures("logo")
async def test_letterhead_shows_logo(customer_client, sent_quote):
    pdf = await download_pdf(customer_client, sent_quote)

    assert [item.get_px_size() for item in pdf[0].get_objects() if isinstance(item, PdfImage)] == [(300, 100)]


@pytest.mark.usefixtures("logo")
async def test_lost_logo_content_does_not_prevent_rendering(resources, company, sales_client, draft):
    await delete_objects(resources, company)

    assert "Banksia Homes" in await download_text(sales_client, draft)


async def test_section_subtotal_subtracts_its_credit(sales_client, lead):
    items = [build_item(section="Kitchen"), build_item(section="Kitchen", kind="credit", unitPrice="250")]
    quote = await create_draft(sales_client, lead, items=items)

    assert "Kitchen 750.00" in await download_text(sales_client, quote)


async def test_free_line_is_shown_as_included(sales_client, lead):
    quote = await create_draft(sales_client, lead, items=[build_item(unitPrice="0")])

    assert "Base house 1 each Included" in await download_text(sales_client, quote)


async def test_totals_share_a_page_with_the_end_of_a_tall_last_item(sales_client, lead):
    item = build_item(section="Outside", description="Supply\n" * 36 + "Letterbox")
    quote = await create_draft(sales_client, lead, items=[item])

    pages = extract_pages(await download_pdf(sales_client, quote))

    assert ["Letterbox" in page for page in pages if "Total AUD" in page] == [True]


async def test_conditions_are_shown(sales_client, lead):
    quote = await create_draft(
        sales_client, lead, inclusions="Blinds\n\nTurf", exclusions="Pool", terms="Net 7"
    )

    text = await download_text(sales_client, quote)

    assert "Inclusions • Blinds • Turf Exclusions • Pool Terms Net 7" in text


async def test_acceptance_names_who_accepted_and_when(customer_client, sent_quote):
    await customer_client.post(f"/quotes/{sent_quote['id']}/accept")

    assert "by Test Customer on 1 March 2027 at 11:00 AEDT" in await download_text(
        customer_client, sent_quote
    )


# These counts end the table at positions around the bottom of the first page.
@pytest.mark.parametrize("item_count", range(18, 28))
async def test_totals_share_a_page_with_the_last_item(sales_client, lead, item_count):
    items = [*(build_item() for _ in range(item_count - 1)), build_item(description="Letterbox")]
    quote = await create_draft(sales_client, lead, items=items)

    pages = extract_pages(await download_pdf(sales_client, quote))

    assert ["Letterbox" in page for page in pages if "Total AUD" in page] == [True]


async def test_sent_quote_shows_its_snapshot(factory, company, sales_client, lead, sent_quote):
    await factory.update_row(company, name="Renamed Homes")
    await factory.update_row(lead, name="Renamed Buyer", site_address="2 Renamed Street")

    text = await download_text(sales_client, sent_quote)

    assert re.search("Banksia Homes .* Q-1001 · Version 1 .* Test Buyer .* 1 Test Street", text)


async def test_draft_is_marked(sales_client, draft):
    assert "DRAFT" in await download_text(sales_client, draft)


async def test_sent_quote_has_no_draft_mark(sales_client, sent_quote):
    assert "draft" not in (await download_text(sales_client, sent_quote)).lower()


async def test_acceptance_date_is_in_company_time_zone(customer_client, clock, sent_quote):
    clock.set_time("2027-03-14T22:00Z")
    await customer_client.post(f"/quotes/{sent_quote['id']}/accept")

    assert "Accepted 15 March 2027" in await download_text(customer_client, sent_quote)


@pytest.mark.parametrize("vector", load_vectors("quote-totals"), ids=lambda vector: vector["name"])
async def test_total_matches_vector(sales_client, lead, vector):
    items = [build_item(**item) for item in vector["items"]]
    quote = await create_draft(sales_client, lead, items=items, discount=vector["discount"])

    text = await download_text(sales_client, quote)

    assert f"Total AUD {vector['expected']['total']}" in text.replace(",", "")


async def test_line_amount_rounds_half_up(sales_client, lead):
    quote = await create_draft(sales_client, lead, items=[build_item(qty="1.5", unitPrice="10.03")])

    assert "Base house 1.5 each 10.03 15.05" in await download_text(sales_client, quote)


async def test_rounding_difference_is_explained(sales_client, lead):
    items = [build_item(qty="1.5", unitPrice="10.03") for _ in range(2)]
    quote = await create_draft(sales_client, lead, items=items)

    assert "rounded once" in await download_text(sales_client, quote)


async def test_discount_is_shown(sales_client, lead):
    quote = await create_draft(sales_client, lead, discount="200")

    assert "Subtotal 1,000.00 Discount −200.00 Total AUD 800.00" in await download_text(sales_client, quote)


async def test_included_tax_is_computed_from_the_total(sales_client, lead):
    quote = await create_draft(sales_client, lead, items=[build_item(unitPrice="500") for _ in range(2)])

    assert "Includes GST (10%) 90.91 Total before GST 909.09" in await download_text(sales_client, quote)


async def test_zero_tax_rate_shows_no_tax(factory, company, sales_client, draft):
    await factory.update_row(company, tax_rate=0)

    assert "GST" not in await download_text(sales_client, draft)


async def test_long_quote_has_every_item_once(long_pdf):
    item_names = re.findall(r"Item\d{3}", " ".join(extract_pages(long_pdf)))

    assert item_names == [f"Item{index:03}" for index in range(150)]


async def test_long_quote_repeats_header_on_each_page(long_pdf):
    item_pages = [page for page in extract_pages(long_pdf) if "Item" in page]

    assert len(item_pages) > 1
    assert {page.count("DESCRIPTION QTY UNIT UNIT PRICE AMOUNT") for page in item_pages} == {1}


async def test_long_quote_has_nothing_over_footer(long_pdf):
    footers = extract_pages(long_pdf, top=FOOTER_TOP)

    assert footers == [
        f"Banksia Homes · Quote Q-1001 · Version 1 Page {index + 1} of {len(long_pdf)}"
        for index in range(len(long_pdf))
    ]


async def test_row_taller_than_page_keeps_every_line(sales_client, lead):
    quote = await create_draft(sales_client, lead, items=[build_item(description="Inclusion\n" * 200)])

    assert (await download_text(sales_client, quote)).count("Inclusion") == 200


async def test_unbroken_word_stays_in_its_column(sales_client, lead):
    quote = await create_draft(sales_client, lead, items=[build_item(description="W" * 2000)])

    pages = extract_pages(await download_pdf(sales_client, quote), right=DESCRIPTION_COLUMN_RIGHT)

    assert "".join(pages).count("W") == 2000


@pytest.mark.parametrize(
    "description",
    [
        "示例住宅 Đường Mẫu 25 m² <b>&",
        '#panic("x") *bold* $x$ // @ref \\n',
        "2400x1200 -> 90 -- 45",
        "https://example.com/plans/a1",
    ],
)
async def test_description_is_extracted_unchanged(sales_client, lead, description):
    quote = await create_draft(sales_client, lead, items=[build_item(description=description)])

    assert description in await download_text(sales_client, quote)


@pytest.mark.parametrize(
    ("description", "font_name"),
    [
        ("示例住宅", b"NotoSansSC"),
        ("주택", b"NotoSansKR"),
        ("منزل", b"NotoSansArabic"),
        ("घर", b"NotoSansDevanagari"),
        ("🏠", b"NotoEmoji"),
    ],
)
async def test_script_is_drawn_with_embedded_font(sales_client, lead, description, font_name):
    quote = await create_draft(sales_client, lead, items=[build_item(description=description)])

    response = await sales_client.get(f"/quotes/{quote['id']}/pdf")

    assert font_name in response.content


async def test_customer_cannot_download_draft(customer_client, draft):
    response = await customer_client.get(f"/quotes/{draft['id']}/pdf")

    assert get_error(response) == (404, "not_found")
