import { memo, type ReactNode } from 'react';
import type { MoneyFormatter } from '../../../shared/domain/money';
import type { PriceListItem } from '../../../shared/domain/records';
import { useAppNavigation } from '../../../shared/navigation';
import { ListRow, PendingPill, Text } from '../../../shared/ui';
import { joinDetails } from '../../../shared/domain/text';
import { formatKind, formatListPrice } from '../../lineItems';

interface PriceListRowProps {
  item: PriceListItem;
  canEdit: boolean;
  formatMoney: MoneyFormatter;
}

export const PriceListRow = memo(function PriceListRow({
  item,
  canEdit,
  formatMoney,
}: PriceListRowProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={item.description}
      subtitle={joinDetails(item.code, formatKind(item.kind))}
      maxLineCount={0}
      summary={
        <>
          <Text variant="secondaryStrong" isAmount>
            {formatListPrice(item, formatMoney)}
          </Text>
          <PendingPill recordId={item.id} />
        </>
      }
      onPress={canEdit ? () => navigation.navigate('PriceListItem', { itemId: item.id }) : undefined}
    />
  );
});
