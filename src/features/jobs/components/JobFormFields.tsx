import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type AppForm, DateField, SelectField, TextField } from '../../../shared/forms';
import { useCompany } from '../../../shared/sync';
import type { JobFields } from '../domain/jobSchema';
import { useSupervisorOptions } from '../hooks/useSupervisorOptions';

export function JobFormFields({ form }: { form: AppForm<JobFields> }): ReactNode {
  const { t } = useTranslation('jobs');
  const { selectionDeadlineDays } = useCompany();
  const supervisorOptions = useSupervisorOptions(useWatch({ control: form.control, name: 'supervisorId' }));
  return (
    <>
      <TextField
        form={form}
        name="address"
        label={t('fields.address')}
        placeholder={t('form.addressPlaceholder')}
        autoCapitalize="words"
      />
      <DateField
        form={form}
        name="contractDate"
        label={t('fields.contractDate')}
        hint={t('form.contractDateHint', { count: selectionDeadlineDays })}
      />
      <DateField
        form={form}
        name="startDate"
        label={t('fields.startDate')}
        hint={t('form.startDateHint')}
        isOptional
      />
      <SelectField
        form={form}
        name="supervisorId"
        label={t('fields.supervisorId')}
        options={supervisorOptions}
        isOptional
      />
    </>
  );
}
