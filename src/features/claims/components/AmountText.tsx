import type { ComponentProps, ReactNode } from 'react';
import { Text } from '../../../shared/ui';
import { useAmountFormatter } from '../hooks/useAmountFormatter';

export function AmountText({
  amount,
  ...textProps
}: { amount: string } & ComponentProps<typeof Text>): ReactNode {
  const formatAmount = useAmountFormatter();
  return (
    <Text variant="bodyStrong" isAmount {...textProps}>
      {formatAmount(amount)}
    </Text>
  );
}
