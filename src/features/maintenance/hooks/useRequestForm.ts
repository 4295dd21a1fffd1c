import { useState } from 'react';
import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { generateId } from '../../../shared/lib/generateId';
import { type Disclosure, useDisclosure } from '../../../shared/lib/useDisclosure';
import { type RouteParams, useAppNavigation } from '../../../shared/navigation';
import { buildPatch, useMutate, useRecord, useRejectedPayload } from '../../../shared/sync';
import { createRequest, updateRequest } from '../application/maintenanceMutations';
import type { MaintenanceCover } from '../domain/maintenanceCover';
import { createRequestSchema, type RequestFormValues } from '../domain/requestSchemas';
import { useMaintenanceCover } from './useMaintenanceCover';

const BLANK_REQUEST: RequestFormValues = {
  title: '',
  description: '',
  area: '',
  priority: 'normal',
  photoPaths: [],
};

interface RequestFormViewModel {
  form: AppForm<RequestFormValues>;
  cover: MaintenanceCover | null;
  coverEndedSheet: Disclosure;
}

function toFormValues({
  title,
  description,
  area,
  priority,
  photoPaths,
}: RequestFormValues): RequestFormValues {
  return { title, description, area, priority, photoPaths };
}

export function useRequestForm({
  jobId,
  requestId,
  rejectionId,
}: RouteParams['RequestForm']): RequestFormViewModel {
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const cover = useMaintenanceCover(jobId);
  const coverEndedSheet = useDisclosure();
  // Conflicts are judged against the values that the form opened with.
  const [originalValues] = useState<RequestFormValues>(
    useRecord('maintenanceRequest', requestId) ?? BLANK_REQUEST,
  );
  const rejectedCreate = useRejectedPayload(createRequest, rejectionId);
  const rejectedUpdate = useRejectedPayload(updateRequest, rejectionId);

  async function raiseRequest(fields: RequestFormValues): Promise<void> {
    // The period can end while the form is open, or while its request waits in "Not sent".
    if (cover?.hasEnded) {
      coverEndedSheet.open();
      return;
    }
    const id = rejectedCreate?.id ?? generateId();
    await mutate(createRequest, { id, jobId, fields }, { rejectionId });
    navigation.replace('RequestDetail', { requestId: id });
  }

  async function saveChanges(id: string, { photoPaths, ...fields }: RequestFormValues): Promise<void> {
    const patch = buildPatch(originalValues, fields);
    if (patch) {
      await mutate(updateRequest, { id, jobId, patch }, { rejectionId });
    }
    navigation.goBack();
  }

  const form = useAppForm({
    schema: createRequestSchema(),
    defaultValues: toFormValues({
      ...originalValues,
      ...rejectedCreate?.fields,
      ...rejectedUpdate?.patch.changes,
    }),
    onSubmit: values => (requestId ? saveChanges(requestId, values) : raiseRequest(values)),
  });
  useUnsavedChangesGuard(form, requestId || rejectionId ? undefined : `newRequest:${jobId}`);
  return { form, cover, coverEndedSheet };
}
