import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DatePickerProps } from '../ports';
import { BottomSheet, Button, useTheme } from '../ui';
import { formatPickerDate, parsePickerDate } from './pickerDates';

export function IosDatePicker({ title, initialDate, onConfirm, onCancel }: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const [selectedDate, setSelectedDate] = useState(() => parsePickerDate(initialDate));

  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('actions.done')} onPress={() => onConfirm(formatPickerDate(selectedDate))} />}
    >
      <View className="items-center">
        <DateTimePicker
          mode="date"
          display="inline"
          value={selectedDate}
          onValueChange={(_event, date) => setSelectedDate(date)}
          themeVariant={scheme}
          accentColor={colors.link}
        />
      </View>
    </BottomSheet>
  );
}
