import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { useQueueEntries } from '../../../shared/sync';
import { Button, DetailHeader, EmptyState, MissingRecordScreen, Screen } from '../../../shared/ui';

/** A new request opens before the server answers, and a refusal then removes its record. */
export function MissingRequestScreen({ requestId }: { requestId: string }): ReactNode {
  const { t } = useTranslation('maintenance');
  const navigation = useAppNavigation();
  const isRefused = useQueueEntries().some(
    entry => entry.status === 'rejected' && entry.isCreate && entry.targetId === requestId,
  );
  if (!isRefused) {
    return <MissingRecordScreen title={t('detail.title')} />;
  }
  return (
    <Screen header={<DetailHeader title={t('detail.title')} />}>
      <EmptyState icon={CircleAlert} title={t('refused.title')} message={t('refused.message')}>
        <Button label={t('refused.review')} onPress={() => navigation.replace('PendingChanges')} />
      </EmptyState>
    </Screen>
  );
}
