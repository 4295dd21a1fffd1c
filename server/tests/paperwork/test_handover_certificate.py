from datetime import date

import pytest
from PIL import Image
from pypdfium2 import PdfDocument, PdfImage

from ridgecap.checklists.models import ChecklistItem
from ridgecap.jobs.models import JobStatus
from ridgecap.leads.models import Lead
from ridgecap.members.models import Role
from ridgecap.stages.models import StageState
from tests.exports.support import export_company
from tests.files.builders import encode_image, upload_file
from tests.quotes.pdf_text import extract_pages
from tests.support.responses import get_error


@pytest.fixture
async def handover(factory, job):
    await factory.create_stage(job, state=StageState.COMPLETE)
    await factory.update_row(job, status=JobStatus.HANDOVER, number=214)
    return await factory.create_handover(job, checklist=[ChecklistItem(text="Keys and remotes", done=True)])


@pytest.fixture
def sign_handover(customer_client, handover):
    async def post_signature():
        path = await upload_file(customer_client, encode_image(Image.linear_gradient("L"), "PNG"))
        body = {"jobId": str(handover.job_id), "signerName": "Amara Okafor", "signaturePath": path}
        (await customer_client.post("/handover/sign", json=body)).raise_for_status()

    return post_signature


@pytest.fixture
def add_defect(supervisor_client, job):
    async def post_defect(description="Chipped tile"):
        body = {"jobId": str(job.id), "description": description, "area": "Ensuite"}
        return (await supervisor_client.post("/defects", json=body)).raise_for_status().json()

    return post_defect


async def download_certificate(client, handover):
    response = await client.get(f"/handovers/{handover.id}/certificate")
    return PdfDocument(response.raise_for_status().content)


async def download_text(client, handover):
    return " ".join(extract_pages(await download_certificate(client, handover)))


async def test_unsigned_handover_has_no_certificate(customer_client, handover):
    response = await customer_client.get(f"/handovers/{handover.id}/certificate")

    assert get_error(response) == (422, "handover_not_signed")


async def test_certificate_lists_the_checklist(customer_client, handover, sign_handover):
    await sign_handover()

    assert "Keys and remotes Done" in await download_text(customer_client, handover)


async def test_item_that_is_not_applicable_shows_its_reason(
    factory, customer_client, handover, sign_handover
):
    item = ChecklistItem(text="Gas certificate", done=True, not_applicable_reason="All-electric home")
    await factory.update_row(handover, checklist=[item])
    await sign_handover()

    assert "Gas certificate All-electric home Not applicable" in await download_text(
        customer_client, handover
    )


async def test_certificate_names_both_owners(factory, company, job, customer_client, handover, sign_handover):
    joint_owner = await factory.create_member(company, Role.CUSTOMER, name="Femi")
    await factory.update_row(Lead(id=job.lead_id), name="Ada", joint_owner_id=joint_owner.id)
    await sign_handover()

    assert "Ada and Femi" in await download_text(customer_client, handover)


async def test_certificate_draws_the_signature(customer_client, handover, sign_handover):
    await sign_handover()

    [page] = await download_certificate(customer_client, handover)

    assert sum(isinstance(item, PdfImage) for item in page.get_objects()) == 1


async def test_certificate_has_the_maintenance_end(factory, job, customer_client, handover, sign_handover):
    await sign_handover()
    await factory.update_row(job, maintenance_ends_on=date(2028, 3, 14))

    assert "up to and including 14 March 2028" in await download_text(customer_client, handover)


async def test_open_defect_is_to_be_fixed(customer_client, handover, add_defect, sign_handover):
    await add_defect()
    await sign_handover()

    assert "Ensuite Chipped tile To be fixed" in await download_text(customer_client, handover)


async def test_defect_fixed_later_is_marked(supervisor_client, handover, add_defect, sign_handover):
    defect = await add_defect()
    await sign_handover()

    await supervisor_client.patch(f"/defects/{defect['id']}", json={"fixed": True})

    assert "Chipped tile Fixed after handover" in await download_text(supervisor_client, handover)


async def test_defect_added_later_is_marked(clock, customer_client, handover, add_defect, sign_handover):
    await sign_handover()
    clock.advance_time(minutes=1)

    await add_defect()

    assert "Recorded after signing" in await download_text(customer_client, handover)


async def test_defect_longer_than_a_page_is_complete(customer_client, handover, add_defect, sign_handover):
    await add_defect("\n".join(["示例 Đường <b>&"] * 120))
    await sign_handover()

    assert (await download_text(customer_client, handover)).count("示例 Đường <b>&") == 120


async def test_customer_keeps_the_certificate_after_the_job_closes(
    factory, job, customer_client, handover, sign_handover
):
    await sign_handover()
    await factory.update_row(job, status=JobStatus.CLOSED)

    assert "signed by Amara Okafor" in await download_text(customer_client, handover)


async def test_certificate_is_in_the_company_export(resources, admin_client, sign_handover):
    await sign_handover()

    archive = await export_company(resources, admin_client)

    assert "paperwork/J-0214-handover-certificate.pdf" in archive.namelist()
