import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import type { DatePickerProps, GradientProps, PdfViewProps } from '../../src/shared/ports';

/** Entering a `YYYY-MM-DD` date confirms it. */
export function FakeDatePicker({ onConfirm }: DatePickerProps): ReactNode {
  return <TextInput aria-label="Date picker" onChangeText={onConfirm} />;
}

export function FakeGradient({ style }: GradientProps): ReactNode {
  return <View style={style} />;
}

export function FakePdfView({ uri }: PdfViewProps): ReactNode {
  return <View accessible role="document" aria-label={uri} />;
}
