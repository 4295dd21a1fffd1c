import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import type { DatePickerProps, GradientProps, PdfViewProps } from '../../src/shared/ports';
import { BottomSheet, Button, useTheme } from '../../src/shared/ui';

export function BrowserDatePicker({ title, initialDate, onConfirm, onCancel }: DatePickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  const style = {
    colorScheme: scheme,
    color: colors.foreground,
    background: colors.card,
    border: `1px solid ${colors.border}`,
    borderRadius: 12,
    padding: 14,
    font: '16px Inter-Regular',
  };
  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(inputRef.current?.value || initialDate)} />}
    >
      <input ref={inputRef} type="date" aria-label="Date picker" defaultValue={initialDate} style={style} />
    </BottomSheet>
  );
}

export function BrowserGradient({ colors, start, end, style }: GradientProps): ReactNode {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  return (
    <View style={style}>
      <div style={{ flex: 1, background: `linear-gradient(${angle}rad, ${colors.join(', ')})` }} />
    </View>
  );
}

export function BrowserPdfView({ uri }: PdfViewProps): ReactNode {
  return <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />;
}
