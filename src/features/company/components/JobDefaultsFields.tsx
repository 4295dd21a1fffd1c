import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AppForm, TextField } from '../../../shared/forms';
import type { CompanySettingsValues } from '../domain/companySchemas';
import { UnitSuffix } from './UnitSuffix';

export function JobDefaultsFields({ form }: { form: AppForm<CompanySettingsValues> }): ReactNode {
  const { t } = useTranslation(['company', 'catalogue']);
  return (
    <>
      <TextField
        form={form}
        name="selectionDeadlineDays"
        label={t('fields.selectionDeadlineDays')}
        hint={t('catalogue:deadline.hint')}
        inputMode="numeric"
        trailing={<UnitSuffix unit={t('form.deadlineUnit')} />}
      />
      <TextField
        form={form}
        name="maintenancePeriodDays"
        label={t('fields.maintenancePeriodDays')}
        hint={t('form.maintenanceHint')}
        inputMode="numeric"
        trailing={<UnitSuffix unit={t('form.maintenanceUnit')} />}
      />
      <TextField
        form={form}
        name="allowanceMarginPercent"
        label={t('fields.allowanceMarginPercent')}
        hint={t('form.allowanceMarginHint')}
        inputMode="decimal"
        trailing={<UnitSuffix unit="%" />}
      />
    </>
  );
}
