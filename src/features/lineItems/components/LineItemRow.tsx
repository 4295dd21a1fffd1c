import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { isZero, type MoneyFormatter } from '../../../shared/domain/money';
import { Text, useIsCompactWindow } from '../../../shared/ui';
import { calculateLineTotal } from '../domain/lineAmounts';
import { type DisplayLine, hasPrice, type LineItem } from '../domain/lineItems';
import { formatKind, formatRate, formatSignedMoney } from '../domain/lineLabels';

const EDITABLE_LINE_COUNT = 3;

interface LineItemRowProps {
  item: DisplayLine;
  /** Passed in, so that no row subscribes to the company. */
  formatMoney: MoneyFormatter;
  /** Without it, the row shows the whole description. */
  onPress?(item: LineItem): void;
}

export const LineItemRow = memo(function LineItemRow({
  item,
  formatMoney,
  onPress,
}: LineItemRowProps): ReactNode {
  const { t } = useTranslation('lineItems');
  const isCompact = useIsCompactWindow();
  const kindLabel = formatKind(item.kind);
  const isIncluded = hasPrice(item) && item.kind === 'standard' && isZero(item.unitPrice);
  const amountVariant = isCompact ? 'secondaryStrong' : 'bodyStrong';
  const lineTotal = hasPrice(item) && (
    <Text variant={isIncluded ? 'secondary' : amountVariant} isAmount className="ml-auto">
      {isIncluded ? t('included') : formatSignedMoney(calculateLineTotal(item), formatMoney)}
    </Text>
  );
  const content = (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <View className="flex-1">
        {kindLabel ? (
          <Text variant="captionStrong" color={item.kind === 'credit' ? 'on-success' : 'link'}>
            {kindLabel}
          </Text>
        ) : null}
        <Text variant="bodyStrong" numberOfLines={onPress && EDITABLE_LINE_COUNT}>
          {item.description}
        </Text>
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="secondary" className="shrink">
            {formatRate(item, hasPrice(item) && !isIncluded ? formatMoney(item.unitPrice) : null)}
          </Text>
          {isCompact && lineTotal}
        </View>
      </View>
      {!isCompact && lineTotal}
    </View>
  );
  return onPress && hasPrice(item) ? (
    <Pressable role="button" onPress={() => onPress(item)} className="active:bg-muted">
      {content}
    </Pressable>
  ) : (
    <View accessible>{content}</View>
  );
});
