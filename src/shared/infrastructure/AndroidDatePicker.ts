import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef } from 'react';
import type { DatePickerProps } from '../ports';
import { formatPickerDate, parsePickerDate } from './pickerDates';

export function AndroidDatePicker(props: DatePickerProps): null {
  const latestProps = useRef(props);

  useEffect(() => {
    latestProps.current = props;
  });

  // Opens once: a second `open` would reset the dialog's selection to `initialDate`.
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parsePickerDate(latestProps.current.initialDate),
      onValueChange: (_event, date) => latestProps.current.onConfirm(formatPickerDate(date)),
      onDismiss: () => latestProps.current.onCancel(),
      onError: () => latestProps.current.onCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
