import { type ReactNode, useEffect, useState } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useMoneyFormatter } from '../sync';
import { type InputProps, Text } from '../ui';
import { createMoneySchema } from './fieldSchemas';
import { TextField, type TextFieldProps } from './TextField';

/** Shows a valid amount with digit grouping while it is not focused. The form's value is always the typed text. */
export function MoneyField<Values extends FieldValues>(
  props: Omit<TextFieldProps<Values>, 'onFocus' | 'onBlur'>,
): ReactNode {
  const formatMoney = useMoneyFormatter();
  const text: string = useWatch({ control: props.form.control, name: props.name });
  const [isFocused, setIsFocused] = useState(false);
  const [selection, setSelection] = useState<InputProps['selection']>();
  const currencySymbol = formatMoney('0').replace(/[\d.,\s]/g, '');
  const amount = isFocused ? undefined : createMoneySchema().safeParse(text).data;

  // `selection` is controlled for one render only, so that the user can then move the cursor.
  useEffect(() => setSelection(undefined), [selection]);

  // `selectTextOnFocus` would select the grouped text, and replacing that text clears the selection.
  function startEditing(): void {
    setIsFocused(true);
    setSelection({ start: 0, end: text.length });
  }

  return (
    <TextField
      inputMode="decimal"
      leading={<Text color="muted-foreground">{currencySymbol}</Text>}
      {...props}
      value={amount ? formatMoney(amount).replace(/^\D+|\D+$/g, '') : text}
      selection={selection}
      onFocus={startEditing}
      onBlur={() => setIsFocused(false)}
    />
  );
}
