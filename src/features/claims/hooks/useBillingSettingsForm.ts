import { useState } from 'react';
import type { BillingSettings } from '../../../shared/domain/records';
import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation';
import { buildPatch, useMutate, useRejectedPayload } from '../../../shared/sync';
import { updateBillingSettings } from '../application/billingMutations';
import { type BillingFields, type BillingFormValues, createBillingSchema } from '../domain/claimSchemas';

export function useBillingSettingsForm(
  settings: BillingSettings,
  rejectionId: string | undefined,
): AppForm<BillingFormValues> {
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const [{ id, companyId, depositPercent, stageShares, ...originalFields }] = useState(settings);
  const rejectedChanges = useRejectedPayload(updateBillingSettings, rejectionId)?.patch.changes;
  const initialFields = { ...originalFields, ...rejectedChanges };
  const form = useAppForm({
    schema: createBillingSchema(),
    defaultValues: { ...initialFields, paymentTermsDays: String(initialFields.paymentTermsDays) },
    async onSubmit(fields) {
      const patch = buildPatch<BillingFields>(originalFields, fields);
      if (patch) {
        await mutate(updateBillingSettings, { id, patch }, { rejectionId });
      }
      navigation.goBack();
    },
  });
  useUnsavedChangesGuard(form);
  return form;
}
