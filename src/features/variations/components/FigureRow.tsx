import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../shared/ui';

interface FigureRowProps {
  label: string;
  value: string;
  /** Emphasises the row, below a rule. */
  isResult?: boolean;
}

export function FigureRow({ label, value, isResult }: FigureRowProps): ReactNode {
  return (
    <>
      {isResult && <View className="h-px bg-border" />}
      <View accessible className="flex-row items-center justify-between gap-3">
        <Text variant={isResult ? 'secondaryStrong' : 'secondary'} className="shrink">
          {label}
        </Text>
        <Text variant={isResult ? 'cardTitle' : 'bodyStrong'} isAmount maxFontSizeMultiplier={1.3}>
          {value}
        </Text>
      </View>
    </>
  );
}
