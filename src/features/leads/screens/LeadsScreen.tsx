import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  EmptyState,
  FilterChips,
  IconButton,
  ListScreen,
  NoMatchesState,
  Screen,
  SearchField,
  Skeleton,
  TabHeader,
  useIsCompactWindow,
} from '../../../shared/ui';
import { SetupChecklistLink } from '../../setupChecklist';
import { LeadRow } from '../components/LeadRow';
import { useLeadsScreen } from '../hooks/useLeadsScreen';

export function LeadsScreen(): ReactNode {
  const { t } = useTranslation(['leads', 'imports']);
  const {
    subtitle,
    today,
    dueLeads,
    hasLeads,
    canAddLead,
    isLoading,
    sections,
    query,
    filter,
    filterOptions,
    setQuery,
    setFilter,
    addLead,
    importLeads,
  } = useLeadsScreen();
  const isCompact = useIsCompactWindow();
  const header = (
    <TabHeader
      title={t('list.title')}
      subtitle={subtitle}
      action={
        canAddLead && (
          <View className="flex-row gap-2">
            {hasLeads && (
              <IconButton icon={FileUp} variant="muted" label={t('imports:open')} onPress={importLeads} />
            )}
            <IconButton icon={Plus} variant="primary" label={t('list.add')} onPress={addLead} />
          </View>
        )
      }
    />
  );

  if (!hasLeads) {
    return (
      <Screen header={header} isRefreshable>
        <SetupChecklistLink />
        <EmptyState
          housePhase={isCompact ? undefined : 'frame'}
          title={t('list.emptyTitle')}
          message={t(canAddLead ? 'list.emptyMessage' : 'list.emptyReadOnlyMessage')}
        >
          {canAddLead && <Button label={t('list.addFirst')} icon={Plus} onPress={addLead} />}
          {canAddLead && <Button label={t('imports:open')} variant="secondary" onPress={importLeads} />}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <ListScreen
      header={header}
      sections={sections}
      filterKey={`${filter}/${query}`}
      renderItem={lead => <LeadRow lead={lead} isDue={dueLeads.has(lead)} today={today} />}
      emptyState={isLoading ? <Skeleton /> : <NoMatchesState />}
    >
      <SearchField placeholder={t('list.search')} initialValue={query} onChange={setQuery} />
      <FilterChips label={t('list.filter')} options={filterOptions} value={filter} onChange={setFilter} />
    </ListScreen>
  );
}
