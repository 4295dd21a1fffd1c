from tests.files.builders import build_photo, expire_unreferenced_files, upload_file
from tests.mail.support import pop_subjects
from tests.selections.builders import list_events
from tests.support.responses import get_error
from tests.variations.builders import POWER_POINTS, approve_variation, create_draft, post_action


async def test_send_is_refused_if_total_changed(sales_client, draft):
    response = await post_action(sales_client, draft, "send", expectedTotal="-640.00")

    assert get_error(response) == (422, "variation_total_changed")


async def test_variation_that_changes_nothing_cannot_be_sent(sales_client, job):
    draft = await create_draft(sales_client, job, items=[])

    response = await post_action(sales_client, draft, "send")

    assert get_error(response) == (422, "variation_empty")


async def test_variation_of_time_alone_can_be_sent(sales_client, job):
    draft = await create_draft(sales_client, job, items=[], extraWorkingDays=3)

    response = await post_action(sales_client, draft, "send", expectedTotal="0")

    assert response.json()["status"] == "sent"


async def test_repeated_send_emails_customer_once(resources, sales_client, customer, sent_variation):
    (await post_action(sales_client, sent_variation, "send")).raise_for_status()

    assert await pop_subjects(resources, customer.email) == ["Variation 1 needs your approval"]


async def test_approval_adds_to_earlier_approvals(sales_client, job, approved_variation, approve_latest):
    await create_draft(sales_client, job, items=[POWER_POINTS | {"qty": "1", "kind": "credit"}])

    credit = await approve_latest()

    assert credit["priceAfterApproval"] == "1560.00"


async def test_approval_emails_supervisor(resources, supervisor, approved_variation):
    assert await pop_subjects(resources, supervisor.email) == ["Variation 1 for 1 Test Street is approved"]


async def test_blank_signature_is_refused(customer_client, sent_variation):
    path = await upload_file(customer_client, build_photo())

    response = await post_action(
        customer_client, sent_variation, "approve", signerName="A", signaturePath=path
    )

    assert get_error(response) == (422, "signature_blank")


async def test_staff_can_download_signature_after_clean_up(resources, sales_client, approved_variation):
    await expire_unreferenced_files(resources)

    response = await sales_client.get(approved_variation["signaturePath"])

    assert response.status_code == 200


async def test_withdrawn_variation_cannot_be_approved(sales_client, customer_client, sent_variation):
    await post_action(sales_client, sent_variation, "withdraw")

    response = await approve_variation(customer_client, sent_variation)

    assert get_error(response) == (422, "variation_not_sent")


async def test_approved_variation_cannot_be_withdrawn(sales_client, approved_variation):
    response = await post_action(sales_client, approved_variation, "withdraw")

    assert get_error(response) == (422, "variation_answered")


async def test_approved_variation_cannot_be_declined(customer_client, approved_variation):
    response = await post_action(customer_client, approved_variation, "decline", reason="Too dear")

    assert get_error(response) == (422, "variation_not_sent")


async def test_decline_keeps_reason(customer_client, sent_variation):
    variation = (await post_action(customer_client, sent_variation, "decline", reason="Too dear")).json()

    assert (variation["status"], variation["declineReason"]) == ("declined", "Too dear")


async def test_decline_emails_seller(resources, customer_client, sales, sent_variation):
    await post_action(customer_client, sent_variation, "decline", reason="Too dear")

    assert await pop_subjects(resources, sales.email) == ["Variation 1 for 1 Test Street was declined"]


async def test_customer_is_told_once_of_a_withdrawal(
    resources, sales_client, customer, customer_client, sent_variation
):
    await post_action(sales_client, sent_variation, "withdraw")
    await post_action(sales_client, sent_variation, "withdraw")

    assert [event["isRecipient"] for event in await list_events(customer_client, "variation_withdrawn")] == [
        True
    ]
    assert "Variation 1 was withdrawn" in await pop_subjects(resources, customer.email)


async def test_customer_is_not_told_of_a_withdrawn_draft(sales_client, customer_client, draft):
    await post_action(sales_client, draft, "withdraw")

    assert await list_events(customer_client, "variation_withdrawn") == []
