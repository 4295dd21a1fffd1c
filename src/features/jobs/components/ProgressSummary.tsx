import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { JobProgress } from '../../../shared/domain/jobs';
import type { PortalJob } from '../../../shared/domain/records';
import { useToday } from '../../../shared/sync';
import { Card, ProgressSteps, Text } from '../../../shared/ui';
import { describeFinish } from '../domain/jobText';
import { JobStatusPill } from './JobStatusPill';

export function ProgressSummary({ job, progress }: { job: PortalJob; progress: JobProgress }): ReactNode {
  const { t } = useTranslation('jobs');
  const today = useToday();
  const { orderedStages, currentStage, percentComplete } = progress;
  return (
    <Card className="mb-2 gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading">{t('summary.percentComplete', { percent: percentComplete })}</Text>
        <JobStatusPill job={job} />
      </View>
      <ProgressSteps steps={orderedStages.map(stage => stage.state)} />
      <View>
        {currentStage && (
          <Text variant="label">
            {t('progress.currentStage', {
              number: orderedStages.indexOf(currentStage) + 1,
              total: orderedStages.length,
              name: currentStage.name,
            })}
          </Text>
        )}
        <Text variant="secondary">{describeFinish(job, progress, today)}</Text>
      </View>
    </Card>
  );
}
