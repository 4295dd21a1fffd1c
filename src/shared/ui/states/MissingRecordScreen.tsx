import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation';
import { Button } from '../buttons/Button';
import { DetailHeader } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';
import { JobDetailGate } from './JobDetailGate';

/** Replaces a detail screen whose record was deleted elsewhere. Pass `jobId` if the record is job detail. */
export function MissingRecordScreen({ title, jobId }: { title: string; jobId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const emptyState = (
    <EmptyState icon={FileX} title={t('states.missingTitle')} message={t('states.missingMessage')}>
      <Button label={t('actions.goBack')} variant="secondary" onPress={navigation.goBack} />
    </EmptyState>
  );
  return (
    <Screen header={<DetailHeader title={title} />}>
      {jobId ? <JobDetailGate jobId={jobId}>{emptyState}</JobDetailGate> : emptyState}
    </Screen>
  );
}
