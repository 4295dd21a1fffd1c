"""Each change names one item and runs under the company lock, so concurrent changes to a list merge."""

from uuid import UUID

from ridgecap.checklists.models import ChecklistItem
from ridgecap.checklists.schemas import MAX_ITEM_COUNT, ChecklistItemCreate, ChecklistItemUpdate
from ridgecap.common.errors import NotFoundError, RuleError
from ridgecap.transactions.context import WriteContext


def build_checklist(texts: list[str]) -> list[ChecklistItem]:
    return [ChecklistItem(text=text) for text in texts]


def find_item(checklist: list[ChecklistItem], item_id: UUID) -> ChecklistItem | None:
    return next((item for item in checklist if item.id == item_id), None)


def apply_item_update(
    context: WriteContext, checklist: list[ChecklistItem], item_id: UUID, body: ChecklistItemUpdate
) -> list[ChecklistItem]:
    """Return `checklist` with one item's state set. A repeated update keeps `done_by` and `done_at`."""
    item = find_item(checklist, item_id)
    if item is None:
        raise NotFoundError(f"the checklist has no item with id={item_id}")
    if (item.done, item.not_applicable_reason) == (body.done, body.not_applicable_reason):
        return checklist
    updated_item = item.model_copy(
        update={
            "done": body.done,
            "done_by": context.actor.id if body.done else None,
            "done_at": context.cap_timestamp(body.occurred_at) if body.done else None,
            "not_applicable_reason": body.not_applicable_reason,
        }
    )
    return [updated_item if other_item is item else other_item for other_item in checklist]


def append_item(
    context: WriteContext, checklist: list[ChecklistItem], body: ChecklistItemCreate
) -> list[ChecklistItem]:
    if len(checklist) >= MAX_ITEM_COUNT:
        raise RuleError("checklist_full", f"the checklist has the maximum of {MAX_ITEM_COUNT} items")
    return [*checklist, ChecklistItem(id=body.id, text=body.text, added_by=context.actor.id)]


def remove_item(checklist: list[ChecklistItem], item: ChecklistItem) -> list[ChecklistItem]:
    if item.added_by is None:
        raise RuleError("item_from_template", f"item {item.id} has addedBy=null, so it cannot be deleted")
    return [other_item for other_item in checklist if other_item is not item]


def check_checklist_complete(checklist: list[ChecklistItem]) -> None:
    remaining_count = sum(not item.done for item in checklist)
    if remaining_count:
        message = f"{remaining_count} of {len(checklist)} checklist items have done=false"
        raise RuleError("checklist_incomplete", message)
