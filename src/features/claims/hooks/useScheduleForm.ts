import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isZero, parseDecimal } from '../../../shared/domain/money';
import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation';
import { type MutationDefinition, useMutate, useRejectedPayload } from '../../../shared/sync';
import type { SchedulePayload } from '../application/billingMutations';
import { createScheduleSchema, type ScheduleFormValues } from '../domain/claimSchemas';
import { ZERO } from '../domain/ledger';
import { formatPercent, FULL_PERCENT, type ScheduleRow, sumPercents } from '../domain/schedules';

export interface ScheduleSource extends SchedulePayload {
  mutation: MutationDefinition<SchedulePayload>;
  rejectionId: string | undefined;
}

interface ScheduleFormViewModel {
  form: AppForm<ScheduleFormValues>;
  /** With the percentages as typed. Text that is not a number counts as 0. */
  typedRows: ScheduleRow[];
}

export function useScheduleForm(source: ScheduleSource): ScheduleFormViewModel {
  const { t } = useTranslation('claims');
  const navigation = useAppNavigation();
  const mutate = useMutate();
  // Fields are matched to rows by index, so the rows must not change while the form is open.
  const [{ id, rows, expectedValues, mutation, rejectionId }] = useState(source);
  const rejectedRows = useRejectedPayload(mutation, rejectionId)?.rows;

  function getInitialText(row: ScheduleRow): string {
    const { percent } = rejectedRows?.find(({ stageId }) => stageId === row.stageId) ?? row;
    return isZero(percent) ? '' : formatPercent(percent);
  }

  function applyPercents(percents: (string | null | undefined)[]): ScheduleRow[] {
    return rows.map((row, index) => ({ ...row, percent: percents[index] ?? ZERO }));
  }

  const form: AppForm<ScheduleFormValues> = useAppForm({
    schema: createScheduleSchema(),
    defaultValues: { percents: rows.map(getInitialText) },
    async onSubmit({ percents }) {
      const editedRows = applyPercents(percents);
      const total = sumPercents(editedRows);
      if (total !== FULL_PERCENT && !isZero(total)) {
        form.setError('root', { message: t('errors.schedule_total_invalid') });
        return;
      }
      await mutate(mutation, { id, rows: editedRows, expectedValues }, { rejectionId });
      navigation.goBack();
    },
  });
  useUnsavedChangesGuard(form);
  const typedPercents = useWatch({ control: form.control, name: 'percents' });

  return { form, typedRows: applyPercents(typedPercents.map(text => parseDecimal(text)?.toFixed())) };
}
