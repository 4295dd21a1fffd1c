import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job, MaintenanceRequest } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { sortBy } from '../../../shared/lib/collections';
import { useCurrentMember, useRecords, useToday } from '../../../shared/sync';
import type { ChipOption, ListSection } from '../../../shared/ui';
import { groupRequests } from '../domain/groupRequests';
import { getMaintenanceCover } from '../domain/maintenanceCover';
import { isFinished, isUrgent, REQUEST_STATUSES } from '../domain/requestStatus';
import { createRequestSearch } from '../domain/searchRequests';

const REQUEST_FILTERS = ['all', 'mine', ...REQUEST_STATUSES] as const;

type RequestFilter = (typeof REQUEST_FILTERS)[number];

interface MaintenanceViewModel {
  subtitle: string;
  hasRequests: boolean;
  /** The jobs on which a request can be raised today. */
  coveredJobs: Job[];
  sections: ListSection<MaintenanceRequest>[];
  query: string;
  filter: RequestFilter;
  filterOptions: ChipOption<RequestFilter>[];
  setQuery(query: string): void;
  setFilter(filter: RequestFilter): void;
}

function filterRequests(
  requests: readonly MaintenanceRequest[],
  filter: RequestFilter,
  memberId: string,
): readonly MaintenanceRequest[] {
  if (filter === 'mine') {
    return requests.filter(request => request.assigneeId === memberId && !isFinished(request));
  }
  return filter === 'all' ? requests : requests.filter(request => request.status === filter);
}

export function useMaintenanceScreen(): MaintenanceViewModel {
  const { t } = useTranslation('maintenance');
  const { id: memberId } = useCurrentMember();
  const today = useToday();
  const requests = useRecords('maintenanceRequest');
  const jobs = useRecords('job');
  const members = useRecords('member');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<RequestFilter>('all');

  const sortedRequests = useMemo(
    () => sortBy(requests, request => request.createdAt, 'descending'),
    [requests],
  );
  const searchRequests = useMemo(
    () => createRequestSearch(sortedRequests, jobs, members),
    [sortedRequests, jobs, members],
  );
  const matches = useMemo(() => searchRequests(query), [searchRequests, query]);
  const sections = useMemo(
    () =>
      groupRequests(filterRequests(matches, filter, memberId)).map(group => ({
        ...group,
        title: t(`groups.${group.key}`),
      })),
    [matches, filter, memberId, t],
  );
  const unfinishedCount = requests.filter(request => !isFinished(request)).length;
  const urgentCount = requests.filter(isUrgent).length;

  return {
    subtitle: joinDetails(
      t('list.unfinishedCount', { count: unfinishedCount }),
      urgentCount > 0 && t('list.urgentCount', { count: urgentCount }),
    ),
    hasRequests: requests.length > 0,
    coveredJobs: jobs.filter(job => getMaintenanceCover(job.maintenanceEndsOn, today)?.hasEnded === false),
    sections,
    query,
    filter,
    filterOptions: REQUEST_FILTERS.map(value => ({
      value,
      label: value === 'all' || value === 'mine' ? t(`list.${value}`) : t(`status.${value}`),
      count: filterRequests(matches, value, memberId).length,
    })),
    setQuery,
    setFilter,
  };
}
