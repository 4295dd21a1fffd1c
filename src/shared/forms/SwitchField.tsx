import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { SwitchRow } from '../ui';
import type { FieldProps } from './FieldFrame';

/** A row for a `ListGroup`. */
export function SwitchField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactNode {
  const { field } = useController({ control: form.control, name });
  return <SwitchRow label={label} hint={hint} isOn={field.value} onChange={field.onChange} />;
}
