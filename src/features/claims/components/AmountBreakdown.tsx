import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isPositive } from '../../../shared/domain/money';
import { AmountRow } from './AmountRow';

export interface AmountSegment {
  label: string;
  amount: string;
  fillClass: string;
}

/** A stacked bar and its legend. Screen readers skip the bar, because the legend says the same. */
export function AmountBreakdown({ segments }: { segments: AmountSegment[] }): ReactNode {
  return (
    <View>
      <View aria-hidden className="mb-2 h-2.5 flex-row gap-0.5 overflow-hidden rounded-full">
        {segments
          .filter(segment => isPositive(segment.amount))
          .map(({ label, amount, fillClass }) => (
            <View key={label} className={clsx('min-w-1', fillClass)} style={{ flexGrow: Number(amount) }} />
          ))}
      </View>
      {segments.map(segment => (
        <AmountRow key={segment.label} {...segment} />
      ))}
    </View>
  );
}
