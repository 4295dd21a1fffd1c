import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOwnJob } from '../../../shared/domain/jobs';
import type { Job } from '../../../shared/domain/records';
import { sortBy } from '../../../shared/lib/collections';
import { useCurrentMember, useRecords, useRecordsBy, useToday } from '../../../shared/sync';
import type { ChipOption } from '../../../shared/ui';
import { useActiveJobTimings } from '../../jobs';
import { type Timeline, useTimeline } from './useTimeline';

type JobFilter = 'all' | 'own' | 'late';

// Sorts a job with no expected finish after every other.
const MAX_DATE = '9999-12-31';

interface ScheduleChartViewModel {
  hasJobs: boolean;
  timeline: Timeline;
  /** In order of finish. Jobs with none are last. */
  visibleJobs: Job[];
  filter: JobFilter;
  filterOptions: ChipOption<JobFilter>[];
  setFilter(filter: JobFilter): void;
}

export function useScheduleChart(): ScheduleChartViewModel {
  const { t } = useTranslation(['schedule', 'jobs', 'common']);
  const member = useCurrentMember();
  const today = useToday();
  const jobs = useRecordsBy('job', 'handoverDate', null);
  const stages = useRecords('jobStage');
  const timings = useActiveJobTimings();
  const [filter, setFilter] = useState<JobFilter>('all');

  const activeStages = useMemo(() => stages.filter(stage => timings.has(stage.jobId)), [stages, timings]);
  const timeline = useTimeline(activeStages, today, 'months');
  const jobsByFilter = {
    all: jobs,
    own: jobs.filter(job => isOwnJob(job, member.id)),
    late: jobs.filter(job => timings.get(job.id)?.lateDayCount),
  };

  return {
    hasJobs: jobs.length > 0,
    timeline,
    visibleJobs: sortBy(jobsByFilter[filter], job => timings.get(job.id)?.expectedFinish ?? MAX_DATE),
    filter,
    filterOptions: [
      { value: 'all', label: t('common:states.all'), count: jobs.length },
      { value: 'own', label: t('jobs:list.own'), count: jobsByFilter.own.length },
      { value: 'late', label: t('chart.late'), count: jobsByFilter.late.length },
    ],
    setFilter,
  };
}
