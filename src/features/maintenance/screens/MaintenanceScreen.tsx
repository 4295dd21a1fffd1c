import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import {
  EmptyState,
  FilterChips,
  IconButton,
  ListScreen,
  NoMatchesState,
  SearchField,
  TabHeader,
} from '../../../shared/ui';
import { JobPickerSheet } from '../components/JobPickerSheet';
import { RequestRow } from '../components/RequestRow';
import { useMaintenanceScreen } from '../hooks/useMaintenanceScreen';

export function MaintenanceScreen(): ReactNode {
  const { t } = useTranslation('maintenance');
  const { subtitle, hasRequests, coveredJobs, sections, query, filter, filterOptions, setQuery, setFilter } =
    useMaintenanceScreen();
  const jobPicker = useDisclosure();
  const raiseButton = coveredJobs.length > 0 && (
    <IconButton icon={Plus} variant="primary" label={t('raise')} onPress={jobPicker.open} />
  );

  function renderEmptyState(): ReactNode {
    if (!hasRequests) {
      return (
        <EmptyState housePhase="complete" title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
      );
    }
    if (query) {
      return <NoMatchesState />;
    }
    const title = t(filter === 'mine' ? 'list.noneAssignedTitle' : 'list.noneWithStatusTitle');
    return <EmptyState icon={CircleCheck} title={title} message={t('list.emptyFilterMessage')} />;
  }

  return (
    <>
      <ListScreen
        header={<TabHeader title={t('list.title')} subtitle={subtitle} action={raiseButton} />}
        sections={sections}
        filterKey={`${filter}/${query}`}
        renderItem={request => <RequestRow request={request} shouldShowAddress />}
        emptyState={renderEmptyState()}
      >
        {hasRequests && (
          <>
            <SearchField placeholder={t('list.search')} initialValue={query} onChange={setQuery} />
            <FilterChips
              label={t('list.filter')}
              options={filterOptions}
              value={filter}
              onChange={setFilter}
            />
          </>
        )}
      </ListScreen>
      {jobPicker.isOpen && <JobPickerSheet jobs={coveredJobs} onClose={jobPicker.close} />}
    </>
  );
}
