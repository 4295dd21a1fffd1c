from datetime import date
from uuid import uuid4

import pytest

from ridgecap.maintenance.models import RequestStatus
from ridgecap.members.models import Role
from tests.jobs.support import list_events
from tests.support.responses import get_error


@pytest.fixture
async def scheduled_request(factory, maintenance_job):
    return await factory.create_request(
        maintenance_job, status=RequestStatus.SCHEDULED, scheduled_date=date(2027, 3, 8)
    )


async def update_request(client, request, **body):
    return await client.patch(f"/maintenance-requests/{request.id}", json=body)


async def test_edits_to_different_fields_merge(admin_client, sales_client, open_request):
    await update_request(admin_client, open_request, title="Tap leaks")

    response = await update_request(
        sales_client, open_request, priority="urgent", expectedValues={"priority": "normal"}
    )

    assert (response.json()["title"], response.json()["priority"]) == ("Tap leaks", "urgent")


async def test_concurrent_status_changes_conflict(admin_client, sales_client, open_request):
    await update_request(admin_client, open_request, status="resolved")

    response = await update_request(
        sales_client, open_request, status="in_progress", expectedValues={"status": "open"}
    )

    assert get_error(response) == (409, "conflict")


async def test_sales_consultant_can_be_assignee(admin_client, sales, open_request):
    response = await update_request(admin_client, open_request, assigneeId=str(sales.id))

    assert response.json()["assigneeId"] == str(sales.id)


async def test_repeated_assignment_records_one_event(admin_client, sales, open_request):
    await update_request(admin_client, open_request, assigneeId=str(sales.id))

    await update_request(admin_client, open_request, assigneeId=str(sales.id))

    events = await list_events(admin_client, "request_assigned")
    assert [event["details"]["assigneeName"] for event in events] == ["Test Sales"]


@pytest.mark.parametrize(("role", "is_active"), [(Role.CUSTOMER, True), (Role.SUPERVISOR, False)])
async def test_assignee_must_be_active_staff(factory, company, admin_client, open_request, role, is_active):
    member = await factory.create_member(company, role, active=is_active)

    response = await update_request(admin_client, open_request, assigneeId=str(member.id))

    assert response.json()["fields"] == {"assigneeId": "invalid_assignee"}


async def test_assignee_of_other_company_is_not_found(factory, admin_client, open_request):
    member = await factory.create_member(await factory.create_company(), Role.SUPERVISOR)

    response = await update_request(admin_client, open_request, assigneeId=str(member.id))

    assert response.status_code == 404


async def test_scheduling_requires_date(admin_client, open_request):
    response = await update_request(admin_client, open_request, status="scheduled")

    assert get_error(response) == (422, "scheduled_date_required")


async def test_date_of_scheduled_request_cannot_be_cleared(admin_client, scheduled_request):
    response = await update_request(admin_client, scheduled_request, scheduledDate=None)

    assert get_error(response) == (422, "scheduled_date_required")


async def test_scheduling_records_event_with_date(admin_client, open_request):
    await update_request(admin_client, open_request, status="scheduled", scheduledDate="2027-03-08")

    [event] = await list_events(admin_client, "request_status_changed")
    assert (event["details"]["requestStatus"], event["details"]["dueDate"]) == ("scheduled", "2027-03-08")


async def test_rescheduling_records_event_with_new_date(admin_client, scheduled_request):
    await update_request(admin_client, scheduled_request, scheduledDate="2027-03-10")

    [event] = await list_events(admin_client, "request_status_changed")
    assert event["details"]["dueDate"] == "2027-03-10"


async def test_rejection_requires_comment(admin_client, open_request):
    response = await update_request(admin_client, open_request, status="rejected")

    assert get_error(response) == (422, "comment_required")


async def test_customer_reads_rejection_comment(admin_client, customer_client, open_request):
    comment = {"id": str(uuid4()), "text": "Washers are not covered"}

    await update_request(admin_client, open_request, status="rejected", comment=comment)

    response = await customer_client.get(f"/comments/{comment['id']}")
    assert response.json()["text"] == "Washers are not covered"


async def test_rejected_request_is_editable_without_comment(factory, admin_client, maintenance_job):
    request = await factory.create_request(maintenance_job, status=RequestStatus.REJECTED)

    response = await update_request(admin_client, request, area="Laundry")

    assert response.json()["area"] == "Laundry"


async def test_resolved_at_is_time_of_first_resolution(clock, admin_client, open_request):
    await update_request(admin_client, open_request, status="resolved")
    clock.advance_time(hours=3)

    response = await update_request(admin_client, open_request, status="resolved")

    assert response.json()["resolvedAt"] == "2027-03-01T00:00:00.000000Z"


async def test_reopening_clears_resolved_at(admin_client, open_request):
    await update_request(admin_client, open_request, status="resolved")

    response = await update_request(admin_client, open_request, status="open")

    assert response.json()["resolvedAt"] is None


@pytest.mark.parametrize(
    ("previous_status", "new_status"),
    [
        ("open", "in_progress"),
        ("scheduled", "in_progress"),
        ("scheduled", "open"),
        ("in_progress", "resolved"),
        ("resolved", "open"),
        ("rejected", "open"),
    ],
)
async def test_allowed_transition_is_applied(
    factory, admin_client, maintenance_job, previous_status, new_status
):
    request = await factory.create_request(maintenance_job, status=previous_status)

    response = await update_request(admin_client, request, status=new_status)

    assert response.json()["status"] == new_status


@pytest.mark.parametrize(
    ("previous_status", "new_status"),
    [("resolved", "rejected"), ("resolved", "in_progress"), ("rejected", "resolved")],
)
async def test_other_transition_is_refused(
    factory, admin_client, maintenance_job, previous_status, new_status
):
    request = await factory.create_request(maintenance_job, status=previous_status)

    response = await update_request(admin_client, request, status=new_status)

    assert get_error(response) == (422, "request_status_not_allowed")


async def test_request_of_closed_job_can_be_resolved(clock, admin_client, open_request):
    clock.set_time("2028-02-21T00:00+11:00")

    response = await update_request(admin_client, open_request, status="resolved")

    assert response.json()["status"] == "resolved"


async def test_customer_cannot_edit_request(customer_client, open_request):
    response = await update_request(customer_client, open_request, priority="urgent")

    assert response.status_code == 403
