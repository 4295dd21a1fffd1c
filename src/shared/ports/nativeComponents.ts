import type { StyleProp, ViewStyle } from 'react-native';

/** The picker is open while it is mounted. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  title: string;
  initialDate: string;
  onConfirm(date: string): void;
  onCancel(): void;
}

/** Fills its parent with the local file at `uri`. */
export interface PdfViewProps {
  uri: string;
  onError(error: unknown): void;
}

export interface GradientProps {
  colors: string[];
  start: { x: number; y: number };
  end: { x: number; y: number };
  style?: StyleProp<ViewStyle>;
}
