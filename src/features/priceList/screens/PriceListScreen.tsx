import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { useMoneyFormatter, usePermission } from '../../../shared/sync';
import {
  Button,
  DetailHeader,
  EmptyState,
  FilterChips,
  ListScreen,
  NoMatchesState,
  SearchField,
} from '../../../shared/ui';
import { formatSectionName, usePriceListSearch, useSectionFilter } from '../../lineItems';
import { PriceListRow } from '../components/PriceListRow';

export function PriceListScreen(): ReactNode {
  const { t } = useTranslation(['priceList', 'imports']);
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const canEdit = usePermission('manageSales');
  const { itemCount, matches, query, setQuery } = usePriceListSearch();
  const { visibleSections, chips } = useSectionFilter(matches);
  const sections = visibleSections.map(({ name, lines }) => ({
    key: `section/${name}`,
    title: formatSectionName(name),
    data: lines,
  }));
  const hasItems = itemCount > 0;
  const importAction = {
    label: t('imports:open'),
    icon: FileUp,
    onPress: () => navigation.navigate('Import', { kind: 'priceList' }),
  };
  const addButton = (
    <Button label={t('add')} icon={Plus} onPress={() => navigation.navigate('PriceListItem', {})} />
  );
  const noItemsState = (
    <EmptyState
      icon={Tags}
      title={t('emptyTitle')}
      message={t(canEdit ? 'emptyMessage' : 'emptyReadOnlyMessage')}
    >
      {canEdit && addButton}
      {canEdit && <Button {...importAction} variant="secondary" />}
    </EmptyState>
  );
  return (
    <ListScreen
      header={<DetailHeader title={t('title')} menuActions={canEdit && hasItems ? [importAction] : []} />}
      footer={canEdit && hasItems && addButton}
      sections={sections}
      filterKey={`${chips?.value}/${query}`}
      renderItem={item => <PriceListRow item={item} canEdit={canEdit} formatMoney={formatMoney} />}
      emptyState={hasItems ? <NoMatchesState /> : noItemsState}
    >
      {hasItems && <SearchField placeholder={t('search')} initialValue={query} onChange={setQuery} />}
      {chips && <FilterChips {...chips} />}
    </ListScreen>
  );
}
