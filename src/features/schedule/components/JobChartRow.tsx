import clsx from 'clsx';
import { t } from 'i18next';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { calculateJobProgress, type JobProgress } from '../../../shared/domain/jobs';
import type { Job } from '../../../shared/domain/records';
import { joinDetails, splitAddress } from '../../../shared/domain/text';
import { formatShortDate } from '../../../shared/i18n/formatDates';
import { useAppNavigation } from '../../../shared/navigation';
import { useRecordsBy } from '../../../shared/sync';
import { Text, useTheme } from '../../../shared/ui';
import { JobSchedulePill } from '../../jobs';
import { hasChartDates } from '../domain/timeScale';
import type { Viewport } from '../hooks/useTimeline';
import { StageBars } from './StageBars';

function describeProgress(job: Job, { currentStage, expectedFinish }: JobProgress): string {
  if (!expectedFinish) {
    return joinDetails(currentStage?.name, t('schedule:chart.unplanned'));
  }
  const date = formatShortDate(expectedFinish);
  if (!currentStage) {
    return t('schedule:chart.finished', { date });
  }
  const startDate = job.status === 'pre_construction' && currentStage.plannedStart;
  return joinDetails(
    startDate ? t('schedule:chart.starts', { date: formatShortDate(startDate) }) : currentStage.name,
    t('schedule:chart.finishes', { date }),
  );
}

export const JobChartRow = memo(function JobChartRow({
  job,
  viewport,
}: {
  job: Job;
  viewport: Viewport;
}): ReactNode {
  const { navigate } = useAppNavigation();
  const { isLargeText } = useTheme();
  const stages = useRecordsBy('jobStage', 'jobId', job.id);
  const progress = calculateJobProgress(stages);
  const hasDates = stages.some(hasChartDates);
  return (
    <Pressable
      role="button"
      onPress={() => navigate('BuildSchedule', { jobId: job.id })}
      className="border-b border-border active:opacity-60"
    >
      <View className={clsx('bg-card px-5 pt-2', hasDates ? 'pb-1' : 'pb-2.5')}>
        <View className={clsx('flex-row items-center justify-between gap-x-2', isLargeText && 'flex-wrap')}>
          <Text variant="bodyStrong" numberOfLines={isLargeText ? 2 : 1} className="shrink">
            {splitAddress(job.address).street}
          </Text>
          <JobSchedulePill job={job} progress={progress} />
        </View>
        <Text variant="caption">{describeProgress(job, progress)}</Text>
      </View>
      {hasDates && <StageBars viewport={viewport} stages={stages} dueFinish={job.dueFinish} hasLabels />}
    </Pressable>
  );
});
