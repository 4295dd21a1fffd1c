import type { ChecklistItem } from './records';

export const MAX_CHECKLIST_ITEM_COUNT = 100;

export interface ChecklistItemUpdate {
  itemId: string;
  isDone: boolean;
  /** Marks the item as not applicable. Requires `isDone`. */
  notApplicableReason?: string;
}

export function getItemUpdateKind(update: ChecklistItemUpdate): 'tick' | 'untick' | 'notApplicable' {
  if (update.notApplicableReason) {
    return 'notApplicable';
  }
  return update.isDone ? 'tick' : 'untick';
}

/** Returns `checklist` with one item's state set. A repeated update keeps `doneBy` and `doneAt`. */
export function setChecklistItem(
  checklist: readonly ChecklistItem[],
  update: ChecklistItemUpdate,
  { memberId, createdAt }: { memberId: string; createdAt: string },
): ChecklistItem[] {
  const { itemId, isDone, notApplicableReason = null } = update;
  return checklist.map(item =>
    item.id === itemId && (item.done !== isDone || item.notApplicableReason !== notApplicableReason)
      ? {
          ...item,
          done: isDone,
          doneBy: isDone ? memberId : null,
          doneAt: isDone ? createdAt : null,
          notApplicableReason,
        }
      : item,
  );
}

/** Keeps an existing item with the same `id`: it is the server's copy of a create that is still queued. */
export function appendChecklistItem(
  checklist: ChecklistItem[],
  newItem: Pick<ChecklistItem, 'id' | 'text' | 'addedBy'>,
): ChecklistItem[] {
  return checklist.some(item => item.id === newItem.id)
    ? checklist
    : [...checklist, { ...newItem, done: false, doneBy: null, doneAt: null, notApplicableReason: null }];
}

/** Items that are not applicable count as done. */
export function countDoneItems(checklist: readonly ChecklistItem[]): number {
  return checklist.filter(item => item.done).length;
}
