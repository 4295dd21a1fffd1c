import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { useTheme } from '../theme/ThemeProvider';

export interface FigureRowProps {
  label: string;
  value: string;
  /** Adds a legend dot in the colour of the figure's segment in a chart. */
  fillClass?: string;
  isEmphasized?: boolean;
}

/** One line of a calculation: a label, and an amount or quantity at the right. */
export function FigureRow({ label, value, fillClass, isEmphasized }: FigureRowProps): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <View
      accessible
      className={clsx('min-h-7 flex-row items-center gap-x-3', isLargeText ? 'flex-wrap' : 'flex-nowrap')}
    >
      <View className="shrink flex-row items-center gap-2">
        {fillClass ? <View className={clsx('size-2.5 rounded-full', fillClass)} /> : null}
        <Text variant={isEmphasized ? 'bodyStrong' : 'secondary'} className="shrink">
          {label}
        </Text>
      </View>
      <Text variant={isEmphasized ? 'bodyStrong' : 'label'} isAmount className="grow text-right">
        {value}
      </Text>
    </View>
  );
}
