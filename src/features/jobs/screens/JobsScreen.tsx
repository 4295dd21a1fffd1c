import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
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
  TabHeader,
} from '../../../shared/ui';
import { InboxButton } from '../../messages';
import { ClosedJobCard } from '../components/ClosedJobCard';
import { JobCard } from '../components/JobCard';
import { useJobsScreen } from '../hooks/useJobsScreen';

interface JobsScreenProps {
  /** Drawn above the jobs, except during a search. */
  renderSummary(isOwnOnly: boolean): ReactNode;
}

export function JobsScreen({ renderSummary }: JobsScreenProps): ReactNode {
  const { t } = useTranslation('jobs');
  const {
    subtitle,
    hasJobs,
    sections,
    query,
    filter,
    filterOptions,
    isClosed,
    setQuery,
    setFilter,
    openLeads,
    addRunningJob,
    openChart,
  } = useJobsScreen();

  if (!hasJobs) {
    return (
      <Screen header={<TabHeader title={t('list.title')} subtitle={subtitle} />} isRefreshable>
        <EmptyState
          housePhase="slab"
          title={t('list.emptyTitle')}
          message={t(addRunningJob ? 'list.emptyAdminMessage' : 'list.emptyMessage')}
        >
          {addRunningJob && <Button label={t('list.addRunningJob')} icon={Plus} onPress={addRunningJob} />}
          <Button label={t('list.openLeads')} variant="secondary" onPress={openLeads} />
        </EmptyState>
      </Screen>
    );
  }

  const searchButton =
    query === null ? (
      <IconButton icon={Search} variant="muted" label={t('list.openSearch')} onPress={() => setQuery('')} />
    ) : (
      <IconButton icon={X} variant="muted" label={t('list.closeSearch')} onPress={() => setQuery(null)} />
    );
  const header = (
    <>
      <TabHeader
        title={t('list.title')}
        subtitle={subtitle}
        action={
          <View className="flex-row gap-2">
            <InboxButton />
            {searchButton}
            {addRunningJob && (
              <IconButton
                icon={Plus}
                variant="primary"
                label={t('list.addRunningJob')}
                onPress={addRunningJob}
              />
            )}
          </View>
        }
      />
      {query !== null && (
        <View className="px-5 pt-4">
          <SearchField placeholder={t('list.search')} value={query} onChange={setQuery} autoFocus />
        </View>
      )}
    </>
  );
  const noOwnJobsState = (
    <EmptyState icon={HardHat} title={t('list.noOwnJobsTitle')} message={t('list.noOwnJobsMessage')} />
  );
  return (
    <ListScreen
      header={header}
      layout="cards"
      sections={sections}
      filterKey={`${filter}/${query ?? ''}`}
      renderItem={job => (isClosed(job) ? <ClosedJobCard job={job} /> : <JobCard job={job} />)}
      emptyState={query ? <NoMatchesState /> : noOwnJobsState}
    >
      <View className="flex-row items-center gap-5">
        <View className="flex-1">
          <FilterChips label={t('list.filter')} options={filterOptions} value={filter} onChange={setFilter} />
        </View>
        <IconButton icon={ChartGantt} variant="muted" label={t('list.openChart')} onPress={openChart} />
      </View>
      {query === null && <View className="-mt-3 pb-1">{renderSummary(filter === 'own')}</View>}
    </ListScreen>
  );
}
