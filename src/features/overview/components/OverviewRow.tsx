import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { IconTile, ListRow } from '../../../shared/ui';

export function OverviewRow(): ReactNode {
  const { t } = useTranslation('overview');
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={t('title')}
      subtitle={t('subtitle')}
      leading={<IconTile icon={ChartColumn} />}
      onPress={() => navigation.navigate('Overview')}
    />
  );
}
