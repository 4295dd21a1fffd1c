import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sortByOrder } from '../../../shared/domain/ordering';
import { translateError } from '../../../shared/i18n/translateError';
import type { ScreenProps } from '../../../shared/navigation';
import { useClosedJobRecords, useMoneyFormatter, useRecordsBy } from '../../../shared/sync';
import {
  DetailHeader,
  EmptyState,
  ErrorState,
  MissingRecordScreen,
  Notice,
  Screen,
  Skeleton,
} from '../../../shared/ui';
import { updateJobSchedule } from '../application/billingMutations';
import { ScheduleForm } from '../components/ScheduleForm';
import { listScheduleRows, toScheduleFields } from '../domain/schedules';
import { useJobAccount } from '../hooks/useJobAccount';

export function JobScheduleScreen({ route }: ScreenProps<'JobClaimSchedule'>): ReactNode {
  const { t } = useTranslation('claims');
  const formatMoney = useMoneyFormatter();
  const { jobId, rejectionId } = route.params;
  const account = useJobAccount(jobId);
  const stages = sortByOrder(useRecordsBy('jobStage', 'jobId', jobId));
  const { error, refetch } = useClosedJobRecords(jobId);
  const header = <DetailHeader title={t('schedule.title')} />;
  if (!account) {
    return <MissingRecordScreen title={t('schedule.title')} />;
  }
  if (account.isScheduleLocked) {
    return (
      <Screen header={header}>
        <EmptyState icon={Lock} title={t('schedule.lockedTitle')} message={t('errors.schedule_locked')} />
      </Screen>
    );
  }
  if (stages.length === 0) {
    return (
      <Screen header={header}>
        {error ? <ErrorState message={translateError(error)} onRetry={refetch} /> : <Skeleton />}
      </Screen>
    );
  }
  const { contractPrice, instalments } = account.schedule;
  const expectedValues = toScheduleFields(instalments);
  const rows = listScheduleRows(expectedValues, stages);
  return (
    <ScheduleForm
      source={{ id: jobId, rows, expectedValues, mutation: updateJobSchedule, rejectionId }}
      contractPrice={contractPrice}
    >
      <Notice tone="neutral" message={t('schedule.jobExplanation', { price: formatMoney(contractPrice) })} />
    </ScheduleForm>
  );
}
