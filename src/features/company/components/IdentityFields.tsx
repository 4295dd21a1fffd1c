import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type FieldProps, TextField } from '../../../shared/forms';

interface IdentityFieldProps<Values extends FieldValues> extends Pick<FieldProps<Values>, 'form' | 'name'> {
  nextName?: Path<Values>;
}

export function CompanyNameField<Values extends FieldValues>(props: IdentityFieldProps<Values>): ReactNode {
  const { t } = useTranslation('company');
  return (
    <TextField
      {...props}
      label={t('fields.name')}
      placeholder={t('form.namePlaceholder')}
      autoCapitalize="words"
      autoCorrect={false}
      textContentType="organizationName"
    />
  );
}

export function TaxNumberField<Values extends FieldValues>(props: IdentityFieldProps<Values>): ReactNode {
  const { t } = useTranslation('company');
  return (
    <TextField
      {...props}
      label={t('fields.taxNumber')}
      hint={t('form.taxNumberHint')}
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="done"
      isOptional
    />
  );
}
