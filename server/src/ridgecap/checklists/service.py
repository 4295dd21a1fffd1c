from uuid import UUID

from ridgecap.checklists.models import ChecklistItem
from ridgecap.checklists.schemas import ChecklistItemUpdate
from ridgecap.common.errors import NotFoundError, RuleError
from ridgecap.transactions.context import WriteContext


def build_checklist(texts: list[str]) -> list[ChecklistItem]:
    return [ChecklistItem(text=text) for text in texts]


def apply_item_update(
    context: WriteContext, checklist: list[ChecklistItem], item_id: UUID, body: ChecklistItemUpdate
) -> list[ChecklistItem]:
    """Return `checklist` with one item's `done` set. A repeated tick keeps `done_by` and `done_at`."""
    item = next((item for item in checklist if item.id == item_id), None)
    if item is None:
        raise NotFoundError(f"the checklist has no item with id={item_id}")
    if item.done == body.done:
        return checklist
    updated_item = ChecklistItem(
        id=item.id,
        text=item.text,
        done=body.done,
        done_by=context.actor.id if body.done else None,
        done_at=context.cap_timestamp(body.occurred_at) if body.done else None,
    )
    return [updated_item if other_item is item else other_item for other_item in checklist]


def check_checklist_complete(checklist: list[ChecklistItem]) -> None:
    remaining_count = sum(not item.done for item in checklist)
    if remaining_count:
        message = f"{remaining_count} of {len(checklist)} checklist items have done=false"
        raise RuleError("checklist_incomplete", message)
