import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOwnJob } from '../../../shared/domain/jobs';
import type { Job } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { useOpenRoute } from '../../../shared/navigation';
import { useCompany, useCurrentMember, usePermission, useRecords, useToday } from '../../../shared/sync';
import type { ChipOption, ListSection } from '../../../shared/ui';
import { createJobSearch, getJobGroup, JOB_GROUPS, sortJobs } from '../domain/jobList';
import { useActiveJobTimings } from './useJobTiming';

type JobFilter = 'own' | 'all';

interface JobsViewModel {
  subtitle: string;
  hasJobs: boolean;
  sections: ListSection<Job>[];
  /** Null while the search field is closed. */
  query: string | null;
  filter: JobFilter;
  filterOptions: ChipOption<JobFilter>[];
  isClosed(job: Job): boolean;
  setQuery(query: string | null): void;
  setFilter(filter: JobFilter): void;
  openLeads(): void;
  /** Undefined for a member who may not add one. */
  addRunningJob: (() => void) | undefined;
  openChart(): void;
}

export function useJobsScreen(): JobsViewModel {
  const { t } = useTranslation(['jobs', 'common']);
  const openRoute = useOpenRoute();
  const company = useCompany();
  const member = useCurrentMember();
  const canAddRunningJob = usePermission('manageClaims');
  const today = useToday();
  const jobs = useRecords('job');
  const leads = useRecords('lead');
  const timings = useActiveJobTimings();
  const [query, setQuery] = useState<string | null>(null);
  const [filter, setFilter] = useState<JobFilter>(() =>
    member.role !== 'admin' && jobs.some(job => isOwnJob(job, member.id)) ? 'own' : 'all',
  );

  const lateJobIds = useMemo(
    () => new Set([...timings].filter(([, timing]) => timing.lateDayCount > 0).map(([jobId]) => jobId)),
    [timings],
  );
  const searchJobs = useMemo(() => createJobSearch(jobs, leads), [jobs, leads]);
  const matches = useMemo(
    () => sortJobs(searchJobs(query ?? ''), lateJobIds),
    [searchJobs, query, lateJobIds],
  );
  const ownMatches = matches.filter(job => isOwnJob(job, member.id));
  const visibleJobs = filter === 'own' ? ownMatches : matches;
  const underWayCount = visibleJobs.filter(job => getJobGroup(job, today) === 'underWay').length;
  const lateCount = visibleJobs.filter(job => lateJobIds.has(job.id)).length;
  const summary = joinDetails(
    underWayCount > 0 && t('list.underWayCount', { count: underWayCount }),
    lateCount > 0 && t('list.lateCount', { count: lateCount }),
  );

  return {
    subtitle: summary || company.name,
    hasJobs: jobs.length > 0,
    sections: JOB_GROUPS.map(group => ({
      key: group,
      title: t(`list.groups.${group}`),
      data: visibleJobs.filter(job => getJobGroup(job, today) === group),
    })).filter(section => section.data.length > 0),
    query,
    filter,
    filterOptions: [
      { value: 'own', label: t('list.own'), count: ownMatches.length },
      { value: 'all', label: t('common:states.all'), count: matches.length },
    ],
    isClosed: job => getJobGroup(job, today) === 'closed',
    setQuery,
    setFilter,
    addRunningJob: canAddRunningJob ? () => openRoute({ name: 'RunningJob', params: undefined }) : undefined,
    openChart: () => openRoute({ name: 'ScheduleChart', params: undefined }),
    openLeads: () => openRoute({ name: 'Tabs', params: { screen: 'Leads' } }),
  };
}
