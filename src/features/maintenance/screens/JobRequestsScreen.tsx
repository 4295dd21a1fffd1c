import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../shared/domain/records';
import { splitAddress } from '../../../shared/domain/text';
import { type ScreenProps, useAppNavigation } from '../../../shared/navigation';
import { useRecord } from '../../../shared/sync';
import {
  Button,
  DetailHeader,
  EmptyState,
  ListScreen,
  MissingRecordScreen,
  RecordHeading,
} from '../../../shared/ui';
import { useOwnerNames } from '../../owners';
import { CoverCard } from '../components/CoverCard';
import { CoverEndedSheet } from '../components/CoverEndedSheet';
import { RequestRow } from '../components/RequestRow';
import { useJobRequests } from '../hooks/useJobRequests';

function JobRequests({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('maintenance');
  const navigation = useAppNavigation();
  const customerName = useOwnerNames(job);
  const { cover, sections, coverEndedSheet, raiseRequest } = useJobRequests(job.id);
  const emptyState = cover ? (
    <EmptyState
      icon={Wrench}
      title={t('job.emptyTitle')}
      message={t(cover.hasEnded ? 'cover.noRequestsRaised' : 'job.emptyMessage')}
    />
  ) : (
    <EmptyState icon={KeyRound} title={t('job.notStartedTitle')} message={t('job.notStartedMessage')}>
      <Button
        label={t('job.openHandover')}
        variant="secondary"
        onPress={() => navigation.navigate('Handover', { jobId: job.id })}
      />
    </EmptyState>
  );
  return (
    <ListScreen
      header={<DetailHeader title={t('list.title')} />}
      footer={cover && <Button label={t('raise')} icon={Plus} onPress={raiseRequest} />}
      sections={sections}
      renderItem={request => <RequestRow request={request} />}
      emptyState={emptyState}
    >
      <RecordHeading title={splitAddress(job.address).street} subtitle={customerName} />
      {cover && <CoverCard cover={cover} />}
      {cover && coverEndedSheet.isOpen && <CoverEndedSheet cover={cover} onClose={coverEndedSheet.close} />}
    </ListScreen>
  );
}

export function JobRequestsScreen({ route }: ScreenProps<'JobRequests'>): ReactNode {
  const { t } = useTranslation('maintenance');
  const job = useRecord('job', route.params.jobId);
  return job ? <JobRequests job={job} /> : <MissingRecordScreen title={t('list.title')} />;
}
