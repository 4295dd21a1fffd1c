import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { splitAddress } from '../../../shared/domain/text';
import { sortBy } from '../../../shared/lib/collections';
import type { ScreenProps } from '../../../shared/navigation';
import { useJob, useRecordsBy } from '../../../shared/sync';
import { DetailHeader, EmptyState, JobDetailGate, ListScreen } from '../../../shared/ui';
import { EventRow } from '../components/EventRow';

export function JobHistoryScreen({ route }: ScreenProps<'JobHistory'>): ReactNode {
  const { t } = useTranslation('updates');
  const job = useJob(route.params.jobId);
  const events = sortBy(
    useRecordsBy('event', 'jobId', route.params.jobId),
    event => event.occurredAt,
    'descending',
  );
  return (
    <ListScreen
      header={<DetailHeader title={t('history.title')} subtitle={job && splitAddress(job.address).street} />}
      sections={[{ key: 'history', data: events }]}
      renderItem={event => <EventRow event={event} isInJobHistory />}
      emptyState={
        <JobDetailGate jobId={route.params.jobId}>
          <EmptyState icon={Clock} title={t('history.emptyTitle')} message={t('history.emptyMessage')} />
        </JobDetailGate>
      }
    />
  );
}
