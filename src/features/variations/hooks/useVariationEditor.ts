import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Variation } from '../../../shared/domain/records';
import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { generateId } from '../../../shared/lib/generateId';
import { type RouteParams, useAppNavigation } from '../../../shared/navigation';
import { buildPatch, useMoneyFormatter, useMutate, useWorkspace } from '../../../shared/sync';
import { useConfirm, useToast } from '../../../shared/ui';
import { useIsEmailHeld } from '../../emailHold';
import { calculateSubtotal, type LineItem } from '../../lineItems';
import {
  collectRejectedFields,
  createVariation,
  sendVariation,
  updateVariation,
} from '../application/variationMutations';
import { formatPriceChange } from '../domain/variationLabels';
import {
  createVariationSchema,
  findItemsError,
  toFormValues,
  type VariationFields,
  type VariationFormValues,
} from '../domain/variationSchema';

interface VariationEditorViewModel {
  /** Submitting it saves and sends. */
  form: AppForm<VariationFormValues>;
  items: LineItem[];
  total: string;
  setItems(items: LineItem[]): void;
  saveDraft(): void;
}

export function useVariationEditor(
  { jobId, variationId, rejectionId }: RouteParams['VariationEditor'],
  variation: Variation | undefined,
): VariationEditorViewModel {
  const { t } = useTranslation('variations');
  const navigation = useAppNavigation();
  const { queue } = useWorkspace();
  const mutate = useMutate();
  const confirm = useConfirm();
  const showToast = useToast();
  const formatMoney = useMoneyFormatter();
  const isEmailHeld = useIsEmailHeld(jobId);
  const shouldSendRef = useRef(false);
  const [original] = useState(variation);
  const [rejectedFields] = useState(() =>
    rejectionId ? collectRejectedFields(queue.listEntries('rejected'), rejectionId) : {},
  );

  /** Resolves to the saved variation's id. One that is no longer a draft is saved as a new one. */
  async function saveFields(fields: VariationFields): Promise<string> {
    if (!original || variation?.status !== 'draft') {
      const id = generateId();
      await mutate(createVariation, { id, jobId, changes: fields });
      return id;
    }
    const patch = buildPatch(original, fields);
    if (patch) {
      await mutate(updateVariation, { id: original.id, jobId, ...patch });
    }
    return original.id;
  }

  function confirmSend({ items, extraWorkingDays }: VariationFields): Promise<boolean> {
    return confirm({
      title: t('editor.sendTitle'),
      message: t(isEmailHeld ? 'editor.heldSendMessage' : 'editor.sendMessage', {
        amount: formatPriceChange(calculateSubtotal(items), formatMoney),
        days: t('dayCount', { count: extraWorkingDays }),
      }),
      confirmLabel: t(isEmailHeld ? 'editor.heldSendConfirm' : 'editor.sendConfirm'),
    });
  }

  async function submitFields(fields: VariationFields): Promise<void> {
    const shouldSend = shouldSendRef.current;
    const itemsError = findItemsError(fields, shouldSend);
    if (itemsError) {
      showToast(itemsError, 'error');
      return;
    }
    if (shouldSend && !(await confirmSend(fields))) {
      return;
    }
    const id = await saveFields(fields);
    // Requeuing the dependants would repeat edits that are in this save, or send without confirmation.
    if (rejectionId) {
      await queue.discardRejection(rejectionId);
    }
    if (shouldSend) {
      await mutate(sendVariation, { id, jobId, expectedTotal: calculateSubtotal(fields.items) });
      navigation.replace('Variation', { variationId: id });
    } else {
      showToast(t('editor.saved'));
      navigation.goBack();
    }
  }

  const form = useAppForm({
    schema: createVariationSchema(),
    defaultValues: toFormValues({ ...original, ...rejectedFields }),
    onSubmit: submitFields,
  });
  useUnsavedChangesGuard(form, variationId ? undefined : `variation/${jobId}`);
  const { field } = useController({ control: form.control, name: 'items' });

  function submitForm(shouldSend: boolean): void {
    shouldSendRef.current = shouldSend;
    form.submit();
  }

  return {
    form: { ...form, submit: () => submitForm(true) },
    items: field.value,
    total: calculateSubtotal(field.value),
    setItems: field.onChange,
    saveDraft: () => submitForm(false),
  };
}
