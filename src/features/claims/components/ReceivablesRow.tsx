import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import { useAppNavigation } from '../../../shared/navigation';
import { useIsFirstSyncRunning } from '../../../shared/sync';
import { IconTile, ListRow } from '../../../shared/ui';
import { useReceivables } from '../hooks/useReceivables';

export function ReceivablesRow(): ReactNode {
  const { t } = useTranslation('claims');
  const navigation = useAppNavigation();
  const { overdueCount, drafts } = useReceivables();
  // Until the first sync ends, a claim can be present without its payments.
  const isComplete = !useIsFirstSyncRunning();
  const hasOverdueClaim = isComplete && overdueCount > 0;
  const counts = joinDetails(
    hasOverdueClaim && t('receivables.overdueCount', { count: overdueCount }),
    isComplete && drafts.length > 0 && t('receivables.draftCount', { count: drafts.length }),
  );
  return (
    <ListRow
      title={t('receivables.title')}
      subtitle={counts || t('receivables.subtitle')}
      leading={<IconTile icon={HandCoins} tone={hasOverdueClaim ? 'danger' : 'info'} />}
      onPress={() => navigation.navigate('Receivables')}
    />
  );
}
