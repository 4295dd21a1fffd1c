import { addDays } from '../../../shared/domain/dates';
import { isApplicable, isEditable, type SelectionDetail } from './selectionDetails';

export interface SelectionSummary {
  chosenCount: number;
  /** Excludes categories that have nothing to choose. */
  totalCount: number;
  /** Whether the customer still has to choose or submit. */
  isOpen: boolean;
  /** The last day that is not overdue. */
  dueDate: string;
  isOverdue: boolean;
}

interface DeadlineInputs {
  contractDate: string;
  selectionDeadlineDays: number;
  today: string;
}

export function summarizeSelections(
  selections: readonly SelectionDetail[],
  { contractDate, selectionDeadlineDays, today }: DeadlineInputs,
): SelectionSummary {
  const isOpen = selections.some(isEditable);
  const dueDate = addDays(contractDate, selectionDeadlineDays);
  return {
    chosenCount: selections.filter(selection => selection.optionId !== null).length,
    totalCount: selections.filter(isApplicable).length,
    isOpen,
    dueDate,
    isOverdue: isOpen && today > dueDate,
  };
}
