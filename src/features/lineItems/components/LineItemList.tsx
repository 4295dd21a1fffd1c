import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import { ReorderSheet } from '../../../shared/forms';
import { useMoneyFormatter } from '../../../shared/sync';
import {
  ActionSheet,
  Button,
  FilterChips,
  IconButton,
  ListScreen,
  type ListSection,
} from '../../../shared/ui';
import type { LineItem } from '../domain/lineItems';
import { formatSectionName } from '../domain/lineLabels';
import type { LineSection } from '../domain/sections';
import { useLineItemEditor } from '../hooks/useLineItemEditor';
import { useSectionEditor } from '../hooks/useSectionEditor';
import { useSectionFilter } from '../hooks/useSectionFilter';
import { AddLineRow } from './AddLineRow';
import { LineItemRow } from './LineItemRow';
import { LineItemSheet } from './LineItemSheet';
import { PriceListSheet } from './PriceListSheet';
import { SectionNameSheet } from './SectionNameSheet';
import { SectionSubtotal } from './SectionSubtotal';

const EMPTY_SECTION: LineSection<LineItem> = { name: '', lines: [] };

/** A line, or the add buttons that end each section. */
type Row = LineItem | Pick<LineItem, 'id' | 'section'>;

interface LineItemListProps extends PropsWithChildren {
  items: readonly LineItem[];
  onChange(items: LineItem[]): void;
  header: ReactNode;
  footer: ReactNode;
  trailingContent?: ReactNode;
}

/** A screen of editable priced lines in sections, with `children` above them. */
export function LineItemList({
  items,
  onChange,
  header,
  footer,
  trailingContent,
  children,
}: LineItemListProps): ReactNode {
  const { t } = useTranslation('lineItems');
  const formatMoney = useMoneyFormatter();
  const newSectionSheet = useDisclosure();
  const { visibleSections, hasNamedSection, chips, clearFilter } = useSectionFilter(items);
  const { itemSheet, priceListSheet, addItem, openPriceList, editItem } = useLineItemEditor(items, onChange);
  const { menuSheet, renameSheet, reorderSheet, openMenu } = useSectionEditor(items, onChange);

  function addSection(name: string): void {
    clearFilter();
    addItem(name);
  }

  function buildListSection({ name, lines }: LineSection<LineItem>): ListSection<Row> {
    const title = hasNamedSection ? formatSectionName(name) : t('itemCount', { count: lines.length });
    const action = lines.length > 0 && (
      <View className="-mr-2 flex-row items-center">
        {hasNamedSection && <SectionSubtotal lines={lines} formatMoney={formatMoney} />}
        <IconButton
          icon={Ellipsis}
          variant="subtle"
          label={t('section.options', { name: title })}
          onPress={() => openMenu(name)}
        />
      </View>
    );
    return { key: `section/${name}`, title, action, data: [...lines, { id: 'add', section: name }] };
  }

  function renderRow(row: Row): ReactNode {
    if ('description' in row) {
      return <LineItemRow item={row} formatMoney={formatMoney} onPress={editItem} />;
    }
    return (
      <AddLineRow onAddItem={() => addItem(row.section)} onOpenPriceList={() => openPriceList(row.section)} />
    );
  }

  return (
    <>
      <ListScreen
        header={header}
        footer={footer}
        sections={(items.length > 0 ? visibleSections : [EMPTY_SECTION]).map(buildListSection)}
        renderItem={renderRow}
        trailingContent={
          <>
            <Button label={t('section.add')} icon={ListPlus} variant="link" onPress={newSectionSheet.open} />
            {trailingContent}
          </>
        }
      >
        {children}
        {chips && <FilterChips {...chips} />}
      </ListScreen>
      {itemSheet && <LineItemSheet {...itemSheet} />}
      {priceListSheet && <PriceListSheet {...priceListSheet} />}
      {menuSheet && <ActionSheet {...menuSheet} />}
      {renameSheet && <SectionNameSheet {...renameSheet} />}
      {reorderSheet && <ReorderSheet {...reorderSheet} />}
      {newSectionSheet.isOpen && <SectionNameSheet onSave={addSection} onClose={newSectionSheet.close} />}
    </>
  );
}
