import clsx from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { calculateJobProgress } from '../../../shared/domain/jobs';
import type { Job } from '../../../shared/domain/records';
import { joinDetails, splitAddress } from '../../../shared/domain/text';
import { useAppNavigation } from '../../../shared/navigation';
import { useRecord, useRecordsBy } from '../../../shared/sync';
import { Card, PendingPill, ProgressSteps, Text, useTheme } from '../../../shared/ui';
import { UnreadMessagesPill } from '../../messages';
import { describeCurrentWork } from '../domain/jobText';
import { JobCover } from './JobCover';
import { JobSchedulePill } from './JobSchedulePill';

const COVER_ASPECT_RATIO = 2.6;

export const JobCard = memo(function JobCard({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('jobs');
  const navigation = useAppNavigation();
  const { isLargeText } = useTheme();
  const lead = useRecord('lead', job.leadId);
  const stages = useRecordsBy('jobStage', 'jobId', job.id);
  const progress = calculateJobProgress(stages);
  const { street, locality } = splitAddress(job.address);
  return (
    <Card isFlush onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}>
      <View aria-hidden>
        <JobCover job={job} stages={stages} aspectRatio={COVER_ASPECT_RATIO} photoSize="thumbnail" />
      </View>
      <View className="gap-2.5 px-4 py-3.5">
        <View>
          <View
            className={clsx(
              'items-start gap-2',
              isLargeText ? 'flex-col-reverse' : 'flex-row justify-between',
            )}
          >
            <Text variant="cardTitle" className="shrink">
              {street}
            </Text>
            <PendingPill recordId={job.id}>
              <JobSchedulePill job={job} progress={progress} />
            </PendingPill>
          </View>
          <Text variant="secondary" numberOfLines={2}>
            {joinDetails(lead?.name, locality)}
          </Text>
        </View>
        <ProgressSteps steps={progress.orderedStages.map(stage => stage.state)} />
        <View className="flex-row gap-3">
          <Text variant="secondary" color="foreground" className="flex-1">
            {describeCurrentWork(job, progress.currentStage)}
          </Text>
          <Text variant="secondaryStrong" isAmount>
            {t('summary.percent', { percent: progress.percentComplete })}
          </Text>
        </View>
      </View>
      <UnreadMessagesPill jobId={job.id} />
    </Card>
  );
});
