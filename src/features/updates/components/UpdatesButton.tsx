import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation';
import { IconButton } from '../../../shared/ui';
import { useUnreadUpdateCount } from '../hooks/useUpdates';
import { UnreadBadge } from './UnreadBadge';

export function UpdatesButton(): ReactNode {
  const { t } = useTranslation('updates');
  const navigation = useAppNavigation();
  const unreadCount = useUnreadUpdateCount();
  return (
    <View>
      <IconButton
        icon={Bell}
        variant="muted"
        label={t('buttonLabel', { count: unreadCount })}
        onPress={() => navigation.navigate('Updates')}
      />
      <UnreadBadge className="-right-1 -top-1" />
    </View>
  );
}
