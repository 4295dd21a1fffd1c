import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { MoneyFormatter } from '../../../shared/domain/money';
import { Text } from '../../../shared/ui';
import { formatRate, type LineItem } from '../domain/lineItems';
import { calculateLineTotal } from '../domain/quoteTotals';
import { useIsCompactWindow } from '../hooks/useIsCompactWindow';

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
  const isCompact = useIsCompactWindow();
  const lineTotal = (
    <Text variant={isCompact ? 'secondaryStrong' : 'bodyStrong'} isAmount className="ml-auto">
      {formatMoney(calculateLineTotal(item))}
    </Text>
  );
  const content = (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={onPress && EDITABLE_LINE_COUNT}>
          {item.description}
        </Text>
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="secondary" className="shrink">
            {formatRate(item, formatMoney(item.unitPrice))}
          </Text>
          {isCompact && lineTotal}
        </View>
      </View>
      {!isCompact && lineTotal}
    </View>
  );
  return onPress ? (
    <Pressable role="button" onPress={() => onPress(item)} className="active:bg-muted">
      {content}
    </Pressable>
  ) : (
    <View accessible>{content}</View>
  );
});
