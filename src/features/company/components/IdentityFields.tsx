import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AppForm, TextField } from '../../../shared/forms';
import type { CompanyProfileValues } from '../domain/companySchemas';

export function IdentityFields({ form }: { form: AppForm<CompanyProfileValues> }): ReactNode {
  const { t } = useTranslation('company');
  return (
    <>
      <TextField
        form={form}
        name="name"
        nextName="taxNumber"
        label={t('fields.name')}
        placeholder={t('form.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="organizationName"
      />
      <TextField
        form={form}
        name="taxNumber"
        label={t('fields.taxNumber')}
        hint={t('form.taxNumberHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        isOptional
      />
    </>
  );
}
