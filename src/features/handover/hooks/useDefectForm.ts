import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { generateId } from '../../../shared/lib/generateId';
import { type RouteParams, useAppNavigation } from '../../../shared/navigation';
import { buildPatch, useMutate, useRecord, useRejectedPayload } from '../../../shared/sync';
import { useToast } from '../../../shared/ui';
import { createDefect, updateDefect } from '../application/handoverMutations';
import { createDefectSchema, type DefectFormValues } from '../domain/handoverSchemas';

interface DefectFormViewModel {
  form: AppForm<DefectFormValues>;
  /** Saves, and then opens a blank form for the same area. */
  submitAndAddAnother(): void;
}

export function useDefectForm({
  jobId,
  area: initialArea = '',
  defectId,
  rejectionId,
}: RouteParams['DefectForm']): DefectFormViewModel {
  const { t } = useTranslation('handover');
  const showToast = useToast();
  const navigation = useAppNavigation();
  const mutate = useMutate();
  // Conflicts are judged against the values that the form opened with.
  const [{ description, area, photoPaths }] = useState(
    useRecord('defect', defectId) ?? { description: '', area: initialArea, photoPaths: [] },
  );
  const rejectedCreate = useRejectedPayload(createDefect, rejectionId);
  const rejectedUpdate = useRejectedPayload(updateDefect, rejectionId);

  const shouldAddAnotherRef = useRef(false);

  async function saveDefect(fields: DefectFormValues): Promise<void> {
    const patch = buildPatch({ description, area, photoPaths }, fields);
    if (!defectId) {
      await mutate(createDefect, { id: rejectedCreate?.id ?? generateId(), jobId, fields }, { rejectionId });
    } else if (patch) {
      await mutate(updateDefect, { id: defectId, jobId, patch }, { rejectionId });
    }
    if (shouldAddAnotherRef.current) {
      navigation.replace('DefectForm', { jobId, area: fields.area });
      showToast(t('defectForm.saved'));
    } else {
      navigation.goBack();
    }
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

  function submitDefect(shouldAddAnother: boolean): void {
    shouldAddAnotherRef.current = shouldAddAnother;
    form.submit();
  }

  return {
    form: { ...form, submit: () => submitDefect(false) },
    submitAndAddAnother: () => submitDefect(true),
  };
}
