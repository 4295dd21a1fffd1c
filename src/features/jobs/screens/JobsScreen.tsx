import HardHat from 'lucide-react-native/icons/hard-hat';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AddPill,
  Button,
  ChoiceChips,
  EmptyState,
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
          </View>
        }
      />
      {query !== null && (
        <View className="px-5 pt-4">
          <SearchField placeholder={t('list.search')} initialValue={query} onChange={setQuery} autoFocus />
        </View>
      )}
    </>
  );
  const noOwnJobsState = (
    <EmptyState icon={HardHat} title={t('list.noOwnJobsTitle')} message={t('list.noOwnJobsMessage')} />
  );
  const chartLink = query === null && (
    <Button label={t('list.openChart')} variant="link" onPress={openChart} />
  );
  return (
    <ListScreen
      header={header}
      layout="cards"
      sections={sections.map((section, index) => (index === 0 ? { ...section, action: chartLink } : section))}
      filterKey={`${filter}/${query ?? ''}`}
      renderItem={job => (isClosed(job) ? <ClosedJobCard job={job} /> : <JobCard job={job} />)}
      emptyState={query ? <NoMatchesState /> : noOwnJobsState}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-1">
        <ChoiceChips label={t('list.filter')} options={filterOptions} value={filter} onChange={setFilter} />
        {addRunningJob && (
          <AddPill
            label={t('list.addHome')}
            accessibleLabel={t('list.addRunningJob')}
            onPress={addRunningJob}
          />
        )}
      </View>
      {query === null && <View className="-mt-3">{renderSummary(filter === 'own')}</View>}
    </ListScreen>
  );
}
