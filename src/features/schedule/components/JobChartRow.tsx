import clsx from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { calculateJobProgress } from '../../../shared/domain/jobs';
import type { Job } from '../../../shared/domain/records';
import { joinDetails, splitAddress } from '../../../shared/domain/text';
import { formatShortDate } from '../../../shared/i18n/formatDates';
import { useAppNavigation } from '../../../shared/navigation';
import { useRecordsBy, useToday } from '../../../shared/sync';
import { Text, useTheme } from '../../../shared/ui';
import { JobSchedulePill } from '../../jobs';
import type { TimeScale } from '../domain/timeScale';
import { StageBars } from './StageBars';

export const JobChartRow = memo(function JobChartRow({
  job,
  scale,
}: {
  job: Job;
  scale: TimeScale;
}): ReactNode {
  const { t } = useTranslation('schedule');
  const { navigate } = useAppNavigation();
  const { isLargeText } = useTheme();
  const today = useToday();
  const stages = useRecordsBy('jobStage', 'jobId', job.id);
  const progress = calculateJobProgress(stages);
  const { currentStage, expectedFinish } = progress;
  const finishText =
    expectedFinish &&
    t(currentStage ? 'chart.finishes' : 'chart.finished', { date: formatShortDate(expectedFinish) });
  return (
    <Pressable
      role="button"
      onPress={() => navigate('BuildSchedule', { jobId: job.id })}
      className="gap-1 px-4 py-3 active:bg-muted"
    >
      <View>
        <View className={clsx('flex-row items-start justify-between gap-x-2', isLargeText && 'flex-wrap')}>
          <Text variant="bodyStrong" className="shrink">
            {splitAddress(job.address).street}
          </Text>
          <JobSchedulePill job={job} progress={progress} />
        </View>
        <Text variant="secondary">{joinDetails(currentStage?.name, finishText)}</Text>
      </View>
      {stages.some(stage => stage.plannedEnd ?? stage.actualStart) && (
        <StageBars scale={scale} stages={stages} dueFinish={job.dueFinish} today={today} />
      )}
    </Pressable>
  );
});
