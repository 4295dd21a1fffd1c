import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PriceListItem } from '../../../shared/domain/records';
import { useAppNavigation } from '../../../shared/navigation';
import { useMoneyFormatter, usePermission } from '../../../shared/sync';
import { BottomSheet, Button, CheckboxRow, FilterChips, SearchField, Text } from '../../../shared/ui';
import { formatListPrice, formatSectionName } from '../domain/lineLabels';
import { groupBySection } from '../domain/sections';
import type { PriceListSheetProps } from '../hooks/useLineItemEditor';
import { usePriceListSearch } from '../hooks/usePriceListSearch';
import { useSectionFilter } from '../hooks/useSectionFilter';

const MAX_RENDERED_ITEM_COUNT = 40;

function EmptyPriceListSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation('lineItems');
  const navigation = useAppNavigation();
  const canEdit = usePermission('manageSales');

  function openPriceList(): void {
    onClose();
    navigation.navigate('PriceList');
  }

  return (
    <BottomSheet
      title={t('priceList.title')}
      onClose={onClose}
      footer={canEdit && <Button label={t('priceList.setUp')} onPress={openPriceList} />}
    >
      <Text color="muted-foreground">{t(canEdit ? 'priceList.empty' : 'priceList.emptyReadOnly')}</Text>
    </BottomSheet>
  );
}

/** The selection is kept across searches and sections. */
export function PriceListSheet({ onAdd, onClose }: PriceListSheetProps): ReactNode {
  const { t } = useTranslation(['lineItems', 'common']);
  const formatMoney = useMoneyFormatter();
  const { itemCount, matches, query, setQuery } = usePriceListSearch();
  const { visibleSections, chips } = useSectionFilter(matches);
  const visibleItems = visibleSections.flatMap(section => section.lines);
  const [selectedItems, setSelectedItems] = useState<PriceListItem[]>([]);

  function setIsSelected(item: PriceListItem, isSelected: boolean): void {
    setSelectedItems(items => (isSelected ? [...items, item] : items.filter(({ id }) => id !== item.id)));
  }

  if (itemCount === 0) {
    return <EmptyPriceListSheet onClose={onClose} />;
  }
  return (
    <BottomSheet
      title={t('priceList.title')}
      onClose={onClose}
      isFlush
      footer={
        <Button
          label={t('priceList.add', { count: selectedItems.length })}
          isDisabled={selectedItems.length === 0}
          onPress={() => onAdd(selectedItems)}
        />
      }
    >
      <View className="gap-2 px-4">
        <SearchField placeholder={t('priceList.search')} initialValue={query} onChange={setQuery} />
        {chips && <FilterChips {...chips} />}
      </View>
      {groupBySection(visibleItems.slice(0, MAX_RENDERED_ITEM_COUNT)).map(({ name, lines }) => (
        <View key={name}>
          <Text role="heading" variant="section" className="px-4 pt-4">
            {formatSectionName(name)}
          </Text>
          {lines.map(item => (
            <CheckboxRow
              key={item.id}
              label={item.description}
              detail={formatListPrice(item, formatMoney)}
              isChecked={selectedItems.some(({ id }) => id === item.id)}
              onChange={isChecked => setIsSelected(item, isChecked)}
            />
          ))}
        </View>
      ))}
      {(matches.length === 0 || visibleItems.length > MAX_RENDERED_ITEM_COUNT) && (
        <Text variant="secondary" className="p-4 text-center">
          {t(matches.length === 0 ? 'common:states.noMatches' : 'common:states.searchForMore')}
        </Text>
      )}
    </BottomSheet>
  );
}
