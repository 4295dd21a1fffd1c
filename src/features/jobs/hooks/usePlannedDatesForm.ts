import { useState } from 'react';
import type { JobStage } from '../../../shared/domain/records';
import { type AppForm, useAppForm } from '../../../shared/forms';
import { buildPatch, useMutate, useRejectedPayload } from '../../../shared/sync';
import { updatePlannedDates } from '../application/stageMutations';
import { createPlannedDatesSchema, type PlannedDates } from '../domain/stageSchemas';

export function usePlannedDatesForm(
  { id, plannedStart, plannedEnd }: JobStage,
  rejectionId: string | undefined,
  onSaved: () => void,
): AppForm<PlannedDates> {
  const mutate = useMutate();
  // Conflicts are judged against the values that the form opened with.
  const [originalDates] = useState<PlannedDates>({ plannedStart, plannedEnd });
  const rejectedUpdate = useRejectedPayload(updatePlannedDates, rejectionId);

  async function saveDates(dates: PlannedDates): Promise<void> {
    const patch = buildPatch(originalDates, dates);
    if (patch) {
      await mutate(updatePlannedDates, { id, patch }, { rejectionId });
    }
    onSaved();
  }

  return useAppForm({
    schema: createPlannedDatesSchema(),
    defaultValues: { ...originalDates, ...rejectedUpdate?.patch.changes },
    onSubmit: saveDates,
  });
}
