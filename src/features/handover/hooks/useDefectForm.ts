import { useState } from 'react';
import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { generateId } from '../../../shared/lib/generateId';
import { type RouteParams, useAppNavigation } from '../../../shared/navigation';
import { buildPatch, useMutate, useRecord, useRejectedPayload } from '../../../shared/sync';
import { createDefect, updateDefect } from '../application/handoverMutations';
import { createDefectSchema, type DefectFormValues } from '../domain/handoverSchemas';

const BLANK_DEFECT: DefectFormValues = { description: '', area: '', photoPaths: [] };

export function useDefectForm({
  jobId,
  defectId,
  rejectionId,
}: RouteParams['DefectForm']): AppForm<DefectFormValues> {
  const navigation = useAppNavigation();
  const mutate = useMutate();
  // Conflicts are judged against the values that the form opened with.
  const [{ description, area, photoPaths }] = useState(useRecord('defect', defectId) ?? BLANK_DEFECT);
  const rejectedCreate = useRejectedPayload(createDefect, rejectionId);
  const rejectedUpdate = useRejectedPayload(updateDefect, rejectionId);

  async function saveDefect(fields: DefectFormValues): Promise<void> {
    const patch = buildPatch({ description, area, photoPaths }, fields);
    if (!defectId) {
      await mutate(createDefect, { id: rejectedCreate?.id ?? generateId(), jobId, fields }, { rejectionId });
    } else if (patch) {
      await mutate(updateDefect, { id: defectId, jobId, patch }, { rejectionId });
    }
    navigation.goBack();
  }

  const form = useAppForm({
    schema: createDefectSchema(),
    defaultValues: {
      description,
      area,
      photoPaths,
      ...rejectedCreate?.fields,
      ...rejectedUpdate?.patch.changes,
    },
    onSubmit: saveDefect,
  });
  useUnsavedChangesGuard(form, defectId || rejectionId ? undefined : `newDefect:${jobId}`);
  return form;
}
