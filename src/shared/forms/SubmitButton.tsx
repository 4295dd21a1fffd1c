import type { ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { Button, Notice } from '../ui';
import type { ButtonProps } from '../ui/buttons/Button';
import type { AppForm } from './useAppForm';

interface SubmitButtonProps<Values extends FieldValues> extends Pick<
  ButtonProps,
  'label' | 'icon' | 'variant'
> {
  form: AppForm<Values>;
}

/** Also shows a failure that belongs to no field. */
export function SubmitButton<Values extends FieldValues>({
  form,
  ...buttonProps
}: SubmitButtonProps<Values>): ReactNode {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const failureMessage = errors.root?.message;
  return (
    <>
      {failureMessage ? <Notice tone="danger" message={failureMessage} /> : null}
      <Button {...buttonProps} isBusy={isSubmitting} isDisabled={form.isFieldLoading} onPress={form.submit} />
    </>
  );
}
