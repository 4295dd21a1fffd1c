import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../lib/useDisclosure';
import { OptionSheet, type SelectOption } from '../ui';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';

interface SelectFieldProps<Values extends FieldValues, Value> extends FieldProps<Values> {
  options: readonly SelectOption<Value>[];
  onSelect?(value: Value): void;
}

export function SelectField<Values extends FieldValues, Value>({
  form,
  name,
  options,
  onSelect,
  ...labelProps
}: SelectFieldProps<Values, Value>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const sheet = useDisclosure();

  function selectValue(value: Value): void {
    field.onChange(value);
    onSelect?.(value);
  }

  return (
    <FieldFrame {...labelProps} error={fieldState.error?.message}>
      <PickerButton
        label={labelProps.label}
        valueText={options.find(option => option.value === field.value)?.label}
        placeholder={t('states.choose')}
        icon={ChevronDown}
        hasError={fieldState.invalid}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet<Value>
          title={labelProps.label}
          options={options}
          value={field.value}
          onSelect={selectValue}
          onClose={sheet.close}
        />
      )}
    </FieldFrame>
  );
}
