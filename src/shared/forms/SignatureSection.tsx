import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Section } from '../ui';
import { SignaturePad, type SignatureUpload } from '../ui/signature';
import { FieldErrorText } from './FieldErrorText';
import type { SigningFormValues } from './signingSchema';
import { TextField } from './TextField';
import type { AppForm } from './useAppForm';

interface SignatureSectionProps extends Pick<SignatureUpload, 'svgRef'> {
  form: AppForm<SigningFormValues>;
}

export function SignatureSection({ form, svgRef }: SignatureSectionProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState, formState } = useController({ control: form.control, name: 'strokes' });
  return (
    <Section
      title={t('signature.title')}
      action={
        <Button
          label={t('actions.clear')}
          variant="link"
          isDisabled={field.value.length === 0 || formState.isSubmitting}
          onPress={() => field.onChange([])}
        />
      }
    >
      <SignaturePad
        label={t('signature.padLabel')}
        placeholder={t('signature.placeholder')}
        strokes={field.value}
        onChange={field.onChange}
        svgRef={svgRef}
        hasError={fieldState.invalid}
        isDisabled={formState.isSubmitting}
      />
      <FieldErrorText message={fieldState.error?.message} className="-mt-1.5" />
      <TextField
        form={form}
        name="signerName"
        label={t('signature.name')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Section>
  );
}
