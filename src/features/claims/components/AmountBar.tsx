import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../shared/ui';
import { isPositive } from '../domain/ledger';
import { AmountText } from './AmountText';

export interface AmountSegment {
  label: string;
  amount: string;
  fillClass: string;
}

/** Hidden from screen readers, because the figures beside it say the same. */
export function AmountBar({ segments }: { segments: AmountSegment[] }): ReactNode {
  return (
    <View aria-hidden className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full">
      {segments
        .filter(segment => isPositive(segment.amount))
        .map(({ label, amount, fillClass }) => (
          <View key={label} className={clsx('min-w-1', fillClass)} style={{ flexGrow: Number(amount) }} />
        ))}
    </View>
  );
}

interface FigureRowProps {
  label: string;
  amount: string;
  /** The colour of the figure's segment in an `AmountBar`. */
  fillClass?: string;
  isTotal?: boolean;
}

export function FigureRow({ label, amount, fillClass, isTotal }: FigureRowProps): ReactNode {
  return (
    <View accessible className="min-h-7 flex-row items-center gap-2">
      {fillClass ? <View className={clsx('size-2.5 rounded-full', fillClass)} /> : null}
      <Text variant={isTotal ? 'bodyStrong' : 'secondary'} className="flex-1">
        {label}
      </Text>
      <AmountText amount={amount} variant={isTotal ? 'bodyStrong' : 'label'} />
    </View>
  );
}
