import { useEffect, useState } from 'react';
import type { JobStage } from '../../../shared/domain/records';
import { getPreviousDate, type WorkingDays } from '../../../shared/domain/workingDays';
import { type AppForm, useAppForm } from '../../../shared/forms';
import { buildPatch, useMutate, useRejectedPayload, useWorkingDays } from '../../../shared/sync';
import { updatePlannedDates } from '../application/stagePlanMutations';
import { createPlannedDatesSchema, type PlannedDates } from '../domain/stageSchemas';

/** The end that keeps the stage's length if it starts on `newStart`. */
function calculateMovedEnd(
  { plannedStart, plannedEnd }: PlannedDates,
  newStart: string | null,
  workingDays: WorkingDays,
): string | null {
  if (!plannedStart || !plannedEnd || !newStart || newStart === plannedStart) {
    return plannedEnd;
  }
  const dayCount = Math.max(1, workingDays.countDays(getPreviousDate(plannedStart), plannedEnd));
  return workingDays.addDays(getPreviousDate(newStart), dayCount);
}

export function usePlannedDatesForm(
  stage: JobStage,
  rejectionId: string | undefined,
  onSaved: () => void,
): AppForm<PlannedDates> {
  const mutate = useMutate();
  const workingDays = useWorkingDays();
  // Conflicts are judged against the values that the form opened with.
  const [originalStage] = useState(stage);
  const { id, plannedStart, plannedEnd, pinnedEnd } = originalStage;
  const rejectedUpdate = useRejectedPayload(updatePlannedDates, rejectionId);

  async function saveDates(dates: PlannedDates): Promise<void> {
    // An end that only followed the start is left unpinned.
    const uneditedEnd = pinnedEnd
      ? plannedEnd
      : calculateMovedEnd(originalStage, dates.plannedStart, workingDays);
    const patch = buildPatch({ plannedStart, plannedEnd: uneditedEnd }, dates);
    if (patch) {
      await mutate(updatePlannedDates, { id, patch }, { rejectionId });
    }
    onSaved();
  }

  const rejectedStart = rejectedUpdate?.patch.changes.plannedStart ?? null;
  const form = useAppForm({
    schema: createPlannedDatesSchema(),
    defaultValues: {
      plannedStart,
      plannedEnd: calculateMovedEnd(originalStage, rejectedStart, workingDays),
      ...rejectedUpdate?.patch.changes,
    },
    onSubmit: saveDates,
  });

  const { subscribe, setValue } = form;
  useEffect(
    () =>
      subscribe({
        name: 'plannedStart',
        formState: { values: true },
        callback({ name, values }) {
          if (name === 'plannedStart' && values.plannedStart && plannedStart && plannedEnd) {
            setValue('plannedEnd', calculateMovedEnd(originalStage, values.plannedStart, workingDays));
          }
        },
      }),
    [subscribe, setValue, originalStage, plannedStart, plannedEnd, workingDays],
  );
  return form;
}
