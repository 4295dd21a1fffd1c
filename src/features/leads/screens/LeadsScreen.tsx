import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  FilterChips,
  IconButton,
  ListScreen,
  NoMatchesState,
  Screen,
  SearchField,
  TabHeader,
} from '../../../shared/ui';
import { LeadRow } from '../components/LeadRow';
import { useLeadsScreen } from '../hooks/useLeadsScreen';

export function LeadsScreen(): ReactNode {
  const { t } = useTranslation('leads');
  const {
    subtitle,
    hasLeads,
    canAddLead,
    sections,
    query,
    filter,
    filterOptions,
    setQuery,
    setFilter,
    addLead,
  } = useLeadsScreen();
  const header = (
    <TabHeader
      title={t('list.title')}
      subtitle={subtitle}
      action={
        canAddLead && <IconButton icon={Plus} variant="primary" label={t('list.add')} onPress={addLead} />
      }
    />
  );

  if (!hasLeads) {
    return (
      <Screen header={header} isRefreshable>
        <EmptyState
          housePhase="frame"
          title={t('list.emptyTitle')}
          message={t(canAddLead ? 'list.emptyMessage' : 'list.emptyReadOnlyMessage')}
        >
          {canAddLead && <Button label={t('list.addFirst')} icon={Plus} onPress={addLead} />}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <ListScreen
      header={header}
      sections={sections}
      renderItem={lead => <LeadRow lead={lead} />}
      emptyState={<NoMatchesState />}
    >
      <SearchField placeholder={t('list.search')} value={query} onChange={setQuery} />
      <FilterChips label={t('list.filter')} options={filterOptions} value={filter} onChange={setFilter} />
    </ListScreen>
  );
}
