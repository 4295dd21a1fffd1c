import type { ChecklistItem } from './records';

/** Returns `checklist` with one item's `done` set. A repeated tick keeps `doneBy` and `doneAt`. */
export function setChecklistItem(
  checklist: readonly ChecklistItem[],
  itemId: string,
  isDone: boolean,
  { memberId, createdAt }: { memberId: string; createdAt: string },
): ChecklistItem[] {
  return checklist.map(item =>
    item.id === itemId && item.done !== isDone
      ? { ...item, done: isDone, doneBy: isDone ? memberId : null, doneAt: isDone ? createdAt : null }
      : item,
  );
}

export function countDoneItems(checklist: readonly ChecklistItem[]): number {
  return checklist.filter(item => item.done).length;
}
