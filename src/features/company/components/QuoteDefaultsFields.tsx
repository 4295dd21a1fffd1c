import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AppForm, TextField } from '../../../shared/forms';
import { QUOTE_TEXT_NAMES } from '../domain/companyFields';
import type { CompanySettingsValues } from '../domain/companySchemas';
import { UnitSuffix } from './UnitSuffix';

export function QuoteDefaultsFields({ form }: { form: AppForm<CompanySettingsValues> }): ReactNode {
  const { t } = useTranslation('company');
  return (
    <>
      <TextField
        form={form}
        name="quoteValidityDays"
        label={t('fields.quoteValidityDays')}
        hint={t('form.validityHint')}
        inputMode="numeric"
        trailing={<UnitSuffix unit={t('form.validityUnit')} />}
        isOptional
      />
      {QUOTE_TEXT_NAMES.map(name => (
        <TextField
          key={name}
          form={form}
          name={name}
          label={t(`fields.${name}`)}
          hint={t('form.quoteTextHint')}
          className="max-h-60 min-h-36"
          multiline
          isOptional
        />
      ))}
    </>
  );
}
