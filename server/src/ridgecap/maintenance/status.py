from ridgecap.common.errors import RuleError
from ridgecap.maintenance.models import MaintenanceRequest, RequestStatus

STATUS_TRANSITIONS: dict[RequestStatus, set[RequestStatus]] = {
    RequestStatus.OPEN: {
        RequestStatus.SCHEDULED,
        RequestStatus.IN_PROGRESS,
        RequestStatus.RESOLVED,
        RequestStatus.REJECTED,
    },
    RequestStatus.SCHEDULED: {
        RequestStatus.OPEN,
        RequestStatus.IN_PROGRESS,
        RequestStatus.RESOLVED,
        RequestStatus.REJECTED,
    },
    RequestStatus.IN_PROGRESS: {
        RequestStatus.OPEN,
        RequestStatus.SCHEDULED,
        RequestStatus.RESOLVED,
        RequestStatus.REJECTED,
    },
    RequestStatus.RESOLVED: {RequestStatus.OPEN},
    RequestStatus.REJECTED: {RequestStatus.OPEN},
}


def check_request_status(
    request: MaintenanceRequest, previous_status: RequestStatus, *, has_comment: bool
) -> None:
    """Check the status of `request` after an edit has been applied to it."""
    if request.status is not previous_status:
        if request.status not in STATUS_TRANSITIONS[previous_status]:
            message = f"status cannot be changed from {previous_status} to {request.status}"
            raise RuleError("request_status_not_allowed", message, field="status")
        if request.status is RequestStatus.REJECTED and not has_comment:
            raise RuleError("comment_required", "status=rejected requires comment", field="comment")
    if request.status is RequestStatus.SCHEDULED and request.scheduled_date is None:
        message = "status=scheduled requires scheduledDate"
        raise RuleError("scheduled_date_required", message, field="scheduledDate")
