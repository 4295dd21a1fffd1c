import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type AppForm, DateField, MoneyField } from '../../../shared/forms';
import type { OpeningFields } from '../domain/runningJobSchemas';

interface AmountFieldsProps<Values extends OpeningFields> {
  form: AppForm<Values>;
  hasDueDate: boolean;
}

export function AmountFields<Values extends OpeningFields>({
  form,
  hasDueDate,
}: AmountFieldsProps<Values>): ReactNode {
  const { t } = useTranslation('runningJobs');
  // TypeScript cannot resolve the paths of a type parameter.
  const toPath = (name: keyof OpeningFields): Path<Values> => name as Path<Values>;
  return (
    <>
      <MoneyField
        form={form}
        name={toPath('billedAmount')}
        nextName={toPath('paidAmount')}
        label={t('form.billedAmount')}
        hint={t('form.billedAmountHint')}
        placeholder="0"
      />
      <MoneyField form={form} name={toPath('paidAmount')} label={t('form.paidAmount')} placeholder="0" />
      {hasDueDate && <DateField form={form} name={toPath('dueOn')} label={t('form.dueOn')} />}
    </>
  );
}
