import { memo, type ReactNode } from 'react';
import type { MoneyFormatter } from '../../../shared/domain/money';
import { ListRow, Text } from '../../../shared/ui';
import { formatRate, type LineItem } from '../domain/lineItems';
import { calculateLineTotal } from '../domain/quoteTotals';

const EDITABLE_LINE_COUNT = 3;

interface LineItemRowProps {
  item: LineItem;
  /** Passed in, because creating a number format for each row is slow. */
  formatMoney: MoneyFormatter;
  /** Without it, the row shows the whole description. */
  onPress?(item: LineItem): void;
}

export const LineItemRow = memo(function LineItemRow({
  item,
  formatMoney,
  onPress,
}: LineItemRowProps): ReactNode {
  return (
    <ListRow
      title={item.description}
      subtitle={formatRate(item, formatMoney(item.unitPrice))}
      maxLineCount={onPress ? EDITABLE_LINE_COUNT : 0}
      trailing={
        <Text variant="bodyStrong" isAmount>
          {formatMoney(calculateLineTotal(item))}
        </Text>
      }
      onPress={onPress && (() => onPress(item))}
    />
  );
});
