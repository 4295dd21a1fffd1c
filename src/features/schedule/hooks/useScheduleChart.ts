import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOwnJob } from '../../../shared/domain/jobs';
import type { Job } from '../../../shared/domain/records';
import { sortBy } from '../../../shared/lib/collections';
import { useCurrentMember, useRecords, useRecordsBy, useToday } from '../../../shared/sync';
import type { ChipOption, ListSection } from '../../../shared/ui';
import { useActiveJobTimings } from '../../jobs';
import { createTimeScale, type TimeScale } from '../domain/timeScale';

type JobFilter = 'all' | 'own' | 'late';

interface ScheduleChartViewModel {
  hasJobs: boolean;
  scale: TimeScale;
  sections: ListSection<Job>[];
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

  const scale = useMemo(
    () =>
      createTimeScale(
        stages.filter(stage => timings.has(stage.jobId)),
        today,
      ),
    [stages, timings, today],
  );
  const getFinish = (job: Job): string => timings.get(job.id)?.expectedFinish ?? '';
  const jobsByFilter = {
    all: jobs,
    own: jobs.filter(job => isOwnJob(job, member.id)),
    late: jobs.filter(job => timings.get(job.id)?.lateDayCount),
  };
  const visibleJobs = sortBy(jobsByFilter[filter], getFinish);

  return {
    hasJobs: jobs.length > 0,
    scale,
    sections: [
      { key: 'planned', data: visibleJobs.filter(job => getFinish(job)) },
      { key: 'unplanned', title: t('chart.unplanned'), data: visibleJobs.filter(job => !getFinish(job)) },
    ],
    filter,
    filterOptions: [
      { value: 'all', label: t('common:states.all'), count: jobs.length },
      { value: 'own', label: t('jobs:list.own'), count: jobsByFilter.own.length },
      { value: 'late', label: t('chart.late'), count: jobsByFilter.late.length },
    ],
    setFilter,
  };
}
