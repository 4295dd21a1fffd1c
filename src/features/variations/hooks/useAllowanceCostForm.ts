import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { isZero } from '../../../shared/domain/money';
import type { Variation } from '../../../shared/domain/records';
import { type AppForm, createMoneySchema, useAppForm } from '../../../shared/forms';
import { generateId } from '../../../shared/lib/generateId';
import { useMutate } from '../../../shared/sync';
import { useToast } from '../../../shared/ui';
import { saveAllowanceCost } from '../application/variationMutations';
import { type Adjustment, type Allowance, calculateAdjustment } from '../domain/allowances';

export interface AllowanceCostOptions {
  jobId: string;
  allowance: Allowance;
  marginPercent: string;
  /** The refused cost that "Not sent" reopened. */
  rejection?: { id: string; actualCost: string };
  onClose(): void;
}

interface AllowanceCostViewModel {
  form: AppForm<{ actualCost: string }>;
  /** Null while the typed cost is not a valid amount. */
  adjustment: Adjustment | null;
  /** The pending variation that saving withdraws. */
  replacedVariation: Variation | undefined;
}

export function useAllowanceCostForm({
  jobId,
  allowance,
  marginPercent,
  rejection,
  onClose,
}: AllowanceCostOptions): AllowanceCostViewModel {
  const { t } = useTranslation('variations');
  const mutate = useMutate();
  const showToast = useToast();
  const { id: itemId, description, cost, pendingVariation } = allowance;
  const [expectedCost] = useState(cost?.actualCost ?? null);
  const moneySchema = createMoneySchema();

  async function saveCost({ actualCost }: { actualCost: string }): Promise<void> {
    const payload = { id: cost?.id ?? generateId(), jobId, itemId, description, actualCost, expectedCost };
    await mutate(saveAllowanceCost, payload, { rejectionId: rejection?.id });
    const { total } = calculateAdjustment(allowance, actualCost, marginPercent);
    const hasNewDraft = !isZero(total) && total !== pendingVariation?.total;
    showToast(t(hasNewDraft ? 'allowances.savedWithDraft' : 'allowances.saved'));
    onClose();
  }

  const form = useAppForm({
    schema: z.object({ actualCost: moneySchema }),
    defaultValues: { actualCost: rejection?.actualCost ?? expectedCost ?? '' },
    onSubmit: saveCost,
  });
  const typedCost = moneySchema.safeParse(useWatch({ control: form.control, name: 'actualCost' })).data;
  const adjustment = typedCost ? calculateAdjustment(allowance, typedCost, marginPercent) : null;
  const isReplacing = adjustment !== null && adjustment.total !== pendingVariation?.total;
  return { form, adjustment, replacedVariation: isReplacing ? pendingVariation : undefined };
}
