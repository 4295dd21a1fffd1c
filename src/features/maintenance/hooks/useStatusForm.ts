import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MaintenanceRequest } from '../../../shared/domain/records';
import { type AppForm, useAppForm } from '../../../shared/forms';
import { generateId } from '../../../shared/lib/generateId';
import { useMutate, useRejectedPayload } from '../../../shared/sync';
import type { ChipOption } from '../../../shared/ui';
import { setRequestStatus } from '../application/maintenanceMutations';
import { createStatusSchema, type StatusFormValues } from '../domain/requestSchemas';
import { getVisitDate, type RequestStatus, STATUS_TRANSITIONS } from '../domain/requestStatus';

interface StatusFormViewModel {
  form: AppForm<StatusFormValues>;
  selectedStatus: RequestStatus;
  statusOptions: ChipOption<RequestStatus>[];
}

export function useStatusForm(
  request: MaintenanceRequest,
  rejectionId: string | undefined,
  onSaved: () => void,
): StatusFormViewModel {
  const { t } = useTranslation('maintenance');
  const mutate = useMutate();
  const [expectedValues] = useState({ status: request.status, scheduledDate: request.scheduledDate });
  const rejectedChange = useRejectedPayload(setRequestStatus, rejectionId);
  const nextStatuses = STATUS_TRANSITIONS[expectedValues.status];

  async function saveStatus({ status, scheduledDate, comment }: StatusFormValues): Promise<void> {
    const change = {
      id: request.id,
      fields: status === 'scheduled' ? { status, scheduledDate } : { status },
      expectedValues,
      comment: comment ? { id: generateId(), text: comment } : null,
    };
    // `rejectionId` may identify a refused comment, which this change must not replace.
    await mutate(setRequestStatus, change, { rejectionId: rejectedChange && rejectionId });
    onSaved();
  }

  const form = useAppForm({
    schema: createStatusSchema(),
    defaultValues: {
      status: nextStatuses.find(status => status === rejectedChange?.fields.status) ?? nextStatuses[0],
      scheduledDate: rejectedChange?.fields.scheduledDate ?? getVisitDate(request),
      comment: rejectedChange?.comment?.text ?? '',
    },
    onSubmit: saveStatus,
  });

  return {
    form,
    selectedStatus: useWatch({ control: form.control, name: 'status' }),
    statusOptions: nextStatuses.map(status => ({
      value: status,
      label: status === expectedValues.status ? t('statusForm.reschedule') : t(`status.${status}`),
    })),
  };
}
