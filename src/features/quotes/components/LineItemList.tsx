import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormatter } from '../../../shared/sync';
import { AddPill, Icon, ListRow, ListScreen } from '../../../shared/ui';
import type { LineItem } from '../domain/lineItems';
import { useLineItemEditor } from '../hooks/useLineItemEditor';
import { LineItemRow } from './LineItemRow';
import { LineItemSheet } from './LineItemSheet';

const ADD_ROW = { id: 'add' };
// With this many items the last row is off screen, so the section header has an add button too.
const MIN_SCROLLING_ITEM_COUNT = 4;

interface LineItemListProps extends PropsWithChildren {
  items: readonly LineItem[];
  onChange(items: LineItem[]): void;
  header: ReactNode;
  footer: ReactNode;
  trailingContent?: ReactNode;
}

/** A screen of editable priced items, with `children` above them. */
export function LineItemList({ items, onChange, ...screenProps }: LineItemListProps): ReactNode {
  const { t } = useTranslation(['quotes', 'common']);
  const formatMoney = useMoneyFormatter();
  const { sheetProps, addItem, editItem } = useLineItemEditor(items, onChange);
  const section = {
    key: 'items',
    title: t('itemCount', { count: items.length }),
    action: items.length >= MIN_SCROLLING_ITEM_COUNT && (
      <AddPill label={t('common:actions.add')} onPress={addItem} />
    ),
    data: [...items, ADD_ROW],
  };

  function renderRow(row: LineItem | typeof ADD_ROW): ReactNode {
    if ('description' in row) {
      return <LineItemRow item={row} formatMoney={formatMoney} onPress={editItem} />;
    }
    return (
      <ListRow
        title={t('item.add')}
        titleColor="link"
        leading={<Icon icon={Plus} color="link" />}
        trailing={null}
        onPress={addItem}
      />
    );
  }

  return (
    <>
      <ListScreen {...screenProps} sections={[section]} renderItem={renderRow} />
      {sheetProps && <LineItemSheet {...sheetProps} />}
    </>
  );
}
