import { type ReactNode, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { FilterChips } from '../ui';
import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';

interface TabbedTextFieldProps<Values extends FieldValues> extends Pick<
  FieldProps<Values>,
  'form' | 'label'
> {
  tabs: Omit<FieldProps<Values>, 'form'>[];
}

/** Shows one of several long text fields, so that it fits above the keyboard. An invalid one takes precedence. */
export function TabbedTextField<Values extends FieldValues>({
  form,
  label,
  tabs,
}: TabbedTextFieldProps<Values>): ReactNode {
  const { errors } = useFormState({ control: form.control });
  const [selectedName, setSelectedName] = useState<string | undefined>(tabs[0]?.name);
  const tab = tabs.find(({ name }) => name in errors) ?? tabs.find(({ name }) => name === selectedName);
  if (!tab) {
    return null;
  }
  return (
    <>
      <FilterChips
        label={label}
        options={tabs.map(option => ({ value: option.name, label: option.label }))}
        value={tab.name}
        onChange={setSelectedName}
      />
      <TextField
        key={tab.name}
        form={form}
        {...tab}
        multiline
        className="h-36"
        onFocus={() => setSelectedName(tab.name)}
      />
    </>
  );
}
