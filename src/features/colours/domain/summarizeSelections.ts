import { addDays, toBusinessDate } from '../../../shared/domain/dates';
import type { EventRecord } from '../../../shared/domain/records';
import { isApplicable, isEditable, type SelectionDetail } from './selectionDetails';

export interface SelectionSummary {
  chosenCount: number;
  /** Excludes categories that have nothing to choose. */
  totalCount: number;
  /** Whether the customer still has to choose or submit. */
  isOpen: boolean;
  /** The last day that is not overdue. */
  dueDate: string;
  /** A selection that staff unlocked after `dueDate` could not have been submitted by it. */
  hasLateUnlock: boolean;
  isOverdue: boolean;
}

interface DeadlineInputs {
  contractDate: string;
  selectionDeadlineDays: number;
  today: string;
  timezone: string;
  /** The job's events. Only its unlocks are read. */
  events: readonly EventRecord[];
}

function listUnlockDates(
  selections: readonly SelectionDetail[],
  { today, timezone, events }: DeadlineInputs,
): string[] {
  const unlocks = events.filter(event => event.kind === 'colours_unlocked');
  const unlockDates = unlocks.map(event => toBusinessDate(event.createdAt, timezone));
  // An unlock that is still queued has no event yet.
  const hasQueuedUnlock = selections.some(
    ({ id, unlockReason }) => unlockReason && !unlocks.some(event => event.subjectId === id),
  );
  return hasQueuedUnlock ? [...unlockDates, today] : unlockDates;
}

export function summarizeSelections(
  selections: readonly SelectionDetail[],
  inputs: DeadlineInputs,
): SelectionSummary {
  const { contractDate, selectionDeadlineDays, today } = inputs;
  const isOpen = selections.some(isEditable);
  const dueDate = addDays(contractDate, selectionDeadlineDays);
  const hasLateUnlock = listUnlockDates(selections, inputs).some(date => date > dueDate);
  return {
    chosenCount: selections.filter(selection => selection.optionId !== null).length,
    totalCount: selections.filter(isApplicable).length,
    isOpen,
    dueDate,
    hasLateUnlock,
    isOverdue: isOpen && today > dueDate && !hasLateUnlock,
  };
}
