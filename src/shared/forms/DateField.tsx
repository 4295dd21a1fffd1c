import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatWeekdayDate } from '../i18n/formatDates';
import { useDisclosure } from '../lib/useDisclosure';
import { useServices } from '../ports';
import { useToday } from '../sync';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';

/** The value is a `YYYY-MM-DD` string or null. An optional date can be cleared. */
export function DateField<Values extends FieldValues>({
  form,
  name,
  ...labelProps
}: FieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { field, fieldState } = useController({ control: form.control, name });
  const today = useToday();
  const picker = useDisclosure();
  const date: string | null = field.value;

  function confirmDate(newDate: string): void {
    picker.close();
    field.onChange(newDate);
  }

  return (
    <FieldFrame {...labelProps} error={fieldState.error?.message}>
      <PickerButton
        label={labelProps.label}
        valueText={date ? formatWeekdayDate(date) : undefined}
        placeholder={t('dates.choose')}
        icon={Calendar}
        hasError={fieldState.invalid}
        onPress={picker.open}
        onClear={date && labelProps.isOptional ? () => field.onChange(null) : undefined}
      />
      {picker.isOpen && (
        <DatePicker
          title={labelProps.label}
          initialDate={date ?? today}
          onConfirm={confirmDate}
          onCancel={picker.close}
        />
      )}
    </FieldFrame>
  );
}
