// A step is the id of a selection, or REVIEW_STEP.
import { isEditable, type SelectionDetail } from './selectionDetails';

export const REVIEW_STEP = 'review';

export function getInitialStep(selections: readonly SelectionDetail[]): string {
  const editableSelections = selections.filter(isEditable);
  return (
    editableSelections.find(({ isMissing, unlockReason }) => isMissing || unlockReason)?.id ?? REVIEW_STEP
  );
}

export function getNextStep(selections: readonly SelectionDetail[], step: string): string {
  const stepIndex = selections.findIndex(selection => selection.id === step);
  return selections.slice(stepIndex + 1).find(isEditable)?.id ?? REVIEW_STEP;
}
