import { randomUUID } from 'node:crypto';
import type { ChecklistItem } from '../../../src/shared/domain/records';
import { checkRule } from './errors';

export function buildChecklist(texts: string[]): ChecklistItem[] {
  return texts.map(text => ({
    id: randomUUID(),
    text,
    done: false,
    doneBy: null,
    doneAt: null,
    notApplicableReason: null,
    addedBy: null,
  }));
}

export function checkChecklistComplete(checklist: ChecklistItem[]): void {
  const isComplete = checklist.every(item => item.done);
  checkRule(isComplete, 'checklist_incomplete', 'a checklist item has done=false');
}
