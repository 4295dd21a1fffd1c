import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { type ChipOption, ChoiceChips } from '../ui';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface ChipsFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly ChipOption<string>[];
}

export function ChipsField<Values extends FieldValues>({
  form,
  name,
  options,
  ...labelProps
}: ChipsFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame {...labelProps} error={fieldState.error?.message}>
      <ChoiceChips<string>
        label={labelProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
