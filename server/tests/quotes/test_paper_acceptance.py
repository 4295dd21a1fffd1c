import pytest

from tests.files.builders import build_photo, expire_unreferenced_files, upload_file
from tests.quotes.builders import send_new_version
from tests.quotes.pdf_text import download_text
from tests.support.responses import get_error


@pytest.fixture
async def photo_path(sales_client):
    return await upload_file(sales_client, build_photo())


async def post_acceptance(client, quote, photo_path, signed_on="2027-03-01"):
    body = {"signerName": "Pat Buyer", "signedOn": signed_on, "photoPath": photo_path}
    return await client.post(f"/quotes/{quote['id']}/accept-on-paper", json=body)


async def test_quote_is_marked_as_accepted_on_paper(sales, sales_client, sent_quote, photo_path):
    expected = {
        "status": "accepted",
        "acceptedByName": "Pat Buyer",
        "paperSignedOn": "2027-03-01",
        "paperPhotoPath": photo_path,
        "paperRecordedBy": str(sales.id),
    }

    quote = (await post_acceptance(sales_client, sent_quote, photo_path)).json()

    assert {name: quote[name] for name in expected} == expected


async def test_lead_is_won(sales_client, lead, sent_quote, photo_path):
    await post_acceptance(sales_client, sent_quote, photo_path)

    assert (await sales_client.get(f"/leads/{lead.id}")).json()["status"] == "won"


async def test_repeated_request_succeeds(sales_client, sent_quote, photo_path):
    await post_acceptance(sales_client, sent_quote, photo_path)

    assert (await post_acceptance(sales_client, sent_quote, photo_path)).status_code == 200


async def test_acceptance_in_the_app_is_not_replaced(sales_client, customer_client, sent_quote, photo_path):
    await customer_client.post(f"/quotes/{sent_quote['id']}/accept")

    assert get_error(await post_acceptance(sales_client, sent_quote, photo_path)) == (422, "quote_not_sent")


async def test_future_date_is_refused(sales_client, sent_quote, photo_path):
    response = await post_acceptance(sales_client, sent_quote, photo_path, "2027-03-02")

    assert get_error(response) == (422, "signed_on_in_future")


@pytest.mark.parametrize(
    ("signed_on", "expected"), [("2027-03-02", (200, None)), ("2027-03-03", (422, "quote_expired"))]
)
async def test_validity_applies_to_the_signing_date(
    sales_client, lead, clock, photo_path, signed_on, expected
):
    quote = await send_new_version(sales_client, lead, validUntil="2027-03-02")
    clock.advance_time(days=5)

    assert get_error(await post_acceptance(sales_client, quote, photo_path, signed_on)) == expected


async def test_another_members_upload_is_refused(admin_client, sent_quote, photo_path):
    assert get_error(await post_acceptance(admin_client, sent_quote, photo_path)) == (404, "not_found")


async def test_customer_reads_the_signed_page(sales_client, customer_client, sent_quote, photo_path):
    await post_acceptance(sales_client, sent_quote, photo_path)

    assert (await customer_client.get(photo_path)).status_code == 200


async def test_other_customer_cannot_read_the_signed_page(
    sales_client, other_customer_client, sent_quote, photo_path
):
    await post_acceptance(sales_client, sent_quote, photo_path)

    assert (await other_customer_client.get(photo_path)).status_code == 404


async def test_clean_up_keeps_the_signed_page(resources, clock, sales_client, sent_quote, photo_path):
    await post_acceptance(sales_client, sent_quote, photo_path)

    await expire_unreferenced_files(resources)
    clock.reset()

    assert (await sales_client.get(photo_path)).status_code == 200


async def test_pdf_names_the_signer_and_the_recorder(sales_client, clock, sent_quote, photo_path):
    clock.advance_time(days=2)
    await post_acceptance(sales_client, sent_quote, photo_path)

    assert (
        "Accepted on paper, signed by Pat Buyer on 1 March 2027. Recorded by Test Sales on 3 March 2027"
        in await download_text(sales_client, sent_quote)
    )
