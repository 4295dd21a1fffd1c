import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sortBy } from '../../../shared/lib/collections';
import type { ScreenProps } from '../../../shared/navigation';
import { DetailHeader, ListScreen } from '../../../shared/ui';
import { JobCard } from '../../jobs';
import { EmptyFigureState } from '../components/EmptyFigureState';
import { useStageGroups } from '../hooks/overviewHooks';

export function OverviewJobsScreen({ route }: ScreenProps<'OverviewJobs'>): ReactNode {
  const { t } = useTranslation('overview');
  const { groupKey, title } = route.params;
  const jobs = useStageGroups().find(group => group.key === groupKey)?.jobs ?? [];
  return (
    <ListScreen
      header={<DetailHeader title={title} subtitle={t('jobCount', { count: jobs.length })} />}
      layout="cards"
      sections={[{ key: groupKey, data: sortBy(jobs, job => job.number, 'descending') }]}
      renderItem={job => <JobCard job={job} />}
      emptyState={<EmptyFigureState />}
    />
  );
}
