import type { ReactNode } from 'react';
import type { MoneyFormatter } from '../../../shared/domain/money';
import { Text } from '../../../shared/ui';
import { calculateSubtotal } from '../domain/lineAmounts';
import type { LineItem } from '../domain/lineItems';
import { formatSignedMoney } from '../domain/lineLabels';

interface SectionSubtotalProps {
  lines: readonly LineItem[];
  formatMoney: MoneyFormatter;
}

export function SectionSubtotal({ lines, formatMoney }: SectionSubtotalProps): ReactNode {
  return (
    <Text variant="secondaryStrong" color="muted-foreground" isAmount>
      {formatSignedMoney(calculateSubtotal(lines), formatMoney)}
    </Text>
  );
}
