import clsx from 'clsx';
import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type AppForm, DateField, MoneyField } from '../../../shared/forms';
import { Text, useIsCompactWindow } from '../../../shared/ui';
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
  const isCompact = useIsCompactWindow();
  const fieldClass = isCompact ? 'flex-none' : 'flex-1';
  return (
    <>
      <View className="gap-1.5">
        <View className={clsx('gap-3', isCompact ? 'flex-col' : 'flex-row')}>
          <View className={fieldClass}>
            <MoneyField
              form={form}
              name={toPath('billedAmount')}
              nextName={toPath('paidAmount')}
              label={t('form.billedAmount')}
              placeholder="0"
            />
          </View>
          <View className={fieldClass}>
            <MoneyField
              form={form}
              name={toPath('paidAmount')}
              label={t('form.paidAmount')}
              placeholder="0"
            />
          </View>
        </View>
        <Text variant="caption">{t('form.amountsHint')}</Text>
      </View>
      {hasDueDate && <DateField form={form} name={toPath('dueOn')} label={t('form.dueOn')} />}
    </>
  );
}
