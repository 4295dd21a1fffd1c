import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { IconTile, ListRow, StatusPill } from '../../../shared/ui';
import { useUnreadUpdateCount } from '../../updates';

export function UpdatesRow(): ReactNode {
  const { t } = useTranslation('more');
  const navigation = useAppNavigation();
  const unreadCount = useUnreadUpdateCount();
  return (
    <ListRow
      title={t('updates.title')}
      subtitle={t(unreadCount > 0 ? 'updates.subtitle' : 'updates.allRead')}
      leading={<IconTile icon={Bell} />}
      summary={
        unreadCount > 0 ? (
          <StatusPill label={t('updates.unread', { count: unreadCount })} tone="info" />
        ) : undefined
      }
      onPress={() => navigation.navigate('Updates')}
    />
  );
}
