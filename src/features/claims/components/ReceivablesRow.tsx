import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import { useAppNavigation } from '../../../shared/navigation';
import { IconTile, ListRow } from '../../../shared/ui';
import { useReceivables } from '../hooks/useReceivables';

export function ReceivablesRow(): ReactNode {
  const { t } = useTranslation('claims');
  const navigation = useAppNavigation();
  const { overdueCount, drafts } = useReceivables();
  const counts = joinDetails(
    overdueCount > 0 && t('receivables.overdueCount', { count: overdueCount }),
    drafts.length > 0 && t('receivables.draftCount', { count: drafts.length }),
  );
  return (
    <ListRow
      title={t('receivables.title')}
      subtitle={counts || t('receivables.subtitle')}
      leading={<IconTile icon={HandCoins} tone={overdueCount > 0 ? 'danger' : 'info'} />}
      onPress={() => navigation.navigate('Receivables')}
    />
  );
}
