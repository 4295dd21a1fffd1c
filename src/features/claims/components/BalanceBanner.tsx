import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StatusPill, Text } from '../../../shared/ui';
import { AmountText } from './AmountText';

interface BalanceBannerProps {
  label: string;
  amount: string;
  caption: string;
  /** Shown as a red pill. */
  warning?: string;
}

export function BalanceBanner({ label, amount, caption, warning }: BalanceBannerProps): ReactNode {
  return (
    <View accessible role="summary" className="gap-0.5 rounded-2xl bg-primary px-5 py-4">
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="section" color="on-primary" className="shrink">
          {label}
        </Text>
        {warning ? <StatusPill label={warning} tone="danger" /> : null}
      </View>
      <AmountText amount={amount} variant="title" color="on-primary" maxFontSizeMultiplier={1.3} />
      <Text variant="secondary" color="on-primary">
        {caption}
      </Text>
    </View>
  );
}
