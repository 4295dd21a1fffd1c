import { useState } from 'react';
import type { Job } from '../../../shared/domain/records';
import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation';
import { buildPatch, useMutate, useRejectedPayload } from '../../../shared/sync';
import { updateJob } from '../application/jobMutations';
import { createJobSchema, type JobFields } from '../domain/jobSchema';

export function useEditJobForm(
  { id, address, contractDate, startDate, supervisorId }: Job,
  rejectionId: string | undefined,
): AppForm<JobFields> {
  const navigation = useAppNavigation();
  const mutate = useMutate();
  // Conflicts are judged against the values that the form opened with.
  const [originalFields] = useState<JobFields>({ address, contractDate, startDate, supervisorId });
  const rejectedUpdate = useRejectedPayload(updateJob, rejectionId);

  async function saveJob(fields: JobFields): Promise<void> {
    const patch = buildPatch(originalFields, fields);
    if (patch) {
      await mutate(updateJob, { id, patch }, { rejectionId });
    }
    navigation.goBack();
  }

  const form = useAppForm({
    schema: createJobSchema(),
    defaultValues: { ...originalFields, ...rejectedUpdate?.patch.changes },
    onSubmit: saveJob,
  });
  useUnsavedChangesGuard(form);
  return form;
}
