import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AppForm, EmailField, PhoneField, PhotoField, TextField } from '../../../shared/forms';
import type { CompanySettingsValues } from '../domain/companySchemas';
import { CompanyNameField } from './IdentityFields';

export function BusinessDetailsFields({ form }: { form: AppForm<CompanySettingsValues> }): ReactNode {
  const { t } = useTranslation('company');
  return (
    <>
      <CompanyNameField form={form} name="name" nextName="phone" />
      <PhoneField form={form} name="phone" nextName="email" label={t('fields.phone')} isOptional />
      <EmailField form={form} name="email" nextName="address" label={t('fields.email')} isOptional />
      <TextField
        form={form}
        name="address"
        nextName="licenceNumber"
        label={t('fields.address')}
        autoCapitalize="words"
        className="min-h-[68px]"
        multiline
        isOptional
      />
      <TextField
        form={form}
        name="licenceNumber"
        label={t('fields.licenceNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        isOptional
      />
      <PhotoField
        form={form}
        name="logoPath"
        label={t('fields.logoPath')}
        hint={t('form.logoHint')}
        maxCount={1}
        isOptional
      />
    </>
  );
}
