import type { ReactNode } from 'react';
import { FigureRow, type FigureRowProps } from '../../../shared/ui';
import { useAmountFormatter } from '../hooks/useAmountFormatter';

export function AmountRow({
  amount,
  ...rowProps
}: { amount: string } & Omit<FigureRowProps, 'value'>): ReactNode {
  const formatAmount = useAmountFormatter();
  return <FigureRow {...rowProps} value={formatAmount(amount)} />;
}
