import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { FieldFrame, type FieldProps } from '../../../shared/forms';
import { FollowUpChips } from './FollowUpChips';

export function FollowUpField<Values extends FieldValues>({
  form,
  name,
  label,
}: FieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <FollowUpChips label={label} date={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
