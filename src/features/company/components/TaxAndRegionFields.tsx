import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AppForm, TextField } from '../../../shared/forms';
import { Section } from '../../../shared/ui';
import type { CompanySettingsValues } from '../domain/companySchemas';
import { TaxNumberField } from './IdentityFields';
import { RegionalFields } from './RegionalFields';
import { toProfileForm } from './toProfileForm';
import { UnitSuffix } from './UnitSuffix';

interface TaxAndRegionFieldsProps {
  form: AppForm<CompanySettingsValues>;
  isCurrencyLocked: boolean;
}

export function TaxAndRegionFields({ form, isCurrencyLocked }: TaxAndRegionFieldsProps): ReactNode {
  const { t } = useTranslation('company');
  return (
    <>
      <TaxNumberField form={form} name="taxNumber" />
      <TextField
        form={form}
        name="taxRate"
        label={t('fields.taxRate')}
        hint={t('form.taxRateHint')}
        inputMode="decimal"
        trailing={<UnitSuffix unit="%" />}
      />
      <Section title={t('form.location')}>
        <RegionalFields form={toProfileForm(form)} isCurrencyLocked={isCurrencyLocked} />
      </Section>
    </>
  );
}
