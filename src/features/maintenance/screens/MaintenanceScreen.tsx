import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  FilterChips,
  ListScreen,
  NoMatchesState,
  Screen,
  SearchField,
  TabHeader,
} from '../../../shared/ui';
import { RequestRow } from '../components/RequestRow';
import { useMaintenanceScreen } from '../hooks/useMaintenanceScreen';

export function MaintenanceScreen(): ReactNode {
  const { t } = useTranslation('maintenance');
  const { subtitle, hasRequests, sections, query, filter, filterOptions, setQuery, setFilter } =
    useMaintenanceScreen();
  const header = <TabHeader title={t('list.title')} subtitle={subtitle} />;

  if (!hasRequests) {
    return (
      <Screen header={header} isRefreshable>
        <EmptyState housePhase="complete" title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
      </Screen>
    );
  }
  return (
    <ListScreen
      header={header}
      sections={sections}
      renderItem={request => <RequestRow request={request} shouldShowAddress />}
      emptyState={<NoMatchesState />}
    >
      <SearchField placeholder={t('list.search')} value={query} onChange={setQuery} />
      <FilterChips label={t('list.filter')} options={filterOptions} value={filter} onChange={setFilter} />
    </ListScreen>
  );
}
