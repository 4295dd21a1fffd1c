import Calendar from 'lucide-react-native/icons/calendar';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { countDelayDays, countVariationDays } from '../../../shared/domain/jobInput';
import { calculateJobProgress } from '../../../shared/domain/jobs';
import type { Job } from '../../../shared/domain/records';
import { splitAddress } from '../../../shared/domain/text';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import { sortBy } from '../../../shared/lib/collections';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import { type ScreenProps, useAppNavigation } from '../../../shared/navigation';
import { usePermission, useRecord, useRecordsBy, useWorkingDays } from '../../../shared/sync';
import {
  Button,
  DetailHeader,
  ListGroup,
  ListRow,
  MissingRecordScreen,
  Notice,
  RecordHeading,
  Screen,
  Section,
  Text,
} from '../../../shared/ui';
import { DelayRow } from '../../delays';
import { JobFinishSummary, JobSchedulePill, PlanJobSheet, useJobTiming } from '../../jobs';
import { StageChart } from '../components/StageChart';

function DelayLog({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation('schedule');
  const delays = useRecordsBy('delay', 'jobId', jobId);
  return (
    <Section title={t('job.delays', { count: countDelayDays(delays) })}>
      <ListGroup>
        {delays.length === 0 && (
          <ListRow title={t('job.noDelaysTitle')} subtitle={t('job.noDelaysMessage')} maxLineCount={0} />
        )}
        {sortBy(delays, delay => delay.occurredOn + delay.createdAt, 'descending').map(delay => (
          <DelayRow key={delay.id} delay={delay} />
        ))}
      </ListGroup>
    </Section>
  );
}

/** Explains a due finish that differs from the original finish. */
function DueFinishNote({ job: { id, originalFinish, dueFinish } }: { job: Job }): ReactNode {
  const { t } = useTranslation('schedule');
  const workingDays = useWorkingDays();
  const variationDays = countVariationDays(useRecordsBy('variation', 'jobId', id));
  if (!originalFinish || !dueFinish || dueFinish === originalFinish) {
    return null;
  }
  const hasShutdownDays = dueFinish > workingDays.addDays(originalFinish, variationDays);
  return (
    <Text variant="secondary">
      {t(hasShutdownDays ? 'job.shutdownDays' : 'job.variationDays', {
        count: variationDays,
        date: formatFullDate(dueFinish),
      })}
    </Text>
  );
}

function BuildSchedule({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation(['schedule', 'jobs']);
  const navigation = useAppNavigation();
  const jobId = job.id;
  const progress = calculateJobProgress(useRecordsBy('jobStage', 'jobId', jobId));
  const { overdueStage, overdueDayCount } = useJobTiming(job);
  const canPlan = usePermission('manageSite') && progress.currentStage !== undefined;
  const startSheet = useDisclosure();
  const menuActions = [
    ...(canPlan && job.startDate
      ? [{ label: t('jobs:plan.changeStart'), icon: Calendar, onPress: startSheet.open }]
      : []),
    {
      label: t('jobs:stage.openJob'),
      icon: HardHat,
      onPress: () => navigation.popTo('JobDetail', { jobId }),
    },
  ];
  const logDelayButton = (
    <Button
      label={t('jobs:detail.logDelay')}
      icon={CloudRain}
      variant={job.startDate ? 'primary' : 'secondary'}
      onPress={() => navigation.navigate('DelayForm', { jobId })}
    />
  );
  return (
    <Screen
      header={<DetailHeader title={t('job.title')} menuActions={menuActions} />}
      footer={canPlan && logDelayButton}
      isRefreshable
    >
      <View className="gap-0.5">
        <RecordHeading title={splitAddress(job.address).street} />
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          {job.startDate && (
            <Text variant="secondary" className="shrink">
              {t('job.starts', { date: formatFullDate(job.startDate) })}
            </Text>
          )}
          <JobSchedulePill job={job} progress={progress} />
        </View>
      </View>
      <JobFinishSummary job={job} />
      <DueFinishNote job={job} />
      {overdueStage && (
        <Notice
          tone="warning"
          message={t(canPlan ? 'job.overdue' : 'job.overdueReadOnly', {
            name: overdueStage.name,
            count: overdueDayCount,
          })}
        />
      )}
      <StageChart job={job} orderedStages={progress.orderedStages} />
      <DelayLog jobId={jobId} />
      {startSheet.isOpen && <PlanJobSheet job={job} onClose={startSheet.close} />}
    </Screen>
  );
}

export function BuildScheduleScreen({ route }: ScreenProps<'BuildSchedule'>): ReactNode {
  const { t } = useTranslation('schedule');
  const job = useRecord('job', route.params.jobId);
  return job ? <BuildSchedule job={job} /> : <MissingRecordScreen title={t('job.title')} />;
}
